import { secondsInHour, secondsInMinute } from 'date-fns/constants';

import { formatWaitTime } from './dates';

export const CODE_LENGTH = 6;

const CODE_PATTERN = /(?:^|\D)(\d{3})[\s-]?(\d{3})(?!\d)/;

/** Finds the code in pasted text, such as "047 593" or a whole message. */
export function findCode(text: string): string | undefined {
  return CODE_PATTERN.exec(text.normalize('NFKC'))?.slice(1).join('');
}

/** Returns the entered code after one cell has received several characters. The later cells are overwritten. */
export function mergeCellText(precedingDigits: string, cellText: string): string {
  const cellDigits = cellText.replace(/\D/g, '');
  // A code pasted into a filled cell follows that cell's digit.
  if (cellDigits.length >= CODE_LENGTH) return cellDigits.slice(-CODE_LENGTH);
  return (precedingDigits + cellDigits).slice(0, CODE_LENGTH);
}

/** Returns "0:24", or "3 hours" from one hour up. */
export function formatCountdown(seconds: number): string {
  if (seconds >= secondsInHour) return formatWaitTime(seconds);
  return `${Math.floor(seconds / secondsInMinute)}:${String(seconds % secondsInMinute).padStart(2, '0')}`;
}
