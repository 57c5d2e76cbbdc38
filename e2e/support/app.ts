import type { Page } from '@playwright/test';

import type { AuthSession } from '@/apis/generated';

import { API_URL } from './environment';

/** Opens `path` with `session` already stored, or as a guest. A reload keeps whatever the app has stored since. */
export async function openApp(page: Page, path: string, session?: AuthSession) {
  const storedItems = {
    profile: JSON.stringify({ version: 1, chunkKeys: ['profile:0'] }),
    'profile:0': JSON.stringify({ user: session?.user ?? null, isGuest: !session }),
    ...(session && { sessionToken: session.token }),
  };
  await page.addInitScript((items) => {
    if (localStorage.length === 0) Object.assign(localStorage, items);
  }, storedItems);
  await page.goto(path);
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Ignores the screens that the navigator keeps mounted but hidden. */
export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** Fails API requests. Unlike offline mode, it still lets the page load. */
export async function blockApi(page: Page, path = '/**') {
  await page.route(`${API_URL}${path}`, (route) => route.abort());
}

/** Leaves API requests unanswered, which holds a screen in its loading state. */
export async function stallApi(page: Page, path: string) {
  await page.route(`${API_URL}${path}`, () => undefined);
}
