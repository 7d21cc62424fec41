import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, ActionSheetIOS } from 'react-native';

import { buildRun } from '../../dev/sample/builders';
import { listAllRuns } from '../../src/database/runRepository';
import { getSettings, updateSettings } from '../../src/database/settingsRepository';
import { TODAY } from '../clock';
import { setDeviceLocale } from '../deviceLocale';
import { createFakeServices } from '../fakeServices';
import { MemoryDatabase } from '../MemoryDatabase';
import { launchApp, relaunchApp, renderApp } from '../renderApp';
import { openSection, openTab, pressButton, pressRadio, selectOption } from '../runnerActions';

const runs = [buildRun('2027-01-03', { distanceM: 8000 }), buildRun(TODAY)];

test('first launch takes units, week start and language from the device', async () => {
  setDeviceLocale({ languageTag: 'es-US', measurementSystem: 'us', firstWeekday: 1 });
  const database = new MemoryDatabase();

  await launchApp(createFakeServices(database));

  expect(await getSettings(database)).toMatchObject({
    distanceUnit: 'mi',
    weightUnit: 'lb',
    weekStart: 7,
    language: 'es',
  });
});

test.each([
  ['mi', '8:51 /mi'],
  ['Sun', '13 km'],
])('choosing "%s" shows "%s" on Today and changes no run', async (option, expectedText) => {
  const { database } = await renderApp({ runs });
  await openSection('Settings');

  await pressRadio(option);
  await pressButton('Back');
  await openTab('Today');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(await listAllRuns(database)).toEqual(runs);
});

test('a language applies at once and is kept between launches', async () => {
  const { services } = await renderApp({ runs });
  await openSection('Settings');

  await selectOption('Language', 'Deutsch');
  expect(screen.getByText('Einstellungen')).toBeOnTheScreen();
  await relaunchApp(services);

  expect(screen.getByText('Guten Morgen · Samstag, 9. Januar')).toBeOnTheScreen();
});

test('with VoiceOver, a picker offers its options in the system’s action sheet', async () => {
  await renderApp();
  await openSection('Settings');
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);
  jest
    .spyOn(ActionSheetIOS, 'showActionSheetWithOptions')
    .mockImplementation(({ options }, onSelect) => onSelect(options.indexOf('Français')));

  await pressButton('Language: English');

  expect(screen.getByText('Réglages')).toBeOnTheScreen();
});

test('the language does not change the week start', async () => {
  await renderApp({ runs, settings: { language: 'de', weekStart: 7 } });
  expect(screen.getByText('13 km')).toBeOnTheScreen();
});

test('the settings row overrides the persisted slice', async () => {
  const { database, services } = await renderApp({ runs });
  await updateSettings(database, { distanceUnit: 'mi', lockEnabled: true });

  await relaunchApp(services);

  expect(services.biometrics.showPrompt).toHaveBeenCalledTimes(1);
  expect(screen.getByText('8:51 /mi')).toBeOnTheScreen();
});

test('a failed write is reported and keeps the previous setting', async () => {
  const { database } = await renderApp();
  await openSection('Settings');
  database.setFailure(/INSERT/);

  await pressRadio('mi');

  expect(screen.getByText('That didn’t work. Nothing was changed.')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'km' })).toBeChecked();
});
