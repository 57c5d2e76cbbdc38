import AsyncStorage from '@react-native-async-storage/async-storage';

import { createMutex } from '@/lib/mutex';

import { logFailure } from '../errorLog';

const STORAGE_KEY = 'tappedNotificationIds';
const MAX_ID_COUNT = 20;

const runExclusive = createMutex();

/**
 * Resolves to false for a tap that was already recorded. A cold start can report one tap twice, and Android reports it
 * again whenever it recreates the activity that the tap launched, so the record outlives the process.
 */
export function recordTap(notificationId: string): Promise<boolean> {
  return runExclusive(async () => {
    const joinedIds = await AsyncStorage.getItem(STORAGE_KEY).catch(logFailure('Reading tapped notifications'));
    const recordedIds = joinedIds?.split('\n') ?? [];
    if (recordedIds.includes(notificationId)) return false;

    const updatedIds = [...recordedIds, notificationId].slice(-MAX_ID_COUNT);
    await AsyncStorage.setItem(STORAGE_KEY, updatedIds.join('\n')).catch(logFailure('Storing tapped notifications'));
    return true;
  });
}
