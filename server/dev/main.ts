import { inArray } from 'drizzle-orm';

import { startBackend } from '../src/backend.ts';
import { withDatabase, type Database } from '../src/db/client.ts';
import { migrateDatabase } from '../src/db/migrate.ts';
import { users } from '../src/db/tables.ts';
import { startHttpServer } from '../src/http/httpServer.ts';
import { exitWithError, stopOnSignal } from '../src/lifecycle.ts';
import { createLogger } from '../src/logger.ts';
import { OperatorError } from '../src/operatorError.ts';
import { createDatabaseIfMissing } from './databaseAdmin.ts';
import { createDevApp } from './devApp.ts';
import { getDevDatabaseUrl, getDevPort } from './environment.ts';
import { createFakeSenders, type SentMessage } from './fakeSenders.ts';
import { DEV_RATE_LIMITS } from './rateLimits.ts';
import { seedEmptyDatabase } from './seed.ts';
import { TEST_ACCOUNTS, TEST_PASSWORD } from './testAccounts.ts';

const messages: SentMessage[] = [];

function recordMessage(message: SentMessage): void {
  messages.push(message);
  console.log(`[${message.channel} to ${message.recipient}] ${message.body.replace(/\s+/g, ' ')}`);
}

async function printTestLogins(database: Database): Promise<void> {
  const emails = TEST_ACCOUNTS.map((account) => account.email);
  for (const { email, name, country } of await database.select().from(users).where(inArray(users.email, emails))) {
    console.log(`Test login (${name}, ${country}): ${email} / ${TEST_PASSWORD}`);
  }
}

async function startDevServer(): Promise<void> {
  if (process.env.NODE_ENV === 'production') {
    throw new OperatorError('The development server does not run with NODE_ENV=production. Use `npm start`.');
  }
  const databaseUrl = getDevDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  await withDatabase(databaseUrl, migrateDatabase);
  await withDatabase(databaseUrl, seedEmptyDatabase);
  await withDatabase(databaseUrl, printTestLogins);

  const logger = createLogger('warn');
  const backend = await startBackend({
    databaseUrl,
    poolSize: 10,
    secretKey: 'development-only-secret-key',
    senders: createFakeSenders(recordMessage),
    rateLimits: DEV_RATE_LIMITS,
    trustedProxyCount: 0,
    logger,
  });
  const httpServer = await startHttpServer(createDevApp(backend.app, messages), getDevPort());

  stopOnSignal(async () => {
    await httpServer.stop();
    await backend.stop();
  }, logger);
  console.log('Log a staff event: npm run dev:event -- <trackingNumber> [arrived|picked_up|returned]');
  console.log(`Holdpoint API on http://localhost:${httpServer.port}. Emails, texts and pushes are printed here.`);
}

await startDevServer().catch(exitWithError);
