import { screen, within } from '@testing-library/react-native';
import { throwNetworkError } from '../../support/fakeApi';
import { DISCLAIMER_PATTERN, openRecord } from '../../support/flows';
import { buildMapContext, DAKOTA_GROUP } from '../../support/geoUnits';
import { pressButton } from '../../support/renderApp';

function openRecordWithUnit() {
  return openRecord({ mapContexts: [buildMapContext(DAKOTA_GROUP)] });
}

test('an attached unit opens its full text, with the banner and the disclaimer', async () => {
  await openRecordWithUnit();

  await pressButton(/^Dakota Group, Early Cretaceous/);

  const sheet = within(await screen.findByTestId('sheet'));
  for (const text of [
    'Floodplain mudstone with channel sandstone.',
    'Source: Example Survey 2020',
    'Regional context — not proof of specimen identity',
    DISCLAIMER_PATTERN,
  ]) {
    expect(sheet.getByText(text)).toBeOnTheScreen();
  }
});

test.each([
  ['Cancel', 1],
  ['Remove unit', 0],
])('after "%s" in the removal dialog, the record has %d units', async (label, expectedCount) => {
  const { serverData } = await openRecordWithUnit();
  await pressButton('Remove Dakota Group');

  await pressButton(label);

  expect(serverData.records[0].mapContexts).toHaveLength(expectedCount);
  expect(screen.queryAllByText('Dakota Group')).toHaveLength(expectedCount);
});

test('a failed removal is reported in the dialog', async () => {
  const { api } = await openRecordWithUnit();
  api.setHandler('DELETE /investigations/:id/map-contexts/:contextId', throwNetworkError);
  await pressButton('Remove Dakota Group');

  await pressButton('Remove unit');

  expect(
    await within(screen.getByTestId('dialog')).findByText(/can’t be reached/),
  ).toBeOnTheScreen();
});
