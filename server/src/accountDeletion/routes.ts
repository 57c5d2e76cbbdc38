import { Hono } from 'hono';
import { secureHeaders } from 'hono/secure-headers';

import { requestEmailCode } from '../auth/codeRequests.ts';
import type { Dependencies } from '../dependencies.ts';
import { getClientAddress } from '../http/clientAddress.ts';
import { convertToApiError, getErrorHeaders } from '../http/errorHandler.ts';
import { ERROR_STATUSES } from '../http/errors.ts';
import { sixDigitCodeSchema } from '../http/fields.ts';
import { emailSchema } from '../users/schemas.ts';
import { renderCodePage, renderConfirmationPage, renderDeletedPage, renderEmailPage, type Markup } from './pages.ts';
import { confirmDeletion, previewDeletion } from './service.ts';

const PATH = '/account-deletion';

const setSecureHeaders = secureHeaders({
  contentSecurityPolicy: { defaultSrc: ["'none'"], styleSrc: ["'unsafe-inline'"], formAction: ["'self'"] },
  // HSTS covers the operator's whole domain, so it is left to the proxy that terminates TLS.
  strictTransportSecurity: false,
});

/** Carries out the step that `form` was submitted from and returns the next page. */
async function submitStep(dependencies: Dependencies, form: URLSearchParams, clientAddress: string): Promise<Markup> {
  const email = emailSchema.parse(form.get('email'));
  if (form.get('step') === 'email') {
    await requestEmailCode(dependencies, { email, purpose: 'account_deletion' }, clientAddress);
    return renderCodePage(email);
  }

  await dependencies.rateLimiter.consume('authAttemptsPerAddress', clientAddress);
  const credentials = { email, verificationCode: sixDigitCodeSchema.parse(form.get('verificationCode')) };
  if (form.get('step') === 'confirmation') {
    await confirmDeletion(dependencies, credentials);
    return renderDeletedPage();
  }
  return renderConfirmationPage(email, await previewDeletion(dependencies, credentials));
}

/** The web page for deleting an account without the app, which Google Play requires. It uses no script or cookie. */
export function createAccountDeletionRoutes(dependencies: Dependencies): Hono {
  const router = new Hono();

  router.get(PATH, setSecureHeaders, (context) => context.html(renderEmailPage('')));

  router.post(PATH, setSecureHeaders, async (context) => {
    const form = new URLSearchParams(await context.req.text());
    return context.html(
      await submitStep(dependencies, form, getClientAddress(context, dependencies.trustedProxyCount)),
    );
  });

  router.onError(async (error, context) => {
    const form = new URLSearchParams(await context.req.text());
    const apiError = convertToApiError(error);
    const renderFailedPage = form.get('step') === 'code' ? renderCodePage : renderEmailPage;
    return context.html(
      renderFailedPage(form.get('email') ?? '', apiError.message),
      ERROR_STATUSES[apiError.code],
      getErrorHeaders(apiError),
    );
  });

  return router;
}
