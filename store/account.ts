import { type ApiResult, describeFailure } from '@/apis/failure';
import type { AuthSession } from '@/apis/generated';
import { deleteUser, fetchUserByToken } from '@/apis/users';
import { logFailure } from '@/services/errorLog';

import { closePackages, openPackages } from './packages';
import { closePrefs, openPrefs } from './prefs';
import { hidePushOffer } from './pushOffer';
import { clearOrigin } from './search';
import { updateSession, useSessionStore } from './session';
import { persistedProfile, readToken, removeToken, writeToken } from './storage/sessionStorage';
import { closeSyncQueue, discardSyncQueue, openSyncQueue } from './syncQueue';
import { showToast } from './toast';
import { queueTokenRevocation } from './tokenRevocation';

// Invariant: the package, queue and preference stores hold a user's data before that user's token is set, and are
// emptied when it is cleared. No request pairs one user's token with another's data.

async function openUserStores(userId: string): Promise<void> {
  await Promise.all([openPackages(userId), openSyncQueue(userId), openPrefs(userId)]);
}

async function openAccount({ token, user }: AuthSession): Promise<void> {
  await openUserStores(user.id);
  await updateSession({ status: 'ready', token, user, isGuest: false });
}

async function closeAccount(): Promise<void> {
  closeSyncQueue();
  hidePushOffer();
  await Promise.all([
    updateSession({ token: null, user: null }),
    closePackages(),
    closePrefs(),
    removeToken().catch(logFailure('Removing the token')),
  ]);
}

export async function restoreSession(): Promise<void> {
  const profile = await persistedProfile.read();
  let token: string | null;
  try {
    token = await readToken();
  } catch {
    useSessionStore.setState({ status: profile?.user ? 'unreadable' : 'ready', isGuest: profile?.isGuest ?? false });
    return;
  }

  if (token && profile?.user) return openAccount({ token, user: profile.user });

  // A profile that is stored but unreadable does not end the session.
  if (token && !profile && (await persistedProfile.isStored())) {
    const result = await fetchUserByToken(token);
    if (result.ok) return openAccount({ token, user: result.data });
    if (result.failure.kind !== 'rejected') return useSessionStore.setState({ status: 'unreadable' });
  }
  // The iOS keychain survives a reinstall, which leaves a token without a profile.
  if (token) {
    await queueTokenRevocation(token);
    await closeAccount();
  }
  // A backup restored to another phone has the profile and the caches, but no token.
  if (profile?.user) {
    await openUserStores(profile.user.id);
    await closeAccount();
  }
  useSessionStore.setState({ status: 'ready', isGuest: profile?.isGuest ?? false });
}

export async function startSession(session: AuthSession): Promise<void> {
  await signOut();
  await writeToken(session.token).catch(logFailure('Storing the token'));
  await openAccount(session);
}

/** Awaits a request that returns a new session, and starts that session. */
export async function applySessionRequest(request: Promise<ApiResult<AuthSession>>): Promise<ApiResult<AuthSession>> {
  const result = await request;
  if (result.ok) await startSession(result.data);
  return result;
}

/** Works offline. It discards unsynced packages, so the caller warns first. */
export async function signOut(): Promise<void> {
  const { token } = useSessionStore.getState();
  if (!token) return;

  await queueTokenRevocation(token);
  await Promise.all([discardSyncQueue(), clearOrigin()]);
  await closeAccount();
}

/** Handles a 401. The sync queue stays in storage for this user's next sign-in. */
export async function expireSession(): Promise<void> {
  showToast(describeFailure({ kind: 'sessionEnded' }), 'info');
  await closeAccount();
}

export async function deleteAccount(): Promise<ApiResult<void>> {
  const result = await deleteUser();
  if (result.ok) await signOut();
  return result;
}
