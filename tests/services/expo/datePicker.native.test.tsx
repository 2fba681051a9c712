import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { datePicker } from '~/services/expo/datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const nativePicker = jest.mocked(
  Platform.OS === 'android' ? DateTimePickerAndroid.open : DateTimePicker,
);

function renderCalendar(onChange = jest.fn()) {
  render(
    <datePicker.Calendar
      label="Treatment date"
      value="2026-12-20"
      minimumDate="2026-10-03"
      maximumDate="2027-01-01"
      locale="en"
      onChange={onChange}
      onDismiss={jest.fn()}
    />,
  );
  return nativePicker.mock.lastCall[0];
}

test('a date picked at 00:30 keeps its calendar day', () => {
  const onChange = jest.fn();
  const nativeProps = renderCalendar(onChange);

  nativeProps.onValueChange({}, new Date(2027, 0, 1, 0, 30));

  expect(onChange).toHaveBeenCalledWith('2027-01-01');
});

test('the range includes the whole of its first and last days', () => {
  expect(renderCalendar()).toMatchObject({
    minimumDate: new Date(2026, 9, 3),
    maximumDate: new Date(2027, 0, 1, 23, 59, 59),
  });
});
