// storageV1.json is what installed apps have on disk. Never edit it to make these tests pass: a
// change of format needs a migration, and a new fixture beside this one.

import AsyncStorage from '@react-native-async-storage/async-storage';
import storageV1 from '../../fixtures/storageV1.json';
import { createUploadContext, launchSession } from '../../support/uploadContext';

async function launchFromFixture(replacedValues = {}) {
  const context = await createUploadContext({ isOnline: false });
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(
    Object.entries({ ...storageV1.values, ...replacedValues }).map(([key, value]) => [
      key,
      JSON.stringify(value),
    ]),
  );
  storageV1.photoPaths.forEach((path) => context.services.photoStorage.paths.add(path));
  return { ...(await launchSession(context)), context };
}

test('version 1 drafts open', async () => {
  const { listDrafts } = await launchFromFixture();

  expect(listDrafts()).toMatchObject([
    { title: 'Grès d’Annot, stop 7', geoUnits: [{ name: 'Morrison Formation' }] },
    {
      title: '',
      note: 'Veins by the bridge.',
      status: { kind: 'rejected', errorCode: 'photo_missing' },
    },
  ]);
});

test('a version 1 queued draft is sent with its photo, location and time', async () => {
  const { context } = await launchFromFixture();

  context.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(context.serverData.records).toMatchObject([
    {
      note: 'Beds dip 20° east.',
      lat: 43.96,
      lon: 6.67,
      capturedAt: '2027-01-08T12:01:30+01:00',
      images: [{ id: '00000000-0000-4000-8000-000000000002' }],
    },
  ]);
});

test('a version 1 record opens offline, with its thumbnail', async () => {
  const { listRecords, imageCache } = await launchFromFixture();

  expect(listRecords()).toMatchObject([
    { title: 'Canyon wall, stop 4', result: { primary: { label: 'Cross-bedded sandstone' } } },
  ]);
  expect(await imageCache.getPhotoUri(listRecords()[0].images[0], 'thumbnail')).toContain(
    'canyon.jpg',
  );
});

test('a version 1 profile opens without its consent, which named no provider', async () => {
  const { initialProfile } = await launchFromFixture();

  expect(initialProfile).toMatchObject({ displayName: 'Mary Anning', hasAiConsent: false });
});

test('an unsent version 1 agreement stays queued, naming the stored provider', async () => {
  const key = 'handlens/v1/session/profile';

  const { consentQueue } = await launchFromFixture({
    [key]: { ...storageV1.values[key], isConsentPending: true },
  });

  expect(consentQueue.state.getState().pendingDecision).toEqual({
    hasAiConsent: true,
    modelProviderName: 'Example Provider',
    consentVersion: 0,
  });
});
