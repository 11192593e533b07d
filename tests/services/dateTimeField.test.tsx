import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SystemDateTimeField } from '@/src/services/DateTimeField';

const mockSelection = { timestamp: new Date(2026, 11, 24, 23, 30).getTime(), utcOffset: 0 };

// Android's dialogs are native modules, whose `open` resolves with the selection.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  return {
    ...registry,
    getEnforcing(name: string) {
      if (!/^RNC.*Picker$/.test(name)) return registry.getEnforcing(name);
      const action = name.includes('Date') ? 'dateSetAction' : 'timeSetAction';
      return { open: async () => ({ action, ...mockSelection }) };
    },
  };
});

test.each([
  ['date', '2027-01-05', '2026-12-24'],
  ['time', '09:00', '23:30'],
] as const)('the %s picker reports its selection as text', async (mode, value, expectedValue) => {
  const onChange = jest.fn();
  render(<SystemDateTimeField mode={mode} label="When" value={value} onChange={onChange} />);

  const control = screen.getByLabelText(/^When/);
  if (Platform.OS === 'ios') fireEvent(control, 'change', { nativeEvent: mockSelection });
  else fireEvent.press(control);

  await waitFor(() => expect(onChange).toHaveBeenCalledWith(expectedValue));
});
