import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { TextEntryDialog } from '@/src/components/ui/TextEntryDialog';
import { zTitle } from '@/src/lib/api/generated/zod.gen';
import { AppError } from '@/src/lib/appError';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

/** Opens on "Old" and types "Mine". The saved text becomes `savedText` before Save is pressed. */
async function saveWithConflict(savedText = 'Theirs') {
  const onSave = jest.fn(async () => {}).mockRejectedValueOnce(new AppError('edit_conflict', ''));
  const props = { title: 'Rename', label: 'Title', schema: zTitle, onSave, onClose: jest.fn() };
  render(<TextEntryDialog {...props} initialText="Old" />);
  fireEvent.changeText(screen.getByLabelText('Title'), 'Mine');
  screen.rerender(<TextEntryDialog {...props} initialText={savedText} />);
  await act(async () => fireEvent.press(screen.getByText('Save')));
  return onSave;
}

test('a save expects the text at opening, although a sync has changed it', async () => {
  const onSave = await saveWithConflict();

  expect(onSave).toHaveBeenCalledWith('Mine', 'Old');
});

test.each([
  ['Theirs', 'It now says: “Theirs”'],
  ['', 'It is now empty.'],
])('a conflict with "%s" shows both texts', async (savedText, expectedMessage) => {
  await saveWithConflict(savedText);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Mine');
});

test('a save after a conflict expects the text that was shown', async () => {
  const onSave = await saveWithConflict();

  await act(async () => fireEvent.press(screen.getByText('Replace with mine')));

  expect(onSave).toHaveBeenLastCalledWith('Mine', 'Theirs');
});
