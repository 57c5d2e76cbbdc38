import { Hono } from 'hono';
import { cors } from 'hono/cors';

import type { AppEnv, Router } from '../src/http/router.ts';
import type { SentMessage } from './fakeSenders.ts';

/** Wraps `app` with CORS for the browser preview and with GET /dev/messages. */
export function createDevApp(app: Router, messages: SentMessage[]): Hono<AppEnv> {
  const devApp = new Hono<AppEnv>();
  devApp.use(cors({ exposeHeaders: ['ETag', 'Retry-After'] }));
  devApp.get('/dev/messages', (context) => context.json({ messages }));
  devApp.all('*', (context) => app.fetch(context.req.raw, context.env));
  return devApp;
}
