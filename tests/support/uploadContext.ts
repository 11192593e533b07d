import { queueRun } from '@/src/lib/drafts/draftTransitions';
import { syncFieldbook } from '@/src/lib/queries/fieldbook';
import { createSessionStore } from '@/src/lib/session/sessionStore';
import { buildDraft, NOW } from './builders';
import { createTestContext, type TestContext, type TestOptions } from './testContext';

let stopRunningSession: (() => void) | undefined;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW) });
});

afterEach(() => stopRunningSession?.());

/** A Quick Scan with several photos analyses the last. */
export function buildQueuedDraft(fields: Parameters<typeof buildDraft>[0] = {}) {
  const draft = buildDraft(fields);
  return queueRun(draft, draft.photos.at(-1)?.id ?? null);
}

/** Returns queued Quick Scans titled "Stop 1", "Stop 2" and so on, created a minute apart. */
export function buildQueuedStops(stopCount: number) {
  return Array.from({ length: stopCount }, (_, index) =>
    buildQueuedDraft({
      title: `Stop ${index + 1}`,
      createdAt: new Date(Date.UTC(2027, 0, 6, 8, index)).toISOString(),
    }),
  );
}

export function createDeferred<Value = void>() {
  let resolve!: (value: Value) => void;
  const promise = new Promise<Value>((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

/** A context whose runs complete at once. */
export async function createUploadContext(options?: TestOptions) {
  const context = await createTestContext(options);
  context.serverData.hasInstantRuns = true;
  return context;
}

/** Starts the app's stores and background tasks without screens. A second call is a cold start. */
export async function launchSession({ services }: TestContext) {
  stopRunningSession?.();
  const sessionStore = createSessionStore(services);
  stopRunningSession = sessionStore.stopSession;
  await sessionStore.restoreSession();
  const account = sessionStore.state.getState().account!;
  await jest.advanceTimersByTimeAsync(10);
  return {
    ...account,
    sessionStore,
    signOut: () => sessionStore.signOut(account),
    async signIn() {
      await sessionStore.signIn({ provider: 'apple', subject: '1', identityToken: 'token' });
      await jest.advanceTimersByTimeAsync(10);
    },
    syncRecords: () => syncFieldbook(account),
    listDrafts: () => [...account.draftStore.state.getState().drafts.values()],
    listRecords: () => [...account.fieldbookStore.state.getState().records.values()],
  };
}
