import { test as base, expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createI18n } from '../src/i18n/createI18n';
import { resolveLanguage } from '../src/i18n/languages';

/** Saturday 9 January 2027, 09:41 in Berlin. */
const START_TIME = new Date('2027-01-09T09:41:00+01:00');

/** Operates the preview by touch, role and label, in the browser's language. */
export class AppDriver {
  readonly page: Page;
  readonly t: TFunction;
  /** Taps and keystrokes so far. */
  inputCount = 0;

  constructor(page: Page, locale: string) {
    this.page = page;
    this.t = createI18n(resolveLanguage(locale)).t;
  }

  async openPreview(query = '') {
    await this.page.goto(`/?${query}`);
    await this.page.getByRole('heading').first().waitFor({ timeout: 60_000 });
  }

  /** Changes a preview option without a reload. */
  async setOption(name: string, value: string) {
    const url = new URL(this.page.url());
    url.searchParams.set(name, value);
    await this.page.evaluate((href) => history.replaceState(null, '', href), url.href);
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true }).last();
  }

  getField(name: string): Locator {
    return this.page.getByRole('textbox', { name, exact: true }).last();
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).last();
  }

  async tapElement(locator: Locator) {
    this.inputCount += 1;
    await locator.tap();
  }

  tapButton(name: string | RegExp) {
    return this.tapElement(this.getButton(name));
  }

  /** Taps the first button whose name contains `text`. */
  tapRow(text: string) {
    return this.tapElement(this.page.getByRole('button', { name: text }).first());
  }

  openTab(name: 'Today' | 'Log' | 'Stats' | 'Plans' | 'More') {
    return this.tapElement(
      this.page.getByRole('tab', { name: this.t(`tabs.${name}`), exact: true }),
    );
  }

  async openSection(section: 'gear' | 'weight' | 'goals' | 'settings' | 'backup') {
    await this.openTab('More');
    await this.tapRow(this.t(`${section}.title`));
  }

  /** Types into the focused field. */
  async typeText(text: string) {
    this.inputCount += text.length;
    await this.page.keyboard.type(text, { delay: 30 });
  }

  async fillField(name: string, text: string) {
    await this.tapElement(this.getField(name));
    await this.getField(name).selectText();
    await this.typeText(text);
  }

  async selectOption(label: string, option: string) {
    await this.tapRow(`${label}:`);
    await this.tapElement(this.page.getByRole('dialog').last().getByLabel(option, { exact: true }));
  }

  /** Drags from the centre of `locator` with real touch events. */
  async dragByTouch(locator: Locator, deltaX: number, deltaY: number) {
    await locator.scrollIntoViewIfNeeded();
    const box = (await locator.boundingBox())!;
    const start = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
    const session = await this.page.context().newCDPSession(this.page);
    const stepCount = 12;

    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
    await this.page.waitForTimeout(200);
    for (let step = 1; step <= stepCount; step += 1) {
      const point = {
        x: start.x + (deltaX * step) / stepCount,
        y: start.y + (deltaY * step) / stepCount,
      };
      await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
      await this.page.waitForTimeout(25);
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }
}

/** Starts the clock at a fixed time, and fails the test on an uncaught page error. */
export const test = base.extend<{ app: AppDriver }>({
  app: async ({ page, locale }, runTest) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await page.clock.setSystemTime(START_TIME);
    await runTest(new AppDriver(page, locale ?? 'en'));
    expect(pageErrors).toEqual([]);
  },
});
