import { screen } from '@testing-library/react-native';

import { buildGear, buildRun } from '../../dev/sample/builders';
import { listAllRuns } from '../../src/database/runRepository';
import { getSettings } from '../../src/database/settingsRepository';
import { TODAY } from '../clock';
import { createBackupFile } from '../fakeServices';
import validBackup from '../fixtures/backup-v1.json';
import { renderApp, setAppState } from '../renderApp';
import {
  enterRun,
  openRunEditor,
  openSection,
  performAction,
  pressButton,
  setSwitch,
} from '../runnerActions';

const LOCKED_TEXT = 'Your journal is locked.';

/** Answers the first prompts with `promptResults`, and every later one with a failure. */
function renderLockedApp(promptResults, securityLevel = 'biometric') {
  return renderApp(
    { runs: [buildRun(TODAY)], gear: [buildGear()], settings: { lockEnabled: true } },
    ({ biometrics }) => {
      biometrics.getSecurityLevel.mockResolvedValue(securityLevel);
      biometrics.showPrompt.mockResolvedValue('failure');
      promptResults.forEach((result) => biometrics.showPrompt.mockResolvedValueOnce(result));
    },
  );
}

function listPasscodeFlags({ biometrics }) {
  return biometrics.showPrompt.mock.calls.map(([request]) => request.allowsPasscode);
}

async function suspendApp(durationMs) {
  await setAppState('background');
  jest.setSystemTime(Date.now() + durationMs);
  await setAppState('active');
}

describe('a locked journal', () => {
  test('exposes only the unlock button', async () => {
    await renderLockedApp([]);
    expect(screen.getByRole('button')).toHaveAccessibleName('Unlock');
    expect(screen.queryByText('5.00 km')).toBeNull();
  });

  test('allows the passcode after three failed attempts', async () => {
    const { services } = await renderLockedApp([]);
    await pressButton('Unlock');
    await pressButton('Unlock');
    await pressButton('Unlock with passcode');
    expect(listPasscodeFlags(services)).toEqual([false, false, false, true]);
  });

  test('allows the passcode at once on a lockout', async () => {
    const { services } = await renderLockedApp(['unavailable']);
    expect(listPasscodeFlags(services)).toEqual([false, true]);
  });

  test('allows the passcode at once when biometrics were removed', async () => {
    const { services } = await renderLockedApp([], 'passcode');
    expect(listPasscodeFlags(services)).toEqual([true]);
  });

  test('opens and says why when the device has no credential', async () => {
    await renderLockedApp([], 'none');
    expect(screen.getByText('5.00 km')).toBeOnTheScreen();
    expect(screen.getByText(/This phone has no passcode/)).toBeOnTheScreen();
  });

  test('stays locked when the device calls reject', async () => {
    const { services } = await renderLockedApp([]);
    services.biometrics.getSecurityLevel.mockRejectedValue(new Error('missing activity'));
    services.biometrics.showPrompt.mockRejectedValue(new Error('missing activity'));
    await pressButton('Unlock');
    expect(screen.getByText(LOCKED_TEXT)).toBeOnTheScreen();
  });

  test('prompts automatically only once', async () => {
    const { services } = await renderLockedApp([]);
    await suspendApp(90_000);
    expect(services.biometrics.showPrompt).toHaveBeenCalledTimes(1);
  });

  test('does not lock again after a long prompt that backgrounded the app', async () => {
    let resolvePrompt;
    await renderLockedApp([new Promise((resolve) => (resolvePrompt = resolve))]);
    await setAppState('background');
    jest.setSystemTime(Date.now() + 90_000);

    await performAction(() => resolvePrompt('success'));
    await setAppState('active');

    expect(screen.getByText('5.00 km')).toBeOnTheScreen();
  });
});

describe('an unlocked journal', () => {
  test.each([
    [59_000, false],
    [60_000, true],
    [-3_600_000, true],
  ])('after %i ms in the background is locked: %s', async (durationMs, isLocked) => {
    await renderLockedApp(['success']);
    await suspendApp(durationMs);
    expect(screen.queryByText(LOCKED_TEXT) !== null).toBe(isLocked);
  });

  test('is hidden in the app switcher', async () => {
    const { services } = await renderLockedApp(['success']);
    await setAppState('inactive');
    expect(screen.queryByText('5.00 km')).toBeNull();
    expect(services.setScreenPrivacy).toHaveBeenLastCalledWith(true);
  });

  test('hides an open form and dropdown while locked, and keeps the form', async () => {
    await renderLockedApp(['success', 'failure', 'success']);
    await enterRun('7.42', '41:05');
    await pressButton('Shoe: None');

    await suspendApp(60_000);
    expect(screen.queryByLabelText('Distance')).toBeNull();
    expect(screen.queryByText('Daily trainer', { includeHiddenElements: true })).toBeNull();
    await pressButton('Unlock');

    expect(screen.getByLabelText('Distance')).toHaveDisplayValue('7.42');
  });

  test('defers the import confirmation when it locked during the file picker', async () => {
    const { services } = await renderLockedApp(['success', 'failure', 'success']);
    let resolveFile;
    services.files.pickFile.mockReturnValue(new Promise((resolve) => (resolveFile = resolve)));
    await openSection('Backup');
    await pressButton('Import JSON');

    await suspendApp(60_000);
    await performAction(() => resolveFile(createBackupFile(JSON.stringify(validBackup))));
    expect(services.requestConfirmation).not.toHaveBeenCalled();
    await pressButton('Unlock');

    expect(screen.getByText('Backup restored')).toBeOnTheScreen();
  });

  test('ignores a confirmation that is answered after it has locked', async () => {
    const { database, services } = await renderLockedApp(['success']);
    let resolveConfirmation;
    services.requestConfirmation.mockReturnValue(
      new Promise((resolve) => (resolveConfirmation = resolve)),
    );
    await openRunEditor(/5.00 km/);
    await pressButton('Delete run');

    await suspendApp(60_000);
    await performAction(() => resolveConfirmation(true));

    expect(await listAllRuns(database)).toHaveLength(1);
  });
});

describe('the setting', () => {
  test('is disabled with an explanation without biometrics', async () => {
    await renderApp({}, ({ biometrics }) =>
      biometrics.getSecurityLevel.mockResolvedValue('passcode'),
    );
    await openSection('Settings');
    expect(screen.getByLabelText('App lock')).toBeDisabled();
    expect(screen.getByText(/Set up face or fingerprint unlock/)).toBeOnTheScreen();
  });

  test.each([
    ['success', true],
    ['failure', false],
  ])('after a prompt that ends in %s is %s', async (promptResult, lockEnabled) => {
    const { database } = await renderApp({}, ({ biometrics }) =>
      biometrics.showPrompt.mockResolvedValue(promptResult),
    );
    await openSection('Settings');
    await setSwitch('App lock', true);
    expect(await getSettings(database)).toMatchObject({ lockEnabled });
  });

  test.each([
    ['success', false],
    ['failure', true],
  ])(
    'turned off with a passcode prompt that ends in %s is %s',
    async (promptResult, lockEnabled) => {
      const { database } = await renderLockedApp(['success', promptResult], 'passcode');
      await openSection('Settings');
      await setSwitch('App lock', false);
      expect(await getSettings(database)).toMatchObject({ lockEnabled });
    },
  );
});
