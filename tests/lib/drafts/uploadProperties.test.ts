import AsyncStorage from '@react-native-async-storage/async-storage';
import * as fc from 'fast-check';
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
  for (const step of ['create', 'upload', 'submit'] as const)
    context.api.interceptRoute(UPLOAD_ROUTES[step], applyFault);
  do {
    isKilled = false;
    await launchSession(context);
    while (!isKilled && jest.getTimerCount() > 0) await jest.advanceTimersToNextTimerAsync();
  } while (isKilled);
  restoreWrites();
}

test('whatever fails or restarts, each draft ends as one investigation with one accepted submit', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.integer({ min: 1, max: 3 }), { minLength: 1, maxLength: 4 }),
      fc.array(faultArbitrary, { maxLength: 60, size: 'max' }),
      async (photoCounts, faults) => {
        await AsyncStorage.clear();
        const drafts = photoCounts.map((photoCount) =>
          buildQueuedDraft({ mode: 'deep', photoCount }),
        );
        const context = await createUploadContext({ drafts, profile: { creditBalance: 30 } });

        await runQueueWithFaults(context, faults);

        const { records, acceptedRequests } = context.serverData;
        const expectedIds = drafts.map(({ id }) => id).sort();
        expect(records.map(({ id }) => id).sort()).toEqual(expectedIds);
        expect([...acceptedRequests.values()].sort()).toEqual(expectedIds);
        for (const { id, photos } of drafts) {
          const expectedImages = photos.map((photo) => ({ id: photo.id }));
          expect(records.find((record) => record.id === id)?.images).toMatchObject(expectedImages);
        }

        context.setOnline(false);
        const { listDrafts, listRecords } = await launchSession(context);
        expect(listDrafts()).toEqual([]);
        expect(
          listRecords()
            .map(({ id }) => id)
            .sort(),
        ).toEqual(expectedIds);
      },
    ),
    { seed: 20270109, numRuns: 200 },
  );
});
