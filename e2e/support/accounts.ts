import { randomInt } from 'node:crypto';

import type { Page } from '@playwright/test';

import { PASSWORD, receiveCode } from './api';
import { getButton } from './app';

const AREA_CODES = [202, 206, 212, 303, 305, 312, 403, 415, 416, 503, 514, 604, 617, 702, 713, 780, 902];

/** Returns a fictional number in E.164. */
export function generatePhone() {
  return `+1${AREA_CODES[randomInt(AREA_CODES.length)]}5550${randomInt(100, 200)}`;
}

/** Ignores the screens that the navigator keeps mounted but hidden. */
export function getField(page: Page, label: string) {
  return page.getByRole('textbox', { name: label, exact: true });
}

export function getToggle(page: Page, name: string) {
  return page.getByRole('switch', { name });
}

/** Enters `code` at once, as autofill does. The app submits a complete code itself. */
export function enterCode(page: Page, code: string) {
  return getField(page, 'Verification code').first().fill(code);
}

/** Presses `buttonName` and enters the code that this sends to `recipient`. */
export async function submitWithCode(page: Page, buttonName: string, recipient: string) {
  await enterCode(page, await receiveCode(recipient, () => getButton(page, buttonName).click()));
}

export async function fillSignUpForm(page: Page, email: string, name = 'Maya Tremblay') {
  await getField(page, 'Full name').fill(name);
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(PASSWORD);
}

export async function submitSignInForm(page: Page, email: string, password = PASSWORD) {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}
