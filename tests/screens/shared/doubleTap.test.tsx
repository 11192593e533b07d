import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from '@/src/components/ui/Button';

let startTime = 0;

/** Presses one button, and then another after `delayMs`, `distance` points away. */
function countPresses(delayMs: number, distance: number) {
  const onPress = jest.fn();
  render(
    <>
      <Button label="First" onPress={onPress} />
      <Button label="Second" onPress={onPress} />
    </>,
  );
  startTime += 60_000;
  fireEvent.press(screen.getByText('First'), {
    nativeEvent: { pageX: 200, pageY: 600, timestamp: startTime },
  });
  fireEvent.press(screen.getByText('Second'), {
    nativeEvent: { pageX: 200, pageY: 600 + distance, timestamp: startTime + delayMs },
  });
  return onPress.mock.calls.length;
}

test('the second tap of a double tap is ignored on another control', () => {
  expect(countPresses(300, 10)).toBe(1);
});

test('a quick tap on the neighbouring control counts', () => {
  expect(countPresses(100, 44)).toBe(2);
});

test('a later tap at the same position counts', () => {
  expect(countPresses(400, 0)).toBe(2);
});

test('presses without a position, as from a screen reader, all count', () => {
  const onPress = jest.fn();
  render(<Button label="Next" onPress={onPress} />);

  fireEvent.press(screen.getByText('Next'), { nativeEvent: {} });
  fireEvent.press(screen.getByText('Next'), { nativeEvent: {} });

  expect(onPress).toHaveBeenCalledTimes(2);
});
