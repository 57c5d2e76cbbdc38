import { z } from 'zod';

import { OperatorError } from './operatorError.ts';

const databaseUrlSchema = z.url({
  protocol: /^postgres(ql)?$/,
  error: 'must be a URL such as postgres://user:password@host:5432/holdpoint',
});

/** Throws an `OperatorError` that names each invalid variable. An empty variable counts as unset. */
export function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: NodeJS.ProcessEnv): Output {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const result = schema.safeParse(variables);
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
  throw new OperatorError(`Invalid configuration: ${problems.join('; ')}.`);
}

export function readDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(z.object({ DATABASE_URL: databaseUrlSchema }), environment).DATABASE_URL;
}
