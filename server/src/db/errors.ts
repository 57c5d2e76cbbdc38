import pg from 'pg';

/** SQLSTATE classes: connection exception, transaction rollback, insufficient resources, operator intervention. */
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|57)/;
/** pg gives its own connection errors no code. */
const CONNECTION_ERROR_PATTERN = /^(Connection terminated|timeout exceeded when trying to connect)|is not queryable$/;

/** True if `error` or one of its causes is a database failure that a retry can overcome. */
export function isTransientDatabaseError(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) {
    return error.severity === 'FATAL' || TRANSIENT_SQLSTATE_PATTERN.test(error.code ?? '');
  }
  if (error instanceof AggregateError) return error.errors.some(isTransientDatabaseError);
  if (!(error instanceof Error)) return false;
  return 'syscall' in error || CONNECTION_ERROR_PATTERN.test(error.message) || isTransientDatabaseError(error.cause);
}
