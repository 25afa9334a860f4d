import '@/i18n/i18n';

import { expect, jest, test } from '@jest/globals';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDateTimePicker } from '../NativeDateTimePicker';

jest.mock('@/components/ui/Sheet', () => ({ Sheet: 'Sheet' }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'SystemPicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const INITIAL_DATE = new Date('2000-01-01');
const CHOSEN_DATE = new Date('1995-06-15');
const MAXIMUM_DATE = new Date('2027-01-01');

function renderPicker() {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(
    <NativeDateTimePicker
      mode="date"
      title="Date"
      initialValue={INITIAL_DATE}
      maximumDate={MAXIMUM_DATE}
      {...handlers}
    />,
  );
  return handlers;
}

function getPickerOptions() {
  return Platform.OS === 'ios'
    ? screen.root.findByType('SystemPicker').props
    : DateTimePickerAndroid.open.mock.lastCall[0];
}

test('opens a spinner at the initial value, within the limits', () => {
  renderPicker();

  expect(getPickerOptions()).toMatchObject({
    mode: 'date',
    display: 'spinner',
    value: INITIAL_DATE,
    maximumDate: MAXIMUM_DATE,
  });
});

test('confirms the chosen value', () => {
  const { onConfirm } = renderPicker();

  act(() => getPickerOptions().onValueChange({}, CHOSEN_DATE));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm.mock.calls).toEqual([[CHOSEN_DATE]]);
});

test('maps a dismissal to onCancel', () => {
  const { onCancel } = renderPicker();

  if (Platform.OS === 'ios') fireEvent(screen.root, 'close');
  else getPickerOptions().onDismiss();

  expect(onCancel).toHaveBeenCalled();
});
