import { act, fireEvent, screen } from '@testing-library/react-native';

/** A render starts a query, whose result causes a render that can start another. */
const RENDER_PASS_COUNT = 5;

export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs `action`, then waits for the queries and renders that it causes. */
export async function performAction(action?: () => unknown) {
  await act(async () => void action?.());
  for (let pass = 0; pass < RENDER_PASS_COUNT; pass += 1) await advanceTime(20);
}

/** Returns the topmost match, because the screen under a sheet stays in the tree. */
export function getButton(name: string | RegExp) {
  return screen.getAllByRole('button', { name }).at(-1)!;
}

export function pressButton(name: string | RegExp) {
  return performAction(() => fireEvent.press(getButton(name)));
}

export function pressRadio(name: string) {
  return performAction(() => fireEvent.press(screen.getByRole('radio', { name })));
}

export function setSwitch(name: string, value: boolean) {
  return performAction(() => fireEvent(screen.getByLabelText(name), 'valueChange', value));
}

export function runAccessibilityAction(buttonName: string | RegExp, actionName: string) {
  return performAction(() =>
    fireEvent(getButton(buttonName), 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}

export function openTab(name: string) {
  return performAction(() => fireEvent.press(screen.getByLabelText(name)));
}

export async function openSection(name: string) {
  await openTab('More');
  await pressButton(name);
}

export function fillField(label: string, text: string) {
  return performAction(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export function blurField(label: string) {
  return performAction(() => fireEvent(screen.getByLabelText(label), 'blur'));
}

export async function selectOption(label: string, option: string) {
  await pressButton(new RegExp(`^${label}:`));
  await performAction(() => fireEvent.press(screen.getByLabelText(option)));
}

export async function pickDate(label: string, date: string, time = '12:00') {
  await pressButton(new RegExp(`^${label}:`));
  await performAction(() =>
    fireEvent(screen.getByTestId('date-picker'), 'confirm', new Date(`${date}T${time}`)),
  );
}

/** `duration` is m:ss or h:mm:ss. */
export async function fillDuration(duration: string) {
  const [seconds, minutes, hours] = duration.split(':').reverse();
  if (hours) await fillField('Hours', hours);
  await fillField('Minutes', minutes);
  await fillField('Seconds', seconds);
}

export async function enterRun(distance: string, duration: string) {
  await pressButton('Add run');
  await fillField('Distance', distance);
  await fillDuration(duration);
}

export async function logRun(distance: string, duration: string) {
  await enterRun(distance, duration);
  await pressButton('Save run');
}

export async function openRunEditor(rowName: RegExp) {
  await openTab('Log');
  await pressButton(rowName);
  await pressButton('Edit');
}
