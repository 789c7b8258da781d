import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { AndroidDatePicker } from './AndroidDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const openDialog = jest.mocked(DateTimePickerAndroid.open);
const createPicker = (onConfirm) => (
  <AndroidDatePicker title="Date" value="2026-03-29" onConfirm={onConfirm} onCancel={() => {}} />
);

beforeEach(() => jest.clearAllMocks());

it('opens the dialog once, although its callbacks change', () => {
  render(createPicker(jest.fn()));
  screen.rerender(createPicker(jest.fn()));
  expect(openDialog).toHaveBeenCalledTimes(1);
});

it('passes the chosen local day to the latest callback', () => {
  const onConfirm = jest.fn();
  render(createPicker(jest.fn()));
  screen.rerender(createPicker(onConfirm));
  openDialog.mock.calls[0][0].onValueChange(undefined, new Date(2026, 3, 2, 23, 30));
  expect(onConfirm).toHaveBeenCalledWith('2026-04-02');
});
