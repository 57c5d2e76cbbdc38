import { create } from 'zustand';

import type { ApiResult } from '@/apis/failure';
import type { ProfileUpdate, User } from '@/apis/generated';
import { fetchUser, patchUser } from '@/apis/users';
import { logFailure } from '@/services/errorLog';

import { persistedProfile } from './storage/sessionStorage';

type SessionState = {
  /** `unreadable` means that a stored session could not be read, as on a locked device. */
  status: 'restoring' | 'unreadable' | 'ready';
  /** `token` and `user` are both set or both null. */
  token: string | null;
  user: User | null;
  /** True once a signed-out user has chosen to browse, so that launches skip Welcome. */
  isGuest: boolean;
};

export const useSessionStore = create<SessionState>(() => ({
  status: 'restoring',
  token: null,
  user: null,
  isGuest: false,
}));

export function useCurrentUser(): User | null {
  return useSessionStore((state) => state.user);
}

/** Calls `listener` on sign-out, account deletion and a 401. Returns the function that unsubscribes. */
export function onSessionEnd(listener: () => void): () => void {
  return useSessionStore.subscribe((state, previousState) => {
    if (previousState.user && !state.user) listener();
  });
}

export async function updateSession(change: Partial<SessionState>): Promise<void> {
  useSessionStore.setState(change);
  const { user, isGuest } = useSessionStore.getState();
  await persistedProfile.write({ user, isGuest }).catch(logFailure('Storing the profile'));
}

/** Awaits a request that returns the changed user, and stores that user. */
export async function applyUserRequest(request: Promise<ApiResult<User>>): Promise<ApiResult<User>> {
  const result = await request;
  if (result.ok) await updateSession({ user: result.data });
  return result;
}

export function updateProfile(update: ProfileUpdate): Promise<ApiResult<User>> {
  return applyUserRequest(patchUser(update));
}

export async function refreshUser(): Promise<void> {
  const userBeforeRequest = useSessionStore.getState().user;
  const result = await fetchUser();
  const hasChangedMeanwhile = useSessionStore.getState().user !== userBeforeRequest;
  if (result.ok && !hasChangedMeanwhile) await updateSession({ user: result.data });
}
