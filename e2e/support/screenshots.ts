import { type Page, test as base } from '@playwright/test';

/** The safe areas are those of an iPhone 14 and a first-generation iPhone SE. */
const PHONES = [
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
];

const ANIMATION_DURATION_MS = 600;

export const screenshotProjects = PHONES.map(({ viewport, insets }) => ({
  name: `screenshots-${viewport.width}x${viewport.height}`,
  testMatch: 'screenshots/*.spec.ts',
  use: { viewport, deviceScaleFactor: 2 },
  metadata: { insets },
}));

export const test = base.extend({
  page: async ({ page }, runTest, { project }) => {
    const devtools = await page.context().newCDPSession(page);
    await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets: project.metadata.insets });
    await runTest(page);
  },
});

/** Writes screenshots/<size>/<name>.png. */
export async function captureScreen(page: Page, name: string) {
  const size = test.info().project.name.replace('screenshots-', '');
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({ path: `screenshots/${size}/${name}.png` });
}
