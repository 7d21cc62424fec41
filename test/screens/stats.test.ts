import { fireEvent, screen, within } from '@testing-library/react-native';

import { buildRun } from '../../dev/sample/builders';
import { TODAY } from '../clock';
import { relaunchApp, renderApp } from '../renderApp';
import {
  getButton,
  openTab,
  performAction,
  pressButton,
  pressRadio,
  runAccessibilityAction,
} from '../runnerActions';

const runs = [
  buildRun('2026-12-11'),
  buildRun('2027-01-03', { distanceM: 8000, durationS: 2400 }),
  buildRun(TODAY),
];

async function renderStats(journalRuns = runs) {
  const app = await renderApp({ runs: journalRuns });
  await openTab('Stats');
  for (const plot of screen.queryAllByTestId('chart-plot')) {
    await performAction(() =>
      fireEvent(plot, 'layout', { nativeEvent: { layout: { width: 280 } } }),
    );
  }
  return app;
}

function getChart(title) {
  return screen.getByLabelText(new RegExp(`^${title}\\. `));
}

test('a journal without runs shows the empty state', async () => {
  await renderStats([]);
  expect(screen.getByText('Log runs to see trends.')).toBeOnTheScreen();
});

test('each chart has its own empty state', async () => {
  await renderStats([buildRun('2025-01-01')]);
  expect(screen.getByText('No runs in the last 7 days.')).toBeOnTheScreen();
  expect(screen.getByText('Your pace will show here after your next run.')).toBeOnTheScreen();
  expect(screen.getByText('No runs in the last 8 weeks.')).toBeOnTheScreen();
});

test('the 30-day period is remembered between launches', async () => {
  const { services } = await renderStats();
  expect(screen.getByLabelText('Distance: 13 km')).toBeOnTheScreen();

  await pressRadio('30 days');
  await relaunchApp(services);
  await openTab('Stats');

  expect(screen.getByLabelText('Distance: 18 km')).toBeOnTheScreen();
});

test('pace markers are at their true dates, the faster one higher', async () => {
  await renderStats();

  const markers = within(getChart('Pace')).getAllByTestId('chart-marker');

  expect(markers).toHaveLength(2);
  expect(markers[0]).toHaveStyle({ left: 15, bottom: 103 });
  expect(markers[1]).toHaveStyle({ left: 255, bottom: -5 });
});

test('touching a chart shows the date and value of the nearest bar', async () => {
  await renderStats();
  await performAction(() =>
    fireEvent.press(within(getChart('Daily distance')).getAllByTestId('chart-slot')[1]),
  );
  expect(screen.getByText('Sun 3 Jan · 8.00 km')).toBeOnTheScreen();
});

test('weekly mileage is summed by week', async () => {
  await renderStats();
  expect(getChart('Weekly mileage')).toHaveAccessibleName(
    'Weekly mileage. 7 Dec – 13 Dec · 5.00 km; 28 Dec – 3 Jan · 8.00 km; 4 Jan – 10 Jan · 5.00 km',
  );
});

test('a chart follows a deletion and its undo', async () => {
  await renderStats();
  await openTab('Log');
  await runAccessibilityAction(/8.00 km/, 'delete');
  await openTab('Stats');
  expect(getChart('Daily distance')).not.toHaveAccessibleName(/8.00 km/);

  await pressButton('Undo');

  expect(getChart('Daily distance')).toHaveAccessibleName(/8.00 km/);
});

test.each([
  [5000, 1199, 'Best 5K: 19:59'],
  [42_195, 10_790, 'Best marathon: 2:59:50'],
])('%i m in %i s is rounded once, to "%s"', async (distanceM, durationS, expectedText) => {
  await renderStats([buildRun(TODAY, { distanceM, durationS })]);
  expect(getButton(`${expectedText}, 9 Jan 2027`)).toBeOnTheScreen();
});

test('a record opens its run', async () => {
  await renderStats();
  await pressButton(/^Longest run/);
  expect(screen.getByText('Sunday 3 January · 07:00')).toBeOnTheScreen();
});
