// `html` escapes every interpolated value. The links and forms are relative, so the page works under any path prefix.
import { html, raw } from 'hono/html';

import { CODE_LIFETIME_MINUTES } from '../auth/verificationCodes.ts';
import type { DeletionPreview, HeldPackage } from './service.ts';
import { STYLES } from './styles.ts';

export type Markup = ReturnType<typeof html>;

const RETENTION_NOTICE = html`<section>
  <h2>What we delete</h2>
  <p>Your name, email, mobile number, alert settings and the packages you’re still expecting.</p>
  <h2>What we keep</h2>
  <p>
    The store’s record of each package that has arrived, under your customer ID only. A package that’s still waiting
    keeps your name until it’s collected or returned.
  </p>
</section>`;

function renderPage(title: string, content: Markup): Markup {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="dark" />
        <title>${title} · Holdpoint</title>
        <style>
          ${raw(STYLES)}
        </style>
      </head>
      <body>
        <main>
          <header>Holdpoint</header>
          <h1>${title}</h1>
          ${content}
        </main>
      </body>
    </html>`;
}

function renderError(message?: string): Markup | null {
  return message ? html`<p id="error" class="error" role="alert">${message}</p>` : null;
}

function renderHeldPackage({ pickupCode, nickname, trackingNumber, locationName, street, city }: HeldPackage): Markup {
  return html`<section>
    <h2>Still waiting · pickup code</h2>
    <div class="code">${pickupCode}</div>
    <p><strong>${nickname}</strong> ${trackingNumber}</p>
    <p>${locationName}, ${street}, ${city}</p>
  </section>`;
}

export function renderEmailPage(email: string, errorMessage?: string): Markup {
  return renderPage(
    'Delete your account',
    html`<p>We’ll email you a code to make sure it’s you. You can also do this in the app, under Profile.</p>
      <form method="post">
        <input type="hidden" name="step" value="email" />
        <div class="field">
          <label for="email">Email</label>
          <input
            id="email"
            name="email"
            type="email"
            value="${email}"
            autocomplete="email"
            aria-describedby="error"
            required
          />
          ${renderError(errorMessage)}
        </div>
        <button>Email me a code</button>
      </form>
      ${RETENTION_NOTICE}`,
  );
}

export function renderCodePage(email: string, errorMessage?: string): Markup {
  return renderPage(
    'Check your email',
    html`<p>
        If <strong>${email}</strong> has an account, we’ve sent it a code that works for ${CODE_LIFETIME_MINUTES}
        minutes.
      </p>
      <form method="post">
        <input type="hidden" name="step" value="code" />
        <input type="hidden" name="email" value="${email}" />
        <div class="field">
          <label for="code">6-digit code</label>
          <input
            id="code"
            name="verificationCode"
            inputmode="numeric"
            autocomplete="one-time-code"
            aria-describedby="error"
            required
          />
          ${renderError(errorMessage)}
        </div>
        <button>Continue</button>
      </form>
      <a href="account-deletion">Get a new code</a>`,
  );
}

export function renderConfirmationPage(email: string, { confirmationCode, heldPackages }: DeletionPreview): Markup {
  return renderPage(
    'Delete your account?',
    html`<p>This deletes the account of <strong>${email}</strong> and can’t be undone.</p>
      ${heldPackages.length > 0 && html`<p>Write down each pickup code first. You won’t see it again.</p>`}
      ${heldPackages.map(renderHeldPackage)} ${RETENTION_NOTICE}
      <form method="post">
        <input type="hidden" name="step" value="confirmation" />
        <input type="hidden" name="email" value="${email}" />
        <input type="hidden" name="verificationCode" value="${confirmationCode}" />
        <button class="destructive">Delete my account</button>
      </form>
      <a href="account-deletion">Keep my account</a>`,
  );
}

export function renderDeletedPage(): Markup {
  return renderPage(
    'Your account is deleted',
    html`<p>You’re signed out on every phone, and we won’t send you any more alerts.</p>`,
  );
}
