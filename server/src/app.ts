import { bodyLimit } from 'hono/body-limit';

import { createAccountDeletionRoutes } from './accountDeletion/routes.ts';
import { createAuthRoutes } from './auth/routes.ts';
import type { Dependencies } from './dependencies.ts';
import { createHealthRoutes } from './health/routes.ts';
import { respondWithError } from './http/errorHandler.ts';
import { ApiError } from './http/errors.ts';
import { createRequestLogger } from './http/requestLogger.ts';
import { createRouter, type Router } from './http/router.ts';
import { createLocationRoutes } from './locations/routes.ts';
import { createPackageRoutes } from './packages/routes.ts';
import { createPhoneRoutes } from './phone/routes.ts';
import { createPrefsRoutes } from './prefs/routes.ts';
import { createStaffRoutes } from './staff/routes.ts';
import { createUserRoutes } from './users/routes.ts';

const MAX_BODY_BYTES = 16 * 1024;

const limitBodySize = bodyLimit({
  maxSize: MAX_BODY_BYTES,
  onError: () => {
    throw new ApiError('payload_too_large', `The request is larger than ${MAX_BODY_BYTES} bytes.`);
  },
});

export function createApp(dependencies: Dependencies): Router {
  const app = createRouter();
  app.use(createRequestLogger(dependencies.logger));
  app.on(['POST', 'PUT', 'PATCH'], '*', limitBodySize);

  app.route('/', createAuthRoutes(dependencies));
  app.route('/', createUserRoutes(dependencies));
  app.route('/', createLocationRoutes(dependencies));
  app.route('/', createPackageRoutes(dependencies));
  app.route('/', createPrefsRoutes(dependencies));
  app.route('/', createPhoneRoutes(dependencies));
  app.route('/', createStaffRoutes(dependencies));
  app.route('/', createHealthRoutes(dependencies));
  app.route('/', createAccountDeletionRoutes(dependencies));

  app.notFound((context) => respondWithError(new ApiError('not_found', 'No route has this method and path.'), context));
  app.onError(respondWithError);
  return app;
}
