import { refreshProfile, updateDisplayName } from '@/src/lib/queries/profile';
import { readStoredProfile } from '@/src/lib/session/storedProfile';
import { delayResponse } from '../../support/fakeApi';
import { createDeferred, createUploadContext, launchSession } from '../../support/uploadContext';

test('a fetched profile is stored for an offline launch', async () => {
  const context = await createUploadContext();
  context.serverData.profile.creditBalance = 7;

  await launchSession(context);

  expect(await readStoredProfile()).toMatchObject({ creditBalance: 7 });
});

test('a slow profile response does not overwrite a later update', async () => {
  const context = await createUploadContext();
  const session = await launchSession(context);
  const delivery = createDeferred();
  context.api.interceptRouteOnce('GET /account', delayResponse(delivery.promise));

  const refresh = refreshProfile(session);
  await jest.advanceTimersByTimeAsync(0);
  await updateDisplayName(session, 'Inge Lehmann', 'Mary Anning');
  delivery.resolve();
  await refresh;
  await jest.advanceTimersByTimeAsync(0);

  expect(await readStoredProfile()).toMatchObject({ displayName: 'Inge Lehmann' });
});
