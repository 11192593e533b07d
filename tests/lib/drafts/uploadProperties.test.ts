import AsyncStorage from '@react-native-async-storage/async-storage';
import * as fc from 'fast-check';
import { getRun, isQueued } from '@/src/lib/drafts/draft';
import { loadDraftStore } from '@/src/lib/drafts/draftStore';
import { queueSave } from '@/src/lib/drafts/draftTransitions';
import { buildDraft, buildRecord, USER_ID } from '../../support/builders';
import { hangRequest, throwNetworkError } from '../../support/fakeApi';
import { UPLOAD_ROUTES } from '../../support/fakeInvestigations';
import type { TestContext } from '../../support/testContext';
import { buildQueuedDraft, createUploadContext, launchSession } from '../../support/uploadContext';
import { interceptWrites, restoreWrites } from '../../support/storageFaults';

const FAULTS = ['drop_request', 'lose_response', 'restart_before', 'restart_after'] as const;
type Fault = (typeof FAULTS)[number] | 'none';

const faultArbitrary = fc.oneof(
  { arbitrary: fc.constant('none'), weight: 2 },
  { arbitrary: fc.constantFrom(...FAULTS), weight: 1 },
);

const planArbitrary = fc.record({
  action: fc.constantFrom('deep', 'quick', 'save', 'discard'),
  photoCount: fc.integer({ min: 1, max: 3 }),
});

function buildPlannedDraft({ action, photoCount }: { action: string; photoCount: number }) {
  if (action === 'save') return queueSave(buildDraft({ photoCount }));
  if (action === 'discard') return buildDraft({ photoCount, hasStartedUpload: true });
  return buildQueuedDraft({ mode: action === 'deep' ? 'deep' : 'quick', photoCount });
}

function listIds(items: { id: string }[]) {
  return items.map(({ id }) => id).sort();
}

/** Applies one of `faults` to each upload request and storage write, until the queue is idle. */
async function runQueueWithFaults(context: TestContext, faults: Fault[]) {
  let stepIndex = 0;
  let isKilled = false;

  async function applyFault<Response>(commitStep: () => Response) {
    if (isKilled) return hangRequest();
    const fault = faults[stepIndex++];
    if (fault === 'drop_request') throwNetworkError();
    isKilled = fault === 'restart_before' || fault === 'restart_after';
    if (fault === 'restart_before') return hangRequest();
    const response = await commitStep();
    if (fault === 'lose_response') throwNetworkError();
    return isKilled ? hangRequest() : response;
  }

  interceptWrites(applyFault);
  for (const route of [...Object.values(UPLOAD_ROUTES), 'DELETE /investigations/:id']) {
    context.api.interceptRoute(route, applyFault);
  }
  do {
    isKilled = false;
    await launchSession(context);
    while (!isKilled && jest.getTimerCount() > 0) await jest.advanceTimersToNextTimerAsync();
  } while (isKilled);
  restoreWrites();
}

test('whatever fails or restarts, each draft is saved, submitted or deleted exactly once', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(planArbitrary, { minLength: 1, maxLength: 4 }),
      fc.constantFrom(0, 30),
      fc.array(faultArbitrary, { maxLength: 60, size: 'max' }),
      async (plans, creditBalance, faults) => {
        await AsyncStorage.clear();
        const drafts = plans.map(buildPlannedDraft);
        const context = await createUploadContext({
          drafts,
          profile: { creditBalance, quickScansRemaining: 5 },
        });
        const { serverData } = context;
        const draftStore = await loadDraftStore(USER_ID, context.services.photoStorage);
        for (const { id } of drafts.filter((draft) => !isQueued(draft))) {
          serverData.uploads.push(buildRecord({ id, status: 'uploading' }));
          await draftStore.discardDraft(id);
        }

        await runQueueWithFaults(context, faults);

        const sentDrafts = drafts.filter(isQueued);
        const paidDrafts = drafts.filter(
          (draft) => getRun(draft) && (draft.mode === 'quick' || creditBalance > 0),
        );
        expect(serverData.uploads).toEqual([]);
        expect(listIds(serverData.records)).toEqual(listIds(sentDrafts));
        expect([...serverData.acceptedRequests.values()].sort()).toEqual(listIds(paidDrafts));
        expect(listIds(serverData.records.flatMap(({ images }) => images))).toEqual(
          listIds(sentDrafts.flatMap(({ photos }) => photos)),
        );

        context.setOnline(false);
        const { listDrafts, listRecords } = await launchSession(context);
        expect(listDrafts()).toEqual([]);
        expect(listIds(listRecords())).toEqual(listIds(sentDrafts));
      },
    ),
    { seed: 20270109, numRuns: 200 },
  );
});
