import type { Page } from '@playwright/test';

import { test } from './AppDriver';
import { SCENARIOS } from './scenarios';

const PHONE_INSETS = { top: 47, bottom: 34 };
const VARIANTS = [
  { name: 'light', insets: PHONE_INSETS, options: { colorScheme: 'light' } },
  { name: 'dark', insets: PHONE_INSETS, options: { colorScheme: 'dark' } },
  {
    name: 'german',
    insets: { top: 20, bottom: 0 },
    options: { locale: 'de-DE', viewport: { width: 320, height: 568 } },
  },
] as const;
const ANIMATION_DURATION_MS = 600;
const MAX_PAGE_COUNT = 3;

/** Scrolls the view at the centre of the screen by `pageCount` pages. Returns the distance. */
function scrollByPages(page: Page, pageCount: number): Promise<number> {
  return page.evaluate((count) => {
    let element = document.elementFromPoint(innerWidth / 2, innerHeight * 0.6);
    while (element && getComputedStyle(element).overflowY !== 'auto')
      element = element.parentElement;
    if (!element) return 0;
    const previousScrollTop = element.scrollTop;
    element.scrollTop += count * (element.clientHeight - 24);
    return element.scrollTop - previousScrollTop;
  }, pageCount);
}

async function capturePages(page: Page, pathPrefix: string) {
  let pageIndex = 0;
  do {
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    pageIndex += 1;
    await page.screenshot({ path: `${pathPrefix}-${pageIndex}.png` });
  } while ((await scrollByPages(page, 1)) > 40 && pageIndex < MAX_PAGE_COUNT);
  await scrollByPages(page, -pageIndex);
}

for (const variant of VARIANTS) {
  test.describe(variant.name, () => {
    test.use(variant.options);

    for (const [scenarioName, runScenario] of Object.entries(SCENARIOS)) {
      test(scenarioName, async ({ app, page, context }) => {
        const session = await context.newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets: variant.insets });
        await runScenario(app, (name) =>
          capturePages(page, `screenshots/${variant.name}/${scenarioName}-${name}`),
        );
      });
    }
  });
}
