import { postSignOut } from '@/apis/auth';
import { logFailure } from '@/services/errorLog';

import { readUnrevokedTokens, updateUnrevokedTokens } from './storage/sessionStorage';

async function revokeToken(token: string): Promise<void> {
  const result = await postSignOut(token);
  const isRevoked = result.ok || result.failure.kind === 'rejected';
  if (isRevoked) await updateUnrevokedTokens((tokens) => tokens.filter((queuedToken) => queuedToken !== token));
}

/** Ends each queued session on the server, which also stops its push notifications. */
export async function revokeQueuedTokens(): Promise<void> {
  await readUnrevokedTokens()
    .then((tokens) => Promise.all(tokens.map(revokeToken)))
    .catch(logFailure('Revoking tokens'));
}

/** Resolves once `token` is stored for revocation, without waiting for the server. */
export async function queueTokenRevocation(token: string): Promise<void> {
  await updateUnrevokedTokens((tokens) => [...tokens, token]).catch(logFailure('Queueing a token revocation'));
}
