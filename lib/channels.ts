import type { NotificationPrefs } from '@/apis/generated';

const CHANNELS = ['push', 'email', 'sms'] as const;

export type Channel = (typeof CHANNELS)[number];

export const CHANNEL_LABELS: Record<Channel, string> = { push: 'Push', email: 'Email', sms: 'Text message' };

/** A channel is active when it is switched on and can reach the user on this device. */
export function getActiveChannels(prefs: NotificationPrefs, isPushPermitted: boolean): Record<Channel, boolean> {
  return {
    push: prefs.push && prefs.pushAvailable && isPushPermitted,
    email: prefs.email,
    sms: prefs.sms && prefs.smsAvailable,
  };
}

export function describeActiveChannels(prefs: NotificationPrefs, isPushPermitted: boolean): string {
  const activeChannels = getActiveChannels(prefs, isPushPermitted);
  const labels = CHANNELS.filter((channel) => activeChannels[channel]).map((channel) => CHANNEL_LABELS[channel]);
  return labels.join(', ') || 'Off';
}
