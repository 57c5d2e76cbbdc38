import type { Page } from '@playwright/test';

import type { AuthSession, SignUpRequest, User } from '@/apis/generated';

import { callApi, createUser, STANDARD_LOCATION, TRACKING_NUMBER } from './api';
import { getButton } from './app';

export async function createShopper(
  defaultLocationId = STANDARD_LOCATION.id,
  fields: Partial<SignUpRequest> = {},
): Promise<AuthSession> {
  const { token } = await createUser(fields);
  return { token, user: await callApi<User>('PATCH /me', { defaultLocationId }, token) };
}

export function getPackageRows(page: Page) {
  return page.getByRole('button', { name: / · \w{8,}$/ });
}

export async function addTracking(page: Page, trackingNumber = TRACKING_NUMBER, nickname = '') {
  await getButton(page, 'Add a package').click();
  await page.getByRole('textbox', { name: 'Tracking number' }).fill(trackingNumber);
  await page.getByRole('textbox', { name: 'Nickname' }).fill(nickname);
  await getButton(page, 'Save').click();
}

/** Leaves the Packages tab and returns, which refreshes the list. */
export async function refocusPackages(page: Page) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('heading', { name: 'Profile' }).waitFor();
  await page.getByRole('tab', { name: 'Packages' }).click();
}
