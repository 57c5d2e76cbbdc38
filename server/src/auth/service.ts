import { runTransaction, type Transaction } from '../db/client.ts';
import type { UserRow } from '../db/tables.ts';
import type { Dependencies } from '../dependencies.ts';
import { ApiError, createFieldError } from '../http/errors.ts';
import { insertUser, lockUser, reserveEmail, updateUser } from '../users/queries.ts';
import { serializeUser } from '../users/serializeUser.ts';
import { authenticateByCode, authenticateByPassword } from './credentials.ts';
import { hashPassword } from './passwords.ts';
import type { AuthSession, PasswordResetRequest, SignInRequest, SignUpRequest } from './schemas.ts';
import { createSession, deleteUserSessions } from './sessions.ts';
import { consumeVerificationCode, createInvalidCodeError } from './verificationCodes.ts';

function createInvalidCredentialsError(): ApiError {
  return new ApiError('invalid_credentials', 'That email and password don’t match.');
}

async function startSession(transaction: Transaction, user: UserRow): Promise<AuthSession> {
  return { token: await createSession(transaction, user.id), user: serializeUser(user) };
}

async function authenticateSignIn(dependencies: Dependencies, request: SignInRequest): Promise<UserRow | undefined> {
  const { email, password, verificationCode } = request;
  if (password && !verificationCode) return authenticateByPassword(dependencies, email, password);
  if (verificationCode && !password) return authenticateByCode(dependencies, 'sign_in', { email, verificationCode });
  throw createFieldError('password', 'Enter either your password or an emailed code.');
}

export async function signUp({ database, secretKey }: Dependencies, request: SignUpRequest): Promise<AuthSession> {
  const { name, email, country } = request;
  await consumeVerificationCode(database, secretKey, { subject: email, purpose: 'sign_up' }, request.verificationCode);
  const passwordHash = await hashPassword(request.password);
  return runTransaction(database, async (transaction) => {
    if (!(await reserveEmail(transaction, email))) throw createInvalidCodeError();
    return startSession(transaction, await insertUser(transaction, { name, email, country, passwordHash }));
  });
}

export async function signIn(dependencies: Dependencies, request: SignInRequest): Promise<AuthSession> {
  const authenticatedUser = await authenticateSignIn(dependencies, request);
  if (!authenticatedUser) throw createInvalidCredentialsError();
  return runTransaction(dependencies.database, async (transaction) => {
    const user = await lockUser(transaction, authenticatedUser.id);
    // A reset may have replaced the password while it was being verified.
    if (user.passwordHash !== authenticatedUser.passwordHash) throw createInvalidCredentialsError();
    return startSession(transaction, user);
  });
}

export async function resetPassword(dependencies: Dependencies, request: PasswordResetRequest): Promise<AuthSession> {
  const { id: userId } = await authenticateByCode(dependencies, 'password_reset', request);
  const passwordHash = await hashPassword(request.password);
  await dependencies.rateLimiter.reset('passwordAttemptsPerAccount', request.email);
  return runTransaction(dependencies.database, async (transaction) => {
    const user = await updateUser(transaction, userId, { passwordHash });
    await deleteUserSessions(transaction, userId);
    return startSession(transaction, user);
  });
}
