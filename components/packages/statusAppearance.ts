import type { IconName } from '@/components/core';
import type { Tone } from '@/constants/theme';
import type { ListedStatus } from '@/lib/packageList';

export const STATUS_APPEARANCE: Record<ListedStatus, { label: string; tone: Tone; icon: IconName }> = {
  expected: { label: 'Expected', tone: 'info', icon: 'local-shipping' },
  arrived: { label: 'Arrived', tone: 'success', icon: 'inventory' },
  picked_up: { label: 'Picked up', tone: 'neutral', icon: 'check-circle' },
  returned: { label: 'Returned', tone: 'danger', icon: 'assignment-return' },
  pending: { label: 'pending sync', tone: 'warning', icon: 'sync' },
  rejected: { label: 'Not saved', tone: 'danger', icon: 'sync-problem' },
};
