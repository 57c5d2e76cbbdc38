import { sql } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';

import { createLogger, serializeError, type Logger } from '../logger.ts';
import { OperatorError } from '../operatorError.ts';

/** `$client` is the connection pool; `$client.end()` closes it. */
export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<NodePgDatabase['transaction']>[0]>[0];
/** A `Database` or a `Transaction`. */
export type Executor = NodePgDatabase;

interface DatabaseOptions {
  url: string;
  logger: Logger;
  poolSize: number;
}

type PlaceholderValues = Record<string, unknown>;

interface PreparedStatement<Result> {
  execute: (values: PlaceholderValues) => Promise<Result>;
}

const CONNECTION_TIMEOUT_MS = 10_000;
const IDLE_TIMEOUT_MS = 300_000;
const UNKNOWN_DATABASE_SQLSTATE = '3D000';

const clientsByTransaction = new WeakMap<Executor, pg.PoolClient>();

function createConnectionError(url: string, cause: unknown): OperatorError {
  const { message, code } = serializeError(cause);
  const fix = code === UNKNOWN_DATABASE_SQLSTATE ? 'Create the database' : 'Start PostgreSQL';
  return new OperatorError(
    `Cannot connect to PostgreSQL at ${new URL(url).host} (${message || code}). ` +
      `${fix}, or set DATABASE_URL to its address and credentials: postgres://user:password@host:5432/holdpoint`,
  );
}

/** Opens a connection pool. Throws an `OperatorError` if the database at `url` does not answer. */
export async function connectDatabase({ url, logger, poolSize }: DatabaseOptions): Promise<Database> {
  const pool = new pg.Pool({
    connectionString: url,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // A new connection must prepare its statements again, so an idle one outlives pg's default of 10 seconds.
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    // Without TCP keep-alive, a query to a host that has disappeared never fails.
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
  });
  // A terminated connection emits 'error' on its client and, if idle, on the pool. Unhandled, either ends the process.
  pool.on('connect', (client) => client.on('error', (error) => logger.warn({ error }, 'Database connection lost')));
  pool.on('error', () => logger.debug('Idle database connection removed from the pool'));

  try {
    await pool.query('select 1');
  } catch (error) {
    await pool.end();
    throw createConnectionError(url, error);
  }
  return drizzle(pool);
}

/** For commands: runs `callback` on a small pool and closes it afterwards. */
export async function withDatabase<Result>(
  url: string,
  callback: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = await connectDatabase({ url, logger: createLogger('warn', process.stderr), poolSize: 2 });
  try {
    return await callback(database);
  } finally {
    await database.$client.end();
  }
}

/**
 * Commits if `callback` resolves and rolls back if it rejects. The client is checked out here because drizzle 0.45
 * never releases it when BEGIN fails, so terminated connections would exhaust the pool.
 */
export async function runTransaction<Result>(
  database: Database,
  callback: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    return await drizzle(client).transaction((transaction) => {
      clientsByTransaction.set(transaction, client);
      return callback(transaction);
    });
  } finally {
    client.release();
  }
}

/**
 * Returns a function that runs the query as a prepared statement, also inside a transaction. drizzle binds a
 * statement to the pool or client that built it, so one is kept for each.
 */
export function defineStatement<Result>(
  name: string,
  buildQuery: (executor: Executor) => { prepare: (name: string) => PreparedStatement<Result> },
): (executor: Executor, values: PlaceholderValues) => Promise<Result> {
  const statements = new WeakMap<Executor | pg.PoolClient, PreparedStatement<Result>>();
  return (executor, values) => {
    const cacheKey = clientsByTransaction.get(executor) ?? executor;
    const statement = statements.get(cacheKey) ?? buildQuery(executor).prepare(name);
    statements.set(cacheKey, statement);
    return statement.execute(values);
  };
}

/** Waits until no other transaction holds the lock on `key`, then holds it until `transaction` ends. */
export async function acquireAdvisoryLock(transaction: Transaction, key: string): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
}

/** For statements that always return a row, such as INSERT … RETURNING. */
export function getFirstRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('Expected the query to return a row, but it returned none');
  return row;
}
