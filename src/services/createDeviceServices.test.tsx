import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { I18nextProvider } from 'react-i18next';
import { Alert, Platform } from 'react-native';

import { createI18n } from '../i18n/createI18n';
import { AndroidDatePicker } from './AndroidDatePicker';
import { createDeviceServices } from './createDeviceServices';
import { IosDatePicker } from './IosDatePicker';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  allowScreenCaptureAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const services = createDeviceServices();
const pickedDate = new Date(2027, 0, 5, 9, 41);
const pickedTime = new Date(2027, 0, 5, 18, 30);

function renderPicker(Picker, mode) {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <Picker mode={mode} value={new Date()} weekStart={7} {...callbacks} />
    </I18nextProvider>,
  );
  return callbacks;
}

function getAndroidDialog() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

test('each platform gets its own date picker', () => {
  expect(services.DatePicker).toBe({ ios: IosDatePicker, android: AndroidDatePicker }[Platform.OS]);
});

test('screen privacy uses the platform’s mechanism', async () => {
  await services.setScreenPrivacy(true);
  expect(
    { ios: enableAppSwitcherProtectionAsync, android: preventScreenCaptureAsync }[Platform.OS],
  ).toHaveBeenCalled();
});

test.each([
  ['the confirm button', true, (buttons) => buttons[1].onPress()],
  ['the cancel button', false, (buttons) => buttons[0].onPress()],
  ['a dismissal', false, (_buttons, options) => options.onDismiss()],
])('%s resolves a confirmation to %s', async (_description, expectedResult, answerDialog) => {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, buttons, options) => answerDialog(buttons, options));
  expect(await services.requestConfirmation({ title: 'Delete?' })).toBe(expectedResult);
});

test('the iOS picker confirms its latest value on Done', () => {
  const { onConfirm } = renderPicker(IosDatePicker, 'datetime');
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, pickedTime);
  fireEvent.press(screen.getByText('Done'));
  expect(onConfirm.mock.calls).toEqual([[pickedTime]]);
});

describe('the Android picker', () => {
  test('asks for the date and then the time', () => {
    const { onConfirm } = renderPicker(AndroidDatePicker, 'datetime');
    getAndroidDialog().onValueChange({}, pickedDate);
    expect(getAndroidDialog()).toMatchObject({ mode: 'time', value: pickedDate });
    getAndroidDialog().onValueChange({}, pickedTime);
    expect(onConfirm.mock.calls).toEqual([[pickedTime]]);
  });

  test('cancels when the time dialog is dismissed', () => {
    const { onCancel } = renderPicker(AndroidDatePicker, 'datetime');
    getAndroidDialog().onValueChange({}, pickedDate);
    getAndroidDialog().onDismiss();
    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  test('passes Sunday as day 0', () => {
    renderPicker(AndroidDatePicker, 'date');
    expect(getAndroidDialog().firstDayOfWeek).toBe(0);
  });
});
