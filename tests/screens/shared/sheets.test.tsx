import { fireEvent, screen } from '@testing-library/react-native';
import { buildRecord } from '../../support/builders';
import { openRecord } from '../../support/flows';
import { pressButton } from '../../support/renderApp';
import { flushQueries, renderExplore, tapMap } from '../../support/renderExplore';

async function openAttachmentPicker() {
  await renderExplore({ records: [buildRecord()] });
  await tapMap(39.65, -105.15);
  await pressButton('Attach to investigation');
  await flushQueries();
}

test('a sheet that is closed before its opening animation starts is removed', async () => {
  await openRecord();
  await pressButton('More actions');

  await pressButton('Close sheet');

  expect(screen.queryByTestId('sheet', { includeHiddenElements: true })).toBeNull();
});

test('a tap beside a sheet closes it before its opening animation starts', async () => {
  await openRecord();
  await pressButton('More actions');

  fireEvent.press(screen.getAllByTestId('sheet-close-area', { includeHiddenElements: true })[0]);

  expect(screen.getByRole('button', { name: 'More actions' })).toBeOnTheScreen();
});

test('the dimmed backdrop of a sheet is not a button', async () => {
  await openRecord();

  await pressButton('More actions');

  expect(screen.getByLabelText('Bottom sheet backdrop')).toHaveProp('accessibilityRole', 'none');
});

test('the unit sheet is rendered once after the attachment picker closes', async () => {
  await openAttachmentPicker();

  await pressButton(/^Quarry block/);
  await flushQueries();

  expect(screen.getAllByTestId('unit-sheet', { includeHiddenElements: true })).toHaveLength(1);
});

test('the attachment picker hides the unit sheet from screen readers', async () => {
  await openAttachmentPicker();

  expect(screen.queryByTestId('unit-sheet')).toBeNull();
});
