import { screen, within } from '@testing-library/react-native';
import { NOW } from '../../support/builders';
import { updateServerRecord } from '../../support/fakeInvestigations';
import { openRecord } from '../../support/flows';
import { enterText, pressButton, pressControl } from '../../support/renderApp';
import { buildTestedRecord } from '../../support/resultBuilders';

async function typeName(name: string) {
  await pressButton('What do you think it is?');
  await enterText('Name', name);
}

test('a candidate can be chosen without typing', async () => {
  await openRecord(buildTestedRecord({ choices: { 0: 2 } }));
  await pressButton('Record your determination');

  await pressControl('radio', 'Chert');
  await pressButton('Save');

  expect(screen.getByTestId('summary')).toHaveTextContent(/^Your determinationChert/);
});

test('any name can be typed, and the reading of the model stays beneath it', async () => {
  await openRecord();
  await typeName('Aplite');

  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Aplite' })).toBeOnTheScreen();
  expect(
    screen.getByText(
      'Interpretation: Granite (best fit, not tested, medium confidence). Could also be syenite.',
    ),
  ).toBeOnTheScreen();
});

test.each([
  ['no finding', {}, ['Check it: dilute acid']],
  ['a favoured candidate', { 0: 2 }, []],
  ['no fitting candidate', { 0: 0, 1: 1 }, ['Reassess · 1 follow-up', 'Repeat a test']],
])('with a determination and %s (%j), the summary offers %j', async (_name, choices, expected) => {
  await openRecord(buildTestedRecord({ mode: 'deep', determination: 'Aplite', choices }));

  const buttons = within(screen.getByTestId('summary')).queryAllByRole('button');
  expect(buttons.map(({ props }) => props.accessibilityLabel)).toEqual(expected);
});

test('a saved record without an analysis takes a determination', async () => {
  await openRecord({ status: 'draft', savedAt: NOW, result: null, images: [] });
  await typeName('Tufa');

  await pressButton('Save');

  expect(screen.getByTestId('summary')).toHaveTextContent('Your determinationTufa');
});

test('a name over 80 characters is rejected', async () => {
  await openRecord();
  await typeName('a'.repeat(81));

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Too long by 1 character.');
});

test('a determination made on another phone is shown, not overwritten', async () => {
  const context = await openRecord();
  await typeName('Aplite');
  updateServerRecord(context, { determination: 'Gneiss' });

  await pressButton('Save');

  expect(screen.getByText('It now says: “Gneiss”')).toBeOnTheScreen();
});

test('clearing it restores the best fit', async () => {
  await openRecord({ determination: 'Aplite' });

  await pressButton('Clear determination');

  expect(screen.getByRole('heading', { name: 'Granite' })).toBeOnTheScreen();
});
