import { eq } from 'drizzle-orm';
import type pg from 'pg';
import { describe, expect, it, vi } from 'vitest';

import { createSuiteDatabase } from '../../tests/database.ts';
import { defineStatement, runTransaction } from './client.ts';
import { isTransientDatabaseError } from './errors.ts';
import { createPlaceholders } from './placeholders.ts';
import { rateLimitCounters } from './tables.ts';

const { database } = await createSuiteDatabase();
const pool = database.$client;

describe('runTransaction', () => {
  it('rolls back when the callback throws', async () => {
    const result = runTransaction(database, async (transaction) => {
      await transaction.insert(rateLimitCounters).values({ key: 'rolled back' });
      throw new Error('Callback failed');
    });

    await expect(result).rejects.toThrow('Callback failed');
    expect(await database.$count(rateLimitCounters, eq(rateLimitCounters.key, 'rolled back'))).toBe(0);
  });

  it('rejects with a transient error when its connection is terminated', async () => {
    const result = runTransaction(database, (transaction) =>
      transaction.execute('select pg_terminate_backend(pg_backend_pid())'),
    );

    await expect(result).rejects.toSatisfy(isTransientDatabaseError);
  });

  it('releases the connection when BEGIN fails', async () => {
    pool.once('acquire', (client: pg.Client) => void client.end());

    await expect(runTransaction(database, vi.fn())).rejects.toThrow('begin');
    expect(pool.totalCount).toBe(pool.idleCount);
  });
});

describe('defineStatement', () => {
  it('runs in the transaction that it is given', async () => {
    const insertCounter = defineStatement('insert_counter', (executor) =>
      executor.insert(rateLimitCounters).values(createPlaceholders(['key'])),
    );

    await runTransaction(database, async (transaction) => {
      await insertCounter(transaction, { key: 'committed' });
      const otherResult = runTransaction(database, async (otherTransaction) => {
        await insertCounter(otherTransaction, { key: 'rolled back' });
        otherTransaction.rollback();
      });
      await expect(otherResult).rejects.toThrow('Rollback');
    });

    expect(await database.select().from(rateLimitCounters)).toMatchObject([{ key: 'committed' }]);
  });
});
