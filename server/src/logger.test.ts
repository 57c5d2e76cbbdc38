import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { createSuiteDatabase } from '../tests/database.ts';
import { createLogger } from './logger.ts';

const { database } = await createSuiteDatabase();

function logError(error: unknown) {
  const lines: string[] = [];
  createLogger('error', { write: (line) => lines.push(line) }).error({ error }, 'Failed');
  return lines.join('');
}

describe('a logged error', () => {
  it("has a failed query's text and SQLSTATE but not its parameters", async () => {
    const logLine = await database.execute(sql`select ${'secret-value\n    at secret-value'}::uuid`).catch(logError);

    expect(logLine).toMatch(/select \$1::uuid.*22P02/);
    expect(logLine).not.toContain('secret-value');
  });

  it('has the name of a violated constraint but not the row', async () => {
    const insertion = sql`insert into rate_limit_counters (key) values (${'secret-value'}), (${'secret-value'})`;

    const logLine = await database.execute(insertion).catch(logError);

    expect(logLine).toContain('rate_limit_counters_pkey');
    expect(logLine).not.toContain('secret-value');
  });

  it('has no email address', () => {
    const error = new Error('Send failed', { cause: new Error('550 <ana@example.com>: unknown recipient') });

    expect(logError(error)).toContain('550 <[redacted]>: unknown recipient');
    expect(logError(error)).not.toContain('ana@');
  });
});
