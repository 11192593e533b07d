import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';
import { openRecord } from '../../support/flows';
import { pressButton, pressControl } from '../../support/renderApp';
import { buildTestedRecord } from '../../support/resultBuilders';

function buildTouchEvent(pageY: number) {
  return { persist() {}, currentTarget: View.prototype, nativeEvent: { pageX: 300, pageY } };
}

test('a pinned stage tab accepts a moving touch while it is measured off screen', async () => {
  await openRecord();
  jest
    .mocked(View.prototype.measure)
    .mockImplementationOnce((onSuccess) => onSuccess(0, 0, 115, 44, 260, -900));
  jest.mocked(ScrollView.prototype.scrollTo).mockClear();
  const tab = screen.getByRole('tab', { name: 'Verification' });

  fireEvent(tab, 'responderGrant', buildTouchEvent(120));
  fireEvent(tab, 'responderMove', buildTouchEvent(121));
  fireEvent(tab, 'responderRelease', buildTouchEvent(121));

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledTimes(1);
});

test('no scroll view takes the first tap from a dialog in a sheet while the keyboard is open', async () => {
  await openRecord(buildTestedRecord());
  await pressButton('Check it: dilute acid');

  await pressControl('radio', 'Something else');

  const ancestors = screen
    .UNSAFE_getAllByType(ScrollView)
    .filter((scrollView) => scrollView.findAllByProps({ testID: 'dialog' }).length > 0);
  expect(ancestors.map(({ props }) => props.keyboardShouldPersistTaps)).toEqual([
    'handled',
    'handled',
  ]);
});

test.each([
  ['dialog', 'Quarry block. Edit title'],
  ['photo-viewer', 'Show observation 1'],
])('the escape gesture of VoiceOver closes the %s', async (testId, buttonName) => {
  await openRecord();
  await pressButton(buttonName);

  fireEvent(screen.getByTestId(testId), 'accessibilityEscape');

  expect(screen.queryByTestId(testId)).not.toBeOnTheScreen();
});
