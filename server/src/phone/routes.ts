import { createSessionMiddleware } from '../auth/sessions.ts';
import type { Dependencies } from '../dependencies.ts';
import { getClientAddress } from '../http/clientAddress.ts';
import { createRouter, type Router } from '../http/router.ts';
import { serializeUser } from '../users/serializeUser.ts';
import { requestPhoneCodeRoute, verifyPhoneRoute } from './contract.ts';
import { requestPhoneCode, verifyPhone } from './service.ts';

export function createPhoneRoutes(dependencies: Dependencies): Router {
  const requireSession = createSessionMiddleware(dependencies.database);
  const router = createRouter();

  router.openapi({ ...requestPhoneCodeRoute, middleware: requireSession }, async (context) => {
    const { userId } = context.get('session');
    const { phone } = context.req.valid('json');
    await requestPhoneCode(dependencies, { userId, phone }, getClientAddress(context, dependencies.trustedProxyCount));
    return context.json({ phone }, 200);
  });

  router.openapi({ ...verifyPhoneRoute, middleware: requireSession }, async (context) => {
    const { verificationCode } = context.req.valid('json');
    const user = await verifyPhone(dependencies, context.get('session').userId, verificationCode);
    return context.json(serializeUser(user), 200);
  });

  return router;
}
