import { screen } from '@testing-library/react-native';

import { buildRun } from '../../dev/sample/builders';
import { setClock, TODAY } from '../clock';
import { renderApp, setAppState } from '../renderApp';
import { advanceTime, performAction } from '../runnerActions';

test('average pace is total duration over total distance', async () => {
  await renderApp({
    runs: [
      buildRun(TODAY, { distanceM: 2000, durationS: 600 }),
      buildRun(TODAY, { distanceM: 20_000, durationS: 7200 }),
    ],
  });
  expect(screen.getByLabelText('Avg pace: 5:55 /km')).toBeOnTheScreen();
});

test('the week card marks the days that have runs', async () => {
  await renderApp({ runs: [buildRun('2027-01-03'), buildRun('2027-01-05')] });
  expect(screen.getByLabelText('Tuesday: 5.00 km')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sunday: no run')).toBeOnTheScreen();
});

test('midnight resets today’s distance and keeps the streak', async () => {
  setClock(TODAY, '23:59');
  await renderApp({ runs: [buildRun(TODAY)] });

  await advanceTime(60_000);
  await performAction();

  expect(screen.getByText('0.00 km')).toBeOnTheScreen();
  expect(screen.getByLabelText('Streak: 1 day')).toBeOnTheScreen();
});

test('returning to the foreground applies the current date and time', async () => {
  await renderApp();
  await setAppState('background');

  setClock('2027-01-12', '19:00');
  await setAppState('active');

  expect(screen.getByText('Good evening · Tuesday 12 January')).toBeOnTheScreen();
});
