import { z } from 'zod';

import { OperatorError } from './operatorError.ts';

const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'must be a URL such as postgres://user:password@host:5432/holdpoint',
  }),
});

export const portSchema = z.coerce.number('must be a port number').int().min(0).max(65_535).default(4000);

const gatewayUrlSchema = z
  .url({ protocol: /^https?$/, error: 'must be an http or https URL', abort: true })
  // Credentials in the URL would not be sent. The gateway's token variable carries them.
  .refine((url) => !new URL(url).username && !new URL(url).password, 'must not contain a user or password')
  .optional();

const configSchema = databaseEnvironmentSchema.extend({
  DATABASE_POOL_SIZE: z.coerce.number('must be an integer of at least 2').int().min(2).default(10),
  SECRET_KEY: z.string('must have at least 32 characters; generate one with `openssl rand -base64 32`').min(32),
  HOST: z.string().optional(),
  PORT: portSchema,
  TRUSTED_PROXY_COUNT: z.coerce.number('must be the number of proxies in front of the server').int().min(0).default(0),
  LOG_LEVEL: z.enum(['error', 'warn', 'info', 'debug'], 'must be error, warn, info or debug').default('info'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be a URL such as smtps://user:password@host:465' }),
  EMAIL_FROM: z.string('must be an address such as Holdpoint <help@example.com>').includes('@'),
  PUSH_GATEWAY_URL: gatewayUrlSchema,
  PUSH_GATEWAY_TOKEN: z.string().optional(),
  IOS_BUNDLE_ID: z.string().default('com.holdpoint.app'),
  SMS_GATEWAY_URL: gatewayUrlSchema,
  SMS_GATEWAY_TOKEN: z.string().optional(),
});

export type Config = z.infer<typeof configSchema>;

/** Throws an `OperatorError` that names each invalid variable. An empty variable counts as unset. */
export function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: NodeJS.ProcessEnv): Output {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const result = schema.safeParse(variables);
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}.`);
  throw new OperatorError(`Invalid configuration: ${problems.join(' ')}`);
}

export function readConfig(environment: NodeJS.ProcessEnv): Config {
  return parseEnvironment(configSchema, environment);
}

export function readDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(databaseEnvironmentSchema, environment).DATABASE_URL;
}
