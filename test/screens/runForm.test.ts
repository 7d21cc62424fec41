import { fireEvent, screen } from '@testing-library/react-native';

import { buildRun } from '../../dev/sample/builders';
import { listAllRuns } from '../../src/database/runRepository';
import { TODAY, YESTERDAY } from '../clock';
import { renderApp } from '../renderApp';
import {
  blurField,
  enterRun,
  fillDuration,
  fillField,
  getButton,
  logRun,
  openRunEditor,
  performAction,
  pickDate,
  pressButton,
} from '../runnerActions';

describe('adding a run', () => {
  test('stores every field', async () => {
    const { database } = await renderApp();

    await enterRun('7,42', '41:05');
    await pressButton('Yesterday');
    await fillField('Calories', '480');
    await pressButton('Good, 4 of 5');
    await fillField('Route notes', ' River loop ');
    await pressButton('Save run');

    expect(screen.getByText('Run saved')).toBeOnTheScreen();
    expect(await listAllRuns(database)).toMatchObject([
      {
        startedAt: expect.stringMatching(/^2027-01-08T09:41/),
        distanceM: 7420,
        durationS: 2465,
        paceSPerKm: 332,
        calories: 480,
        caloriesManual: true,
        feel: 4,
        notes: 'River loop',
      },
    ]);
  });

  test('runs no query while the runner types', async () => {
    const { database } = await renderApp();
    await pressButton('Add run');
    database.onStatement = jest.fn();

    await fillField('Distance', '5');
    await fillDuration('27:30');

    expect(screen.getByLabelText('Calories: 350 kcal')).toBeOnTheScreen();
    expect(database.onStatement).not.toHaveBeenCalled();
  });

  test('writes one row for a double tap', async () => {
    const { database } = await renderApp();
    await enterRun('5', '27:30');
    const saveButton = getButton('Save run');

    await performAction(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(await listAllRuns(database)).toHaveLength(1);
  });

  test('keeps the form after a failed save, so that it can be saved again', async () => {
    const { database } = await renderApp();
    await enterRun('5', '27:30');
    database.setFailure(/./);

    await pressButton('Save run');
    expect(screen.getByText('Couldn’t save your changes')).toBeOnTheScreen();
    database.setFailure(null);
    await pressButton('Save run');

    expect(await listAllRuns(database)).toMatchObject([{ distanceM: 5000, durationS: 1650 }]);
  });

  test.each([
    ['Half', 21_097],
    ['Was this a marathon?', 42_195],
  ])('in miles stores the exact metres of "%s"', async (buttonName, distanceM) => {
    const { database } = await renderApp({ settings: { distanceUnit: 'mi' } });

    await enterRun('26.2', '3:30:00');
    await pressButton(buttonName);
    await pressButton('Save run');

    expect(await listAllRuns(database)).toMatchObject([{ distanceM }]);
  });

  test('is not blocked by an ignored race offer', async () => {
    const { database } = await renderApp({ settings: { distanceUnit: 'mi' } });
    await logRun('26.2', '3:30:00');
    expect(await listAllRuns(database)).toMatchObject([{ distanceM: 42_165 }]);
  });
});

describe('validation', () => {
  test.each([
    ['Distance', 'Enter a distance.', ''],
    ['Distance', 'Enter just a number, like 12 or 7.5.', '5km'],
    ['Distance', 'Enter a number from 0.01 to 500 km.', '501'],
    ['Seconds', 'Seconds go up to 59.', '60'],
    ['Hours', 'Enter a time from 1 second to 48 hours.', '48'],
    ['Calories', 'Enter a number from 0 to 50,000 kcal.', '50001'],
    ['Calories', /thousands or decimals/, '1,200'],
    ['Route notes', 'Use up to 1,000 characters. This has 1,001.', 'a'.repeat(1001)],
  ])('%s shows "%s" and keeps the text', async (label, expectedMessage, text) => {
    await renderApp();
    await enterRun('5', '27:30');

    await fillField(label, text);
    await pressButton('Save run');

    expect(screen.getByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
    expect(screen.getAllByRole('alert')).toHaveLength(1);
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  });

  test('an error appears on blur, not while typing', async () => {
    await renderApp();

    await enterRun('10', '5:00');
    expect(screen.queryByRole('alert')).toBeNull();
    await blurField('Seconds');

    expect(screen.getByText('That would be a pace of 0:30 /km.')).toBeOnTheScreen();
  });

  test('correcting the distance clears the pace error', async () => {
    await renderApp();
    await logRun('10', '5:00');
    await fillField('Distance', '1');
    expect(screen.getByLabelText('Pace: 5:00 /km')).toBeOnTheScreen();
  });

  test('a start more than an hour ahead is refused', async () => {
    await renderApp();
    await enterRun('5', '27:30');
    await pickDate('Date and time', TODAY, '11:00');
    await pressButton('Save run');
    expect(screen.getByText('A run can’t start more than an hour from now.')).toBeOnTheScreen();
  });
});

describe('closing the form', () => {
  test('asks nothing when it is unchanged', async () => {
    const { services } = await renderApp();
    await pressButton('Add run');

    await pressButton('Close');

    expect(screen.queryByText('Save run')).toBeNull();
    expect(services.requestConfirmation).not.toHaveBeenCalled();
  });

  test('keeps a changed form when the runner declines to discard it', async () => {
    const { services } = await renderApp();
    services.requestConfirmation.mockResolvedValue(false);
    await enterRun('5', '27:30');

    await pressButton('Close');

    expect(screen.getByLabelText('Distance')).toHaveDisplayValue('5');
  });
});

describe('editing a run', () => {
  const run = buildRun(TODAY, { startedAt: '2027-01-03T23:50:12-08:00', distanceM: 10_000 });

  test('keeps the stored distance and start time when only the note changes', async () => {
    const { database } = await renderApp({ runs: [run], settings: { distanceUnit: 'mi' } });
    await openRunEditor(/^Sunday 3 January, 6.21 mi/);

    await fillField('Route notes', 'Venice Beach');
    await pressButton('Save run');

    expect(await listAllRuns(database)).toEqual([
      { ...run, notes: 'Venice Beach', updatedAt: expect.stringMatching(/^2027/) },
    ]);
  });

  test('returns to Log after a confirmed deletion', async () => {
    await renderApp({ runs: [run] });
    await openRunEditor(/10.00 km/);
    await pressButton('Delete run');
    expect(screen.getByText('Your log is empty')).toBeOnTheScreen();
  });

  test('keeps the run when the deletion is declined', async () => {
    const { database, services } = await renderApp({ runs: [run] });
    services.requestConfirmation.mockResolvedValue(false);
    await openRunEditor(/10.00 km/);
    await pressButton('Delete run');
    expect(await listAllRuns(database)).toEqual([run]);
  });
});

describe('the new record sheet', () => {
  const journal = { runs: [buildRun(YESTERDAY, { durationS: 1542 })] };

  test('names the record and its margin', async () => {
    await renderApp(journal);
    await logRun('5', '25:00');
    expect(screen.getByText('Best 5K')).toBeOnTheScreen();
    expect(screen.getByText('0:42 faster than on 8 January')).toBeOnTheScreen();
  });

  test('does not open for the first run', async () => {
    await renderApp();
    await logRun('5', '25:00');
    expect(screen.queryByText('New personal record')).toBeNull();
  });

  test('does not open for an edit', async () => {
    await renderApp(journal);
    await openRunEditor(/25:42/);
    await fillDuration('24:00');
    await pressButton('Save run');
    expect(screen.getByLabelText('Duration: 24:00')).toBeOnTheScreen();
    expect(screen.queryByText('New personal record')).toBeNull();
  });
});
