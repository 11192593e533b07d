import type { Investigation, Profile } from '@/src/lib/api/generated/types.gen';
import type { Draft } from '@/src/lib/drafts/draft';
import { loadDraftStore } from '@/src/lib/drafts/draftStore';
import { writeStoredProfile } from '@/src/lib/session/profileStore';
import { buildProfile } from './builders';
import { FakeResponse, installFakeApi } from './fakeApi';
import { createFakeServices } from './fakeServices';

export interface TestOptions {
  isSignedIn?: boolean;
  profile?: Partial<Profile>;
  records?: Investigation[];
  drafts?: Draft[];
}

export type TestContext = Awaited<ReturnType<typeof createTestContext>>;

/** Prepares the phone's storage and services, and an API whose read routes serve `serverData`. */
export async function createTestContext({
  isSignedIn = true,
  profile,
  records = [],
  drafts = [],
}: TestOptions = {}) {
  const services = createFakeServices();
  const serverData = { profile: buildProfile(profile), records };

  const api = installFakeApi();
  api.setHandler('POST /auth/session', () => ({
    sessionToken: 'session-token',
    profile: serverData.profile,
  }));
  api.setHandler('DELETE /auth/session', () => new FakeResponse(204));
  api.setHandler('GET /account', () => serverData.profile);
  api.setHandler('PATCH /account', ({ body }) => Object.assign(serverData.profile, body));
  api.setHandler('GET /investigations/versions', () =>
    serverData.records.map(({ id, version }) => ({ id, version })),
  );
  api.setHandler('GET /investigations', ({ query }) =>
    serverData.records.filter(({ id }) => query.ids.includes(id)),
  );
  api.setHandler(
    'GET /images/:storageKey',
    () => new FakeResponse(200, new ArrayBuffer(1), { 'content-type': 'image/jpeg' }),
  );

  if (isSignedIn) {
    await services.tokenStorage.writeToken('session-token');
    await writeStoredProfile({ profile: serverData.profile, isConsentPending: false });
  }
  const draftStore = await loadDraftStore(serverData.profile.id, services.photoStorage);
  for (const draft of drafts) {
    draft.photos.forEach(({ draftPath }) => services.photoStorage.paths.add(draftPath));
    await draftStore.saveDraft(draft);
  }

  function setOnline(isOnline: boolean) {
    api.isReachable = isOnline;
    services.connectivity.setOnline(isOnline);
  }

  return { services, api, serverData, setOnline };
}
