import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { AndroidDateTimeInput, IosDateTimeInput, nativeDateTimePicker } from './dateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const value = new Date('2027-01-08T06:00Z');
const maximumDate = new Date('2027-01-10T22:59Z');
const chosenDate = new Date('2027-01-05T06:00Z');
const chosenDateTime = new Date('2027-01-05T17:30Z');
const onChange = jest.fn();
const props = { accessibilityLabel: 'Start', value, maximumDate, onChange };

const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

it('uses the input of the current platform', () => {
  const expectedInput = { ios: IosDateTimeInput, android: AndroidDateTimeInput }[Platform.OS];
  expect(nativeDateTimePicker.DateTimeInput).toBe(expectedInput);
});

describe('iOS', () => {
  beforeEach(() => {
    render(<IosDateTimeInput {...props} />);
  });

  it('shows one picker for date and time', () => {
    expect(SystemPicker.mock.lastCall[0]).toMatchObject({ mode: 'datetime', value, maximumDate });
  });

  it('reports the chosen value', () => {
    SystemPicker.mock.lastCall[0].onValueChange({}, chosenDateTime);
    expect(onChange).toHaveBeenCalledWith(chosenDateTime);
  });
});

describe('Android', () => {
  beforeEach(() => {
    render(<AndroidDateTimeInput {...props} />);
    fireEvent.press(screen.getByRole('button', { name: 'Start: 8 Jan 2027, 07:00' }));
  });

  it('opens the date dialog first', () => {
    expect(getDialogOptions()).toMatchObject({ mode: 'date', value, maximumDate });
  });

  it('opens the time dialog on the chosen date', () => {
    getDialogOptions().onValueChange({}, chosenDate);
    expect(getDialogOptions()).toMatchObject({ mode: 'time', value: chosenDate });
  });

  it('reports only the value of the time dialog', () => {
    getDialogOptions().onValueChange({}, chosenDate);
    getDialogOptions().onValueChange({}, chosenDateTime);
    expect(onChange.mock.calls).toEqual([[chosenDateTime]]);
  });
});
