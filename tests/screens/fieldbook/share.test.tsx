import { screen } from '@testing-library/react-native';
import { buildFullRecord } from '../../support/exportBuilders';
import { doublePressButton, openRecord, pressDialogButton } from '../../support/flows';
import { pressButton, pressControl, renderApp } from '../../support/renderApp';

async function openShareSheet() {
  const { services } = await openRecord(buildFullRecord({ title: 'Quarry block' }));
  await pressButton('Share');
  return services.sharing;
}

test('a record is shared as a PDF named by its title', async () => {
  const { sharePdf } = await openShareSheet();

  await pressButton('Share a copy');

  expect(sharePdf).toHaveBeenCalledWith('Quarry block.pdf', expect.stringContaining('No fizz'), {
    width: 595,
    height: 842,
    margin: 36,
  });
});

test('the location is left out by default', async () => {
  const { sharePdf } = await openShareSheet();

  await pressButton('Share a copy');

  expect(sharePdf.mock.lastCall[1]).not.toMatch(/50\.6250|Dakota/);
});

test('the switch adds the location', async () => {
  const { shareText } = await openShareSheet();
  await pressControl('radio', /^Short text/);
  await pressControl('switch', 'Include location');

  await pressButton('Share a copy');

  expect(shareText).toHaveBeenCalledWith(expect.stringContaining('50.6250° N, 115.2500° W'));
});

test('a double tap shares once, with the result and disclaimer', async () => {
  const { shareText } = await openShareSheet();
  await pressControl('radio', /^Short text/);

  await doublePressButton('Share a copy');

  expect(shareText.mock.calls).toEqual([[expect.stringMatching(/Chert.*qualified judgement\.$/s)]]);
});

test('a failed share is reported in the sheet', async () => {
  const { sharePdf } = await openShareSheet();
  sharePdf.mockRejectedValueOnce(new Error('The PDF was not rendered.'));

  await pressButton('Share a copy');

  expect(screen.getByText('Nothing was shared')).toBeOnTheScreen();
});

test('signing out deletes the shared files', async () => {
  const { services } = await renderApp('/profile');

  await pressButton('Sign out');
  await pressDialogButton('Sign out');

  expect(services.sharing.deleteFiles).toHaveBeenCalledTimes(1);
});
