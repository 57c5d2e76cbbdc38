import type { PushMessage } from '../senders.ts';
import type { PackageNotification } from './packageNotification.ts';
import { composeSummary, getDisplayNames, HEADINGS } from './packageText.ts';

/** A push shows on lock screens, so it has neither the pickup code nor the staff's note. */
export function composePackagePush(notification: PackageNotification): Pick<PushMessage, 'title' | 'body'> {
  return { title: HEADINGS[notification.kind], body: composeSummary(notification, getDisplayNames(notification)) };
}
