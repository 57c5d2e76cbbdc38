import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { NotificationPrefs, User } from '@/apis/generated';
import { AppText, Notice } from '@/components/core';
import { RowGroup } from '@/components/profile/RowGroup';
import { VerifiedEmailField } from '@/components/profile/VerifiedEmailField';
import { spacing } from '@/constants/theme';
import { usePhoneVerification } from '@/hooks/account/usePhoneVerification';
import { getActiveChannels } from '@/lib/channels';
import { formatPhone } from '@/lib/phone';
import { saveChannel } from '@/store/prefs';
import { usePushStore } from '@/store/push';

import { ChannelRow } from './ChannelRow';
import { PhoneField } from './PhoneField';
import { PushRow } from './PushRow';

type ChannelSettingsProps = { user: User; prefs: NotificationPrefs };

export function ChannelSettings({ user, prefs }: ChannelSettingsProps): ReactElement {
  const isPushPermitted = usePushStore((state) => state.permission === 'granted');
  const phoneVerification = usePhoneVerification(user);
  const activeChannels = getActiveChannels(prefs, isPushPermitted);

  return (
    <>
      <RowGroup>
        <PushRow isOn={activeChannels.push} isAvailable={prefs.pushAvailable} />
        <ChannelRow channel="email" isOn={activeChannels.email} onChange={(isOn) => saveChannel('email', isOn)}>
          <AppText variant="caption" numberOfLines={1} ellipsizeMode="middle">
            {user.email}
          </AppText>
        </ChannelRow>
        <ChannelRow
          channel="sms"
          subtitle={user.phoneVerified ? formatPhone(user.phone ?? '') : 'Verify your number first'}
          isOn={activeChannels.sms}
          isAvailable={prefs.smsAvailable}
          isOptimistic={user.phoneVerified}
          onChange={(isOn) => (user.phoneVerified ? saveChannel('sms', isOn) : phoneVerification.submitForm())}
        />
      </RowGroup>
      {!Object.values(activeChannels).includes(true) && (
        <Notice
          tone="warning"
          icon="notifications-off"
          message="All alerts are off. Check the app for arrivals to avoid storage fees."
        />
      )}
      <AppText variant="label" role="heading" style={styles.heading}>
        Where to reach you
      </AppText>
      <VerifiedEmailField email={user.email} />
      {prefs.smsAvailable && <PhoneField user={user} verification={phoneVerification} />}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.sm, marginBottom: -spacing.xs },
});
