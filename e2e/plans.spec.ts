import { expect } from '@playwright/test';

import { test, type AppDriver } from './AppDriver';

async function openDraftEditor(app: AppDriver) {
  await app.openPreview('sample');
  await app.openTab('Plans');
  await app.tapRow('Faster 10K');
  await app.tapButton('Plan actions');
  await app.tapButton('Edit plan');
}

test('a touch drag reorders a week, and the order survives a reload', async ({ app, page }) => {
  await openDraftEditor(app);

  await app.dragByTouch(page.getByTestId('drag-handle').nth(1), 0, 118);
  await expect(app.getButton('Thursday, Easy · 6 km')).toBeVisible();
  await app.tapButton('Save plan');
  await app.tapButton('Not now');
  await page.reload();
  await app.openTab('Plans');
  await app.tapRow('Faster 10K');

  await expect(app.getButton(/^Tuesday 4 May, Tempo/)).toBeVisible();
  await expect(app.getButton(/^Thursday 6 May, Easy/)).toBeVisible();
});

test('two consecutive drags both apply', async ({ app, page }) => {
  await openDraftEditor(app);

  await app.dragByTouch(page.getByTestId('drag-handle').nth(1), 0, 60);
  await expect(app.getButton('Wednesday, Easy · 6 km')).toBeVisible();
  await app.dragByTouch(page.getByTestId('drag-handle').nth(1), 0, -60);

  await expect(app.getButton('Monday, Tempo · 8 km')).toBeVisible();
});

test('dragging a row outside its handle scrolls the editor', async ({ app }) => {
  await openDraftEditor(app);
  await app.dragByTouch(app.getButton('Wednesday, Tempo · 8 km'), 0, -250);
  await expect(app.getButton('Sunday, Long · 12 km')).toBeInViewport({ ratio: 1 });
});

test('an 18-week plan with four workouts a week takes at most 50 inputs', async ({ app }) => {
  await app.openPreview();
  await app.openTab('Plans');
  await app.tapButton('New plan');
  await app.getField('Name').fill('Marathon');

  await app.selectOption('Weeks', '18');
  for (const [weekday, type, distance] of [
    ['Sunday', 'Long', '24'],
    ['Tuesday', 'Intervals', '10'],
    ['Wednesday', 'Easy', '8'],
    ['Friday', 'Tempo', '12'],
  ]) {
    await app.tapButton(`${weekday}, Rest`);
    await app.selectOption('Type', type);
    await app.fillField('Distance', distance);
    await app.tapButton('Done');
  }
  await app.tapButton('Copy to later weeks');
  await app.tapButton('Save plan');
  await app.tapButton('Activate');

  await expect(app.getText('0 of 72 workouts')).toBeVisible();
  expect(app.inputCount).toBeLessThanOrEqual(50);
});

test('a 52-week plan opens at the current week and renders only nearby weeks', async ({
  app,
  page,
}) => {
  await app.openPreview('sample=100');
  await app.tapRow('A year of running');

  await expect(app.getButton(/^Saturday 9 January/)).toBeInViewport();
  expect(await page.getByRole('heading', { name: /^Week \d+/ }).count()).toBeLessThan(10);
});
