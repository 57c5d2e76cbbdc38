import { eq } from 'drizzle-orm';

import { acquireAdvisoryLock, getFirstRow, type Executor, type Transaction } from '../db/client.ts';
import { notificationPrefs, packages, users, type UserRow } from '../db/tables.ts';
import { createUnauthorizedError } from '../http/errors.ts';
import { generateCustomerId } from './customerId.ts';

type NewUser = Omit<typeof users.$inferInsert, 'customerId'>;

/** A request can outlive its account: another device may delete it after the session was checked. */
function requireUser([user]: UserRow[]): UserRow {
  if (!user) throw createUnauthorizedError();
  return user;
}

export async function getUser(executor: Executor, userId: string): Promise<UserRow> {
  return requireUser(await executor.select().from(users).where(eq(users.id, userId)));
}

/** Serializes the changes to one account. A transaction that also locks a package locks its user first. */
export async function lockUser(transaction: Transaction, userId: string): Promise<UserRow> {
  return requireUser(await transaction.select().from(users).where(eq(users.id, userId)).for('no key update'));
}

export async function updateUser(executor: Executor, userId: string, values: Partial<NewUser>): Promise<UserRow> {
  return requireUser(await executor.update(users).set(values).where(eq(users.id, userId)).returning());
}

export async function findUserByEmail(executor: Executor, email: string): Promise<UserRow | undefined> {
  const [user] = await executor.select().from(users).where(eq(users.email, email));
  return user;
}

/** Returns false if an account uses `email`. Otherwise no other account can take it until `transaction` ends. */
export async function reserveEmail(transaction: Transaction, email: string): Promise<boolean> {
  await acquireAdvisoryLock(transaction, email);
  return (await findUserByEmail(transaction, email)) === undefined;
}

/** A deleted account's packages keep its customer ID, so that ID is not reused either. */
async function generateUnusedCustomerId(executor: Executor): Promise<string> {
  const customerId = generateCustomerId();
  const userCount = await executor.$count(users, eq(users.customerId, customerId));
  const packageCount = await executor.$count(packages, eq(packages.customerId, customerId));
  return userCount + packageCount === 0 ? customerId : generateUnusedCustomerId(executor);
}

export async function insertUser(executor: Executor, newUser: NewUser): Promise<UserRow> {
  const customerId = await generateUnusedCustomerId(executor);
  const user = getFirstRow(
    await executor
      .insert(users)
      .values({ ...newUser, customerId })
      .returning(),
  );
  await executor.insert(notificationPrefs).values({ userId: user.id });
  return user;
}
