import { screen } from '@testing-library/react-native';
import type { Investigation, Profile } from '@/src/lib/api/generated/types.gen';
import { buildImage, buildRecord, NOW } from '../../support/builders';
import { createErrorResponse } from '../../support/fakeApi';
import { UPLOAD_ROUTES } from '../../support/fakeInvestigations';
import { setAppState } from '../../support/flows';
import {
  advanceTime,
  launchApp,
  pressButton,
  pressControl,
  renderApp,
} from '../../support/renderApp';
import { buildQueuedDraft, createUploadContext } from '../../support/uploadContext';

function openSavedRecord(fields: Partial<Investigation> = {}, profile: Partial<Profile> = {}) {
  const record = buildRecord({ status: 'draft', savedAt: NOW, result: null, ...fields });
  return renderApp(`/investigation/${record.id}`, { records: [record], profile });
}

test('the subtitle does not repeat a generated title', async () => {
  await openSavedRecord({ title: 'Rock, 9 Jan, 10:20' });

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('a Quick Scan analyses the chosen photo', async () => {
  const images = [buildImage(), buildImage()];
  const { serverData } = await openSavedRecord({ images });

  await pressButton('Analyse · free');
  await pressButton('Scan photo 2');

  expect(serverData.records).toMatchObject([{ mode: 'quick', analyzedImageIds: [images[1].id] }]);
});

test('a Deep Analysis analyses every photo', async () => {
  const images = [buildImage(), buildImage()];
  const { serverData } = await openSavedRecord({ images });

  await pressControl('radio', /^Deep Analysis/);
  await pressButton('Analyse · 1 credit');

  expect(serverData.records).toMatchObject([
    { mode: 'deep', analyzedImageIds: [images[0].id, images[1].id] },
  ]);
});

test.each([
  [{ images: [] }, {}, 'It has no photo, so there is nothing to analyse.'],
  [{}, { quickScansRemaining: 0 }, 'Free scans return Mon 00:00, your time.'],
  [{ mode: 'deep' as const }, { creditBalance: 0 }, 'A Deep Analysis needs 1 credit.'],
  [{}, { hasAiConsent: false }, 'An analysis needs your consent.'],
])('the record %j with the profile %j says "%s"', async (fields, profile, expectedText) => {
  await openSavedRecord(fields, profile);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the need for a credit is no longer shown once there is one', async () => {
  const { serverData } = await openSavedRecord({ mode: 'deep' }, { creditBalance: 0 });
  await setAppState('background');
  serverData.profile.creditBalance = 3;

  await setAppState('active');

  expect(await screen.findByText('You can have it analysed at any time.')).toBeOnTheScreen();
});

test('without consent it is analysed after the user agrees', async () => {
  const { serverData } = await openSavedRecord({}, { hasAiConsent: false });

  await pressButton('Analyse · free');
  await pressButton(/^Agree/);

  expect(serverData.records).toMatchObject([{ status: 'processing' }]);
});

test('a busy model is explained', async () => {
  const { api } = await openSavedRecord();
  api.setHandler(UPLOAD_ROUTES.submit, () => createErrorResponse(503, 'model_busy', 5));

  await pressButton('Analyse · free');

  expect(await screen.findByText(/^The AI model is busy/)).toBeOnTheScreen();
});

describe('a Quick Scan that is saved and waits for a busy model', () => {
  async function openWaitingScan() {
    const draft = buildQueuedDraft({ photoCount: 2 });
    const context = await createUploadContext({ drafts: [draft] });
    context.api.interceptRouteOnce(UPLOAD_ROUTES.submit, () =>
      createErrorResponse(503, 'model_busy', 60),
    );
    await launchApp(context, `/investigation/${draft.id}`);
    return context;
  }

  test('it is shown as queued', async () => {
    await openWaitingScan();

    expect(screen.getByText('Queued')).toBeOnTheScreen();
  });

  test('it is listed as queued', async () => {
    await openWaitingScan();

    await pressButton('Back');

    expect(screen.getByRole('button', { name: /Creek bed boulder/ })).toHaveTextContent(/Queued/);
  });

  test('removing it from the queue leaves the saved record', async () => {
    const { serverData } = await openWaitingScan();

    await pressButton('Remove from queue');
    await advanceTime(60_000);

    expect(serverData.records).toMatchObject([{ status: 'draft' }]);
  });
});
