import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SystemDateTimeField } from '@/src/services/DateTimeField';

function selectDate(date: Date) {
  const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } };
  if (Platform.OS === 'ios') {
    fireEvent(screen.getByLabelText('When'), 'change', event);
    return;
  }
  jest
    .spyOn(DateTimePickerAndroid, 'open')
    .mockImplementation(({ onValueChange }) => onValueChange?.(event, date));
  fireEvent.press(screen.getByRole('button', { name: /^When/ }));
}

test.each([
  ['date', '2027-01-05', '2026-12-24'],
  ['time', '09:00', '23:30'],
] as const)('the %s picker reports its selection as text', (mode, value, expectedValue) => {
  const onChange = jest.fn();
  render(<SystemDateTimeField mode={mode} label="When" value={value} onChange={onChange} />);

  selectDate(new Date(2026, 11, 24, 23, 30));

  expect(onChange).toHaveBeenCalledWith(expectedValue);
});
