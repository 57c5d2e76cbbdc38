import type { HttpBindings } from '@hono/node-server';
import { OpenAPIHono } from '@hono/zod-openapi';

export interface AppEnv {
  Bindings: HttpBindings;
  Variables: { requestId: string };
}

export type Router = OpenAPIHono<AppEnv>;

/** A request that breaks its route's contract goes to the app's error handler as a `ZodError`. */
export function createRouter(): Router {
  return new OpenAPIHono<AppEnv>({
    defaultHook: (result) => {
      if (!result.success) throw result.error;
    },
  });
}
