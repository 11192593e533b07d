import { act, screen } from '@testing-library/react-native';
import type { Draft } from '@/src/lib/drafts/draft';
import { buildDraft, buildPickedPhoto } from '../../support/builders';
import { killAndRelaunchApp, removeFormPhoto } from '../../support/flows';
import {
  advanceTime,
  enterText,
  launchApp,
  pressButton,
  pressControl,
} from '../../support/renderApp';
import type { TestContext } from '../../support/testContext';
import { buildQueuedDraft, createUploadContext } from '../../support/uploadContext';

async function editDraftOffline(draft: Draft) {
  const context = await createUploadContext({ drafts: [draft], isOnline: false });
  await launchApp(context, `/investigation/${draft.id}`);
  await pressButton('Edit draft');
  return context;
}

async function closeForm(buttonName: string) {
  await pressButton('Close');
  await pressButton(buttonName);
}

async function reconnect({ setOnline, serverData }: TestContext) {
  act(() => setOnline(true));
  await advanceTime(0);
  return serverData.records;
}

describe('a restart during the edit of a queued Deep draft', () => {
  async function restartDuringEdit() {
    const context = await editDraftOffline(buildQueuedDraft({ mode: 'deep', note: 'Dips 20°' }));
    await enterText('Note', 'Dips 40°');
    await killAndRelaunchApp(context);
    return context;
  }

  test('the form reopens as that edit', async () => {
    await restartDuringEdit();

    expect(screen.getByRole('heading', { name: 'Edit draft' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Dips 40°');
  });

  test('the draft is not sent while the form is open', async () => {
    expect(await reconnect(await restartDuringEdit())).toEqual([]);
  });

  test('the dialog says that it stays queued, and its cost', async () => {
    await restartDuringEdit();

    await pressButton('Close');

    expect(
      screen.getByText(
        'Either way it stays queued. It will be sent for a Deep Analysis, which costs 1 credit.',
      ),
    ).toBeOnTheScreen();
  });

  test.each([
    ['Keep changes', 'Dips 40°'],
    ['Discard changes', 'Dips 20°'],
  ])('"%s" sends the note "%s"', async (buttonName, expectedNote) => {
    const context = await restartDuringEdit();

    await closeForm(buttonName);

    expect(await reconnect(context)).toMatchObject([{ note: expectedNote }]);
  });
});

test('an unchanged edit closes without a dialog', async () => {
  await editDraftOffline(buildQueuedDraft());

  await pressButton('Close');

  expect(screen.getByText('Queued')).toBeOnTheScreen();
});

test('a queued draft that is renamed offline is sent with the new title', async () => {
  const context = await editDraftOffline(buildQueuedDraft());
  await enterText('Title', 'Stop 7');

  await closeForm('Keep changes');

  expect(await reconnect(context)).toMatchObject([{ title: 'Stop 7' }]);
});

test('a queued draft stays queued when its photo is replaced', async () => {
  const context = await editDraftOffline(buildQueuedDraft());
  await removeFormPhoto(1);
  await pressButton('Camera');

  await closeForm('Keep changes');

  expect(await reconnect(context)).toMatchObject([{ status: 'complete' }]);
});

test('a removed photo is sent when the changes are discarded', async () => {
  const draft = buildQueuedDraft();
  const context = await editDraftOffline(draft);
  await removeFormPhoto(1);

  await closeForm('Discard changes');

  expect(await reconnect(context)).toMatchObject([{ images: [{ id: draft.photos[0].id }] }]);
});

test('a change to Deep leaves the queue, as the dialog says', async () => {
  const context = await editDraftOffline(buildQueuedDraft());
  await pressControl('radio', /^Deep Analysis/);

  await pressButton('Close');
  expect(screen.getByText(/^With these changes it leaves the queue/)).toBeOnTheScreen();
  await pressButton('Keep changes');

  expect(await reconnect(context)).toEqual([]);
});

test('a named draft is kept when its only photo is removed', async () => {
  await editDraftOffline(buildDraft({ title: 'Stop 7' }));
  await removeFormPhoto(1);

  await closeForm('Keep changes');

  expect(screen.getByText('Stop 7')).toBeOnTheScreen();
});

test('replacing the photo a day later keeps the time and the position', async () => {
  const draft = buildDraft();
  const [{ id: photoId, time }] = draft.photos;
  const context = await editDraftOffline({
    ...draft,
    time: { ...time!, photoId },
    location: { lat: 43.96, lon: 6.67, accuracyMeters: null, photoId },
  });
  jest.setSystemTime(new Date('2027-01-10T15:00:00Z'));
  context.services.photoPicker.takePhoto.mockResolvedValue([
    buildPickedPhoto({ exif: { GPSLatitude: 1, GPSLongitude: 2 } }),
  ]);

  await removeFormPhoto(1);
  await pressButton('Camera');
  await pressButton('Save only');

  expect(await reconnect(context)).toMatchObject([
    { capturedAt: '2027-01-09T09:38:00.000Z', lat: 43.96, lon: 6.67 },
  ]);
});
