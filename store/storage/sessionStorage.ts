import { z } from 'zod';

import { zUser } from '@/apis/generated/zod.gen';
import { createMutex } from '@/lib/mutex';
import type { SecureStorage } from '@/services/secureStorage';

import { createPersistedValue } from './persistedValue';

const TOKEN_KEY = 'sessionToken';
const UNREVOKED_TOKENS_KEY = 'unrevokedTokens';

/** Keeps the list below the secure store's limit of 2,048 bytes. */
const MAX_UNREVOKED_TOKEN_COUNT = 20;

const runExclusive = createMutex();
let secureStorage: SecureStorage;

export const persistedProfile = createPersistedValue({
  key: 'profile',
  version: 1,
  schema: z.object({ user: zUser.nullable(), isGuest: z.boolean() }),
});

/** Must be called before any token function. */
export function configureTokenStorage(storage: SecureStorage): void {
  secureStorage = storage;
}

export function readToken(): Promise<string | null> {
  return secureStorage.getItem(TOKEN_KEY);
}

export function writeToken(token: string): Promise<void> {
  return secureStorage.setItem(TOKEN_KEY, token);
}

export function removeToken(): Promise<void> {
  return secureStorage.removeItem(TOKEN_KEY);
}

/** Returns the tokens of sessions that ended on this device but not yet on the server. */
export async function readUnrevokedTokens(): Promise<string[]> {
  const joinedTokens = await secureStorage.getItem(UNREVOKED_TOKENS_KEY);
  return joinedTokens ? joinedTokens.split(' ') : [];
}

export function updateUnrevokedTokens(update: (tokens: string[]) => string[]): Promise<void> {
  return runExclusive(async () => {
    const tokens = update(await readUnrevokedTokens()).slice(-MAX_UNREVOKED_TOKEN_COUNT);
    await secureStorage.setItem(UNREVOKED_TOKENS_KEY, tokens.join(' '));
  });
}
