import { expect } from '@playwright/test';

import { test, type AppDriver } from './AppDriver';

async function exportFile(app: AppDriver, actionName: string) {
  const download = app.page.waitForEvent('download');
  await app.tapRow(actionName);
  return download;
}

/** Opens each of `rowNames` in turn, then leaves through `exitNames`. */
async function visitScreens(app: AppDriver, rowNames: string[], exitNames: string[]) {
  for (const name of rowNames) await app.tapRow(name);
  for (const name of exitNames) await app.tapButton(name);
}

test('every screen and both exports work offline, with no request to another origin', async ({
  app,
  context,
  baseURL,
}) => {
  const origins = new Set<string>();
  context.on('request', (request) => origins.add(new URL(request.url()).origin));
  await app.openPreview('sample');
  await context.setOffline(true);

  await visitScreens(app, ['Add run'], ['Close']);
  await app.openTab('Log');
  await visitScreens(app, ['Earlier'], ['Close']);
  await app.openTab('Stats');
  await visitScreens(app, ['Best 5K', 'Edit'], ['Save run', 'Back']);
  await app.openTab('Plans');
  await visitScreens(app, ['City half marathon', 'Pending'], ['Close']);
  await visitScreens(app, ['Plan actions', 'Edit plan'], ['Save plan', 'Back']);
  await app.openTab('More');
  await visitScreens(app, ['Gear', 'Trail pair'], ['Save gear', 'Back']);
  await visitScreens(app, ['Weight', 'Before breakfast'], ['Close', 'Back']);
  await visitScreens(app, ['Goals', '160 km'], ['Save goal', 'Back']);
  await visitScreens(app, ['Settings'], ['Back']);
  await app.tapRow('Backup');

  expect((await exportFile(app, 'Export JSON')).suggestedFilename()).toBe(
    'footnote-backup-2027-01-09.json',
  );
  expect((await exportFile(app, 'Export CSV')).suggestedFilename()).toBe(
    'footnote-runs-2027-01-09.csv',
  );
  expect([...origins]).toEqual([baseURL]);
});

test('an exported journal is restored in an empty install', async ({ app, page }) => {
  await app.openPreview('sample');
  await app.openSection('backup');
  const filePath = await (await exportFile(app, 'Export JSON')).path();

  await app.openPreview();
  await app.openSection('backup');
  const fileChooser = page.waitForEvent('filechooser');
  await app.tapRow('Import JSON');
  await (await fileChooser).setFiles(filePath);
  await app.tapButton('Replace');
  await expect(app.getText('Backup restored')).toBeVisible();
  await page.reload();

  await expect(page.getByLabel('Streak: 5 days')).toBeVisible();
  await expect(app.getText('City half marathon · week 4 of 12')).toBeVisible();
});
