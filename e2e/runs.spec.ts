import { expect } from '@playwright/test';

import { test } from './AppDriver';

test('5 km in 27:30 takes 3 taps and 4 digits, with no scrolling', async ({ app, page }) => {
  await app.openPreview();
  // The height that a 390×844 phone has above its keyboard.
  await page.setViewportSize({ width: 390, height: 500 });

  await app.tapButton('Add run');
  await expect(app.getButton('5K')).toBeInViewport({ ratio: 1 });
  await app.tapButton('5K');
  await expect(app.getField('Minutes')).toBeFocused();
  await app.typeText('2730');
  await expect(page.getByLabel('Pace: 5:30 /km')).toBeInViewport({ ratio: 1 });
  await expect(app.getButton('Save run')).toBeInViewport({ ratio: 1 });
  await app.tapButton('Save run');

  await expect(page.getByLabel('Avg pace: 5:30 /km')).toBeVisible();
  expect(app.inputCount).toBe(7);
});

test('7.42 km in 41:05 yesterday takes 12 inputs', async ({ app, page }) => {
  await app.openPreview();

  await app.tapButton('Add run');
  await expect(app.getField('Distance')).toBeFocused();
  await app.typeText('7.42');
  await app.fillField('Minutes', '4105');
  await app.tapButton('Yesterday');
  await app.tapButton('Save run');

  await expect(page.getByLabel('Friday: 7.42 km')).toBeVisible();
  expect(app.inputCount).toBe(12);
});

test('a run shows on Today, Stats, Log and Run Detail after a reload', async ({ app, page }) => {
  await app.openPreview();
  await app.tapButton('Add run');
  await app.fillField('Distance', '6');
  await app.fillField('Minutes', '30');
  await app.tapButton('Save run');
  await expect(app.getText('Run saved')).toBeVisible();

  await page.reload();

  await expect(app.getText('6.00 km')).toBeVisible();
  await app.openTab('Stats');
  await expect(app.getButton(/^Best 5K: 25:00/)).toBeVisible();
  await app.openTab('Log');
  await app.tapRow('6.00 km, 30:00');
  await expect(page.getByLabel('Estimated: 420 kcal')).toBeVisible();
});

test('the sample journal is separate from the runner’s own', async ({ app }) => {
  await app.openPreview('sample');
  await expect(app.getText('5.00 km')).toBeVisible();
  await app.openPreview();
  await expect(app.getText('No runs yet. Add your first run.')).toBeVisible();
});

test('a swipe deletes a run and Undo restores it', async ({ app }) => {
  await app.openPreview('sample');
  await app.openTab('Log');
  const row = app.getButton(/mist on the bridge/);

  await app.dragByTouch(row, -120, 0);
  // Chromium ignores a tap while the swipe's fling is still in progress.
  await app.page.waitForTimeout(1000);
  await app.tapButton('Delete');
  await expect(row).toBeHidden();
  await app.tapButton('Undo');

  await expect(row).toBeVisible();
});

test('scrolling the log loads further pages and unmounts distant rows', async ({ app, page }) => {
  await app.openPreview('sample');
  await app.openTab('Log');

  await expect(async () => {
    await page.getByTestId('run-list').evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(app.getText('August 2026')).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [50] });

  await expect(app.getText('November 2026')).toBeHidden();
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 }, isMobile: false });

  test('a picker opens inside the phone-sized frame', async ({ app }) => {
    await app.openPreview('sample');
    await app.tapButton('Add run');
    await app.tapButton('Shoe: Daily trainer');
    await expect(app.getText('Trail pair')).toBeInViewport({ ratio: 1 });
  });
});

test.describe('in German', () => {
  test.use({ locale: 'de-DE' });

  test('a decimal comma is read and shown', async ({ app, page }) => {
    await app.openPreview();
    await app.tapButton('Neuer Lauf');
    await app.fillField('Distanz', '5,25');
    await app.fillField('Minuten', '30');
    await app.tapButton('Lauf speichern');
    await expect(page.getByLabel('Samstag: 5,25 km')).toBeVisible();
  });
});
