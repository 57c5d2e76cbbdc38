import { sql, type SQL } from 'drizzle-orm';

/** For `values` or `set` in a prepared statement: maps each column name to the placeholder of that name. */
export function createPlaceholders<Name extends string>(columnNames: readonly Name[]): Record<Name, SQL> {
  return Object.fromEntries(columnNames.map((name) => [name, sql`${sql.placeholder(name)}`])) as Record<Name, SQL>;
}
