import { describePackage, formatDate, formatMoney } from './formatting.ts';
import type { NotificationKind, PackageNotification } from './packageNotification.ts';

export const HEADINGS: Record<NotificationKind, string> = {
  arrived: 'Ready for pickup',
  past_arrival: 'Package arrived',
  picked_up: 'Picked up',
  returned: 'Returned to sender',
  past_return: 'Returned, then delivered again',
  free_storage_ending: 'Free storage ends soon',
  hold_ending: 'Last days to pick up',
};

export interface DisplayNames {
  packageName: string;
  locationName: string;
}

export function getDisplayNames(notification: PackageNotification): DisplayNames {
  return {
    packageName: notification.nickname ?? describePackage(notification),
    locationName: notification.location.name,
  };
}

/** The sentences that every channel shares. They never hold the pickup code, and use only GSM-7 punctuation. */
export function composeSummary(notification: PackageNotification, { packageName, locationName }: DisplayNames): string {
  const fee = formatMoney(notification.feeDue, notification.currency);
  const dailyFee = formatMoney(notification.dailyStorageFee, notification.currency);
  const freeStorageEnd = formatDate(notification.freeStorageEndDate);
  const holdEnd = formatDate(notification.holdEndDate);

  switch (notification.kind) {
    case 'arrived':
      return `${packageName} arrived at ${locationName}. Fee ${fee}. Pick up by ${holdEnd}.`;
    case 'past_arrival':
      return `${packageName} arrived at ${locationName} earlier. Its status has since changed. See the app for the latest.`;
    case 'picked_up':
      return `${packageName} picked up from ${locationName}. Not you? Call the store.`;
    case 'returned':
      return `${packageName} returned to sender by ${locationName}. You owe nothing.`;
    case 'past_return':
      return `${packageName} sent back by ${locationName} earlier, then delivered again. See the app for the latest.`;
    case 'free_storage_ending':
      return `${packageName} still at ${locationName}. Storage is free through ${freeStorageEnd}, then ${dailyFee} a day.`;
    case 'hold_ending':
      return `${packageName} still at ${locationName}. Pick up by ${holdEnd} or it goes back to the sender. Fee today ${fee}.`;
  }
}
