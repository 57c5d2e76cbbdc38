import { serializeError, type Logger } from './logger.ts';
import { OperatorError } from './operatorError.ts';

/** Prints an `OperatorError` as one line and any other error redacted, with its stack. Exits with status 1. */
export function exitWithError(error: unknown): never {
  console.error(error instanceof OperatorError ? error.message : serializeError(error));
  process.exit(1);
}

/** Calls `stop` on the first SIGINT or SIGTERM. Later ones are ignored: npm forwards a terminal's signal again. */
export function stopOnSignal(stop: () => Promise<void>, logger: Logger): void {
  const firstSignal = new Promise<NodeJS.Signals>((resolve) => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
  firstSignal
    .then(async (signal) => {
      logger.info({ signal }, 'Shutting down');
      await stop();
    })
    .catch(exitWithError);
}
