import { describePackage } from './formatting.ts';
import { convertToGsm7, SEGMENT_LENGTH } from './gsm7.ts';
import type { PackageNotification } from './packageNotification.ts';
import { composeSummary, type DisplayNames } from './packageText.ts';

const ELLIPSIS = '...';
const MIN_PACKAGE_NAME_LENGTH = 12;

function composeBody(notification: PackageNotification, names: DisplayNames): string {
  const codeSentence = notification.pickupCode ? ` Code ${notification.pickupCode}` : '';
  return `Holdpoint: ${composeSummary(notification, names)}${codeSentence}`;
}

/** Returns the most specific name of at most `maxLength` characters, or "Package" if there is none. */
function fitPackageName(notification: PackageNotification, maxLength: number): string {
  const nickname = convertToGsm7(notification.nickname ?? '');
  const name = nickname ?? describePackage(notification);
  if (name.length <= maxLength) return name;
  if (nickname === null || maxLength < MIN_PACKAGE_NAME_LENGTH) return 'Package';
  return nickname.slice(0, maxLength - ELLIPSIS.length).trimEnd() + ELLIPSIS;
}

/** Shortens the package's name to fit one GSM-7 segment. The location's name is never cut: it says where to go. */
export function composePackageSms(notification: PackageNotification): string {
  const locationName = convertToGsm7(notification.location.name) ?? notification.location.name;
  const availableLength = SEGMENT_LENGTH - composeBody(notification, { packageName: '', locationName }).length;
  return composeBody(notification, { packageName: fitPackageName(notification, availableLength), locationName });
}
