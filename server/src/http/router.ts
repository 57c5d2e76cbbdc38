import type { HttpBindings } from '@hono/node-server';
import { OpenAPIHono, type z } from '@hono/zod-openapi';

import { ApiError } from './errors.ts';

export interface AppEnv {
  Bindings: HttpBindings;
  Variables: { requestId: string };
}

function createValidationError({ issues }: z.ZodError): ApiError {
  const fieldErrors: Record<string, string> = {};
  for (const issue of issues) {
    if (issue.path.length > 0) fieldErrors[issue.path.join('.')] ??= issue.message;
  }
  return new ApiError('validation_failed', issues[0]?.message ?? 'The request is not valid.', { fieldErrors });
}

/** A router whose routes reject a request that breaks their contract with `validation_failed`. */
export function createRouter(): OpenAPIHono<AppEnv> {
  return new OpenAPIHono<AppEnv>({
    defaultHook: (result) => {
      if (!result.success) throw createValidationError(result.error);
    },
  });
}

export type Router = OpenAPIHono<AppEnv>;
