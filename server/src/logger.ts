import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { destination, pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

export type { Logger };

interface SerializedError {
  type: string;
  message: string;
  code?: string;
  stack?: string[];
  cause?: SerializedError;
}

const EMAIL_ADDRESS_PATTERN = /[^\s<>"@]{1,64}@[^\s<>"@]{1,255}/g;
const DATA_EXCEPTION_CLASS = '22';

function getRedactedMessage(error: Error): string {
  // drizzle appends the query's parameters to its message.
  if (error instanceof DrizzleQueryError) return `Failed query: ${error.query}`;
  // PostgreSQL quotes the rejected value in the message of a data exception.
  if (error instanceof pg.DatabaseError && error.code?.startsWith(DATA_EXCEPTION_CLASS)) return 'Data exception';
  // SMTP servers quote the recipient in their replies.
  return error.message.replace(EMAIL_ADDRESS_PATTERN, '[redacted]');
}

/** The first lines of `error.stack` repeat the unredacted message, so only the frames after it are returned. */
function getStackFrames(error: Error): string[] {
  const lines = (error.stack ?? '').replace(error.message, '').split('\n');
  return lines.map((line) => line.trim()).filter((line) => line.startsWith('at '));
}

/** Copies an allowlist of properties, because libraries attach rows, parameters and addresses to their errors. */
export function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) return { type: typeof error, message: 'The thrown value is not an Error' };
  return {
    type: error.constructor.name,
    message: getRedactedMessage(error),
    code: 'code' in error && typeof error.code === 'string' ? error.code : undefined,
    stack: getStackFrames(error),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Writes JSON lines to `stream` (default: stdout). Log an error under the key `error` to have it redacted. */
export function createLogger(level: LevelWithSilent, stream?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError, err: serializeError } }, stream);
}

/** Standard output without a system call per line. pino flushes it on exit; a SIGKILL loses the last 100 ms. */
export function createBufferedStdout(): DestinationStream {
  return destination({ sync: false, minLength: 8192, periodicFlush: 100 });
}
