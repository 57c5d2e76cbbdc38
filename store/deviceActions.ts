import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import type { Coordinates } from '@/lib/coordinates';
import { buildDirectionsUrl } from '@/lib/directions';
import { logFailure } from '@/services/errorLog';
import { playSuccessHaptic } from '@/services/haptics';

import { showToast, type ToastTone } from './toast';

/** Copies `text` and confirms with the toast "`label` copied". Resolves to whether it was copied. */
export async function copyText(text: string, label: string): Promise<boolean> {
  const isCopied = await setStringAsync(text).catch(logFailure('Writing to the clipboard'));
  if (!isCopied) {
    showToast('Couldn’t copy that. Try again.', 'danger');
    return false;
  }
  playSuccessHaptic();
  showToast(`${label} copied`);
  return true;
}

/** Opens `url` in another app, or shows `failureMessage` as a toast. */
export async function openExternalUrl(url: string, failureMessage: string, tone: ToastTone = 'danger'): Promise<void> {
  await openURL(url).catch(() => showToast(failureMessage, tone));
}

export function openDirections(destination: Coordinates): Promise<void> {
  return openExternalUrl(buildDirectionsUrl(destination, Platform.OS), 'Couldn’t open your maps app.');
}
