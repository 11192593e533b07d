import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SystemDateTimeField } from '@/src/services/DateTimeField';

const SELECTION = { timestamp: Date.parse('2026-12-24T23:30Z'), utcOffset: 0 };

const mockOpenDialog = jest.fn(async (action: string, _options: object) => ({
  action,
  ...SELECTION,
}));

// Android's dialogs are native modules, whose `open` resolves with the selection.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  return {
    ...registry,
    getEnforcing(name: string) {
      if (!/^RNC.*Picker$/.test(name)) return registry.getEnforcing(name);
      const action = name.includes('Date') ? 'dateSetAction' : 'timeSetAction';
      return { open: (options: object) => mockOpenDialog(action, options) };
    },
  };
});

/** Makes the native picker report SELECTION. Returns its options and the field's new value. */
async function selectValue(mode: 'date' | 'time', value: string) {
  const onChange = jest.fn();
  render(<SystemDateTimeField mode={mode} label="When" value={value} onChange={onChange} />);
  const control = screen.getByLabelText(/^When/);
  if (Platform.OS === 'ios') fireEvent(control, 'change', { nativeEvent: SELECTION });
  else fireEvent.press(control);
  await waitFor(() => expect(onChange).toHaveBeenCalled());
  const nativeOptions = Platform.OS === 'ios' ? control.props : mockOpenDialog.mock.lastCall?.[1];
  return { nativeOptions, newValue: onChange.mock.lastCall[0] };
}

test.each([
  ['date', '2027-01-05', '2026-12-24'],
  ['time', '09:00', '23:30'],
] as const)('the %s picker reports its selection as text', async (mode, value, expectedValue) => {
  const { newValue } = await selectValue(mode, value);

  expect(newValue).toBe(expectedValue);
});

test.each([
  ['date', '2027-01-05'],
  ['time', '09:00'],
] as const)('the %s picker does not use the time zone of the phone', async (mode, value) => {
  const { nativeOptions } = await selectValue(mode, value);

  expect(nativeOptions).toMatchObject({ timeZoneName: 'UTC' });
});
