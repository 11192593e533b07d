import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { openRecord } from '../../support/flows';
import { enterText, pressButton } from '../../support/renderApp';

test('an open sheet hides the screen behind it', async () => {
  await openRecord();

  await pressButton('More actions');

  expect(await screen.findByRole('button', { name: 'Rename' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
});

test('closing a sheet exposes the screen again', async () => {
  await openRecord();
  await pressButton('More actions');

  await pressButton('Close sheet');

  expect(screen.getByRole('button', { name: 'Share' })).toBeOnTheScreen();
});

test('the error of a text field is announced', async () => {
  await openRecord();
  await pressButton('Quarry block. Edit title');

  await enterText('Title', '');
  await pressButton('Save');

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
    'This can’t be empty.',
    { priority: 'high' },
  );
});

test('a cited observation is announced when it opens', async () => {
  await openRecord();

  await pressButton('Show observation 1');

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
    'Observation 1 of 2. Coarse crystals interlock.',
    { priority: 'high' },
  );
});
