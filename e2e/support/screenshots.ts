import { type Page, test as base } from '@playwright/test';

/** The safe areas are those of an iPhone 14 and a first-generation iPhone SE. */
const PHONES = [
  { name: '320x568', viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  { name: '390x844', viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  { name: 'large-text', viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 }, fontScale: 1.8 },
];

const ANIMATION_DURATION_MS = 600;

export const screenshotProjects = PHONES.map(({ name, viewport, ...metadata }) => ({
  name: `screenshots-${name}`,
  testMatch: 'screenshots/*.spec.ts',
  use: { viewport, deviceScaleFactor: 2 },
  metadata,
}));

export const test = base.extend({
  page: async ({ page }, runTest, { project }) => {
    const devtools = await page.context().newCDPSession(page);
    await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets: project.metadata.insets });
    await runTest(page);
  },
});

/** Runs in the page. A browser has no system font scale, so this enlarges text as `AppText` does on a phone. */
function enlargeText(fontScale: number) {
  const textStyles = [...document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] span')]
    .filter((element) => !element.dataset.isEnlarged && getComputedStyle(element).fontFamily.includes('Inter'))
    .map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
    });

  for (const { element, fontSize, lineHeight } of textStyles) {
    const scale = Math.min(fontScale, 42 / fontSize);
    element.dataset.isEnlarged = 'true';
    Object.assign(element.style, { fontSize: `${fontSize * scale}px`, lineHeight: `${lineHeight * scale}px` });
  }
}

/** Writes screenshots/<phone>/<name>.png. */
export async function captureScreen(page: Page, name: string) {
  const { name: projectName, metadata } = test.info().project;
  if (metadata.fontScale) {
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.evaluate(enlargeText, metadata.fontScale);
  }
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({ path: `screenshots/${projectName.replace('screenshots-', '')}/${name}.png` });
}
