import type { Context } from 'hono';
import { accepts } from 'hono/accepts';

import { createRouter, type Router } from '../http/router.ts';
import { getDirectoryRoute } from './contract.ts';
import type { DirectoryCache } from './directoryCache.ts';
import type { ContentEncoding } from './encodeDirectory.ts';

/** Smallest first. Clients usually list gzip first, so their order is ignored. */
const COMPRESSED_ENCODINGS: ContentEncoding[] = ['br', 'gzip'];

function isEncodingAccepted(context: Context, encoding: ContentEncoding): boolean {
  return accepts(context, { header: 'Accept-Encoding', supports: [encoding], default: 'identity' }) === encoding;
}

export function createLocationRoutes({ directoryCache }: { directoryCache: DirectoryCache }): Router {
  const router = createRouter();

  // `router.openapi` accepts only `context.json` for a JSON response, and this body is already serialized.
  router.get(getDirectoryRoute.path, async (context) => {
    const { contentHash, bodies } = await directoryCache.getEncodedDirectory();
    // The ETag is weak because it covers every encoding.
    const headers = { ETag: `W/"${contentHash}"`, 'Cache-Control': 'public, no-cache', Vary: 'Accept-Encoding' };
    if (context.req.header('If-None-Match')?.includes(contentHash)) return context.body(null, 304, headers);

    const encoding = COMPRESSED_ENCODINGS.find((candidate) => isEncodingAccepted(context, candidate));
    return context.body(bodies[encoding ?? 'identity'], 200, {
      ...headers,
      'Content-Type': 'application/json',
      ...(encoding && { 'Content-Encoding': encoding }),
    });
  });

  return router;
}
