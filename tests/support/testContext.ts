import type { Investigation, Profile } from '@/src/lib/api/generated/types.gen';
import type { Draft } from '@/src/lib/drafts/draft';
import { loadDraftStore } from '@/src/lib/drafts/draftStore';
import { writeStoredProfile } from '@/src/lib/session/storedProfile';
import { buildProfile } from './builders';
import { installFakeApi } from './fakeApi';
import { createInvestigationRoutes } from './fakeInvestigations';
import { createAccountRoutes, createServerData } from './fakeServer';
import { createFakeServices } from './fakeServices';

export interface TestOptions {
  isSignedIn?: boolean;
  isOnline?: boolean;
  profile?: Partial<Profile>;
  records?: Investigation[];
  drafts?: Draft[];
}

export type TestContext = Awaited<ReturnType<typeof createTestContext>>;

/** Prepares the phone's storage and services, and an API that serves `serverData`. */
export async function createTestContext({
  isSignedIn = true,
  isOnline = true,
  profile,
  records = [],
  drafts = [],
}: TestOptions = {}) {
  const services = createFakeServices();
  const serverData = createServerData(buildProfile(profile), records);
  const api = installFakeApi({
    ...createAccountRoutes(serverData),
    ...createInvestigationRoutes(serverData),
  });

  if (isSignedIn) {
    await services.tokenStorage.writeToken('session-token');
    await writeStoredProfile(serverData.profile);
  }
  const draftStore = await loadDraftStore(serverData.profile.id, services.photoStorage);
  for (const draft of drafts) {
    draft.photos.forEach(({ draftPath }) => services.photoStorage.paths.add(draftPath));
    await draftStore.saveDraft(draft);
  }

  function setOnline(isConnected: boolean) {
    api.isReachable = isConnected;
    services.connectivity.setOnline(isConnected);
  }
  setOnline(isOnline);

  return { services, api, serverData, setOnline };
}
