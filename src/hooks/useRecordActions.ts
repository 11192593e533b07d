import { randomUUID } from 'expo-crypto';
import { useAccount } from '@/src/context/AccountContext';
import type {
  FollowUpRequest,
  Investigation,
  InvestigationUpdate,
  ObservationRequest,
} from '@/src/lib/api/generated/types.gen';
import * as investigationsApi from '@/src/lib/api/investigations';
import { getErrorCode } from '@/src/lib/appError';
import { sendPendingConsent } from '@/src/lib/queries/profile';

interface RecordActions {
  updateRecord: (update: InvestigationUpdate) => Promise<void>;
  addTag: (tag: string) => Promise<void>;
  removeTag: (tag: string) => Promise<void>;
  retryRun: (imageIds: string[]) => Promise<void>;
  askFollowUp: (request: FollowUpRequest) => Promise<void>;
  /** Creates the note, or changes its text if its ID exists. */
  saveObservation: (request: ObservationRequest) => Promise<void>;
  deleteObservation: (observationId: string) => Promise<void>;
  deleteMapContext: (mapContextId: string) => Promise<void>;
  reportOutput: (reason: string) => Promise<void>;
  /** Calls `onDeleted` once the server has deleted it, before it leaves the phone's cache. */
  deleteRecord: (onDeleted: () => void) => Promise<void>;
}

/** Each action sends a request and stores the record that the server returns. */
export function useRecordActions(id: string): RecordActions {
  const account = useAccount();
  const { api, fieldbookStore } = account;

  async function storeResponse(response: Promise<Investigation> | Investigation): Promise<void> {
    const snapshot = fieldbookStore.state.getState().records;
    await fieldbookStore.saveRecords([await response], snapshot);
  }

  return {
    updateRecord: (update) => storeResponse(investigationsApi.updateInvestigation(api, id, update)),
    addTag: (tag) => storeResponse(investigationsApi.addTag(api, id, tag)),
    removeTag: (tag) => storeResponse(investigationsApi.removeTag(api, id, tag)),
    async retryRun(imageIds) {
      await sendPendingConsent(account);
      const request = { runId: randomUUID(), imageIds };
      await storeResponse(investigationsApi.submitInvestigation(api, id, request));
    },
    async askFollowUp(request) {
      await sendPendingConsent(account);
      await storeResponse(investigationsApi.createFollowUp(api, id, request));
    },
    async saveObservation(request) {
      // A repeated create changes nothing, so different text needs an update.
      const record = await investigationsApi.createObservation(api, id, request);
      const stored = record.userObservations.find((observation) => observation.id === request.id);
      await storeResponse(
        stored?.text === request.text
          ? record
          : investigationsApi.updateObservation(api, id, request.id, request.text),
      );
    },
    deleteObservation: (observationId) =>
      storeResponse(investigationsApi.deleteObservation(api, id, observationId)),
    deleteMapContext: (mapContextId) =>
      storeResponse(investigationsApi.deleteMapContext(api, id, mapContextId)),
    reportOutput: (reason) => investigationsApi.createReport(api, id, reason),
    async deleteRecord(onDeleted) {
      await investigationsApi.deleteInvestigation(api, id).catch((error: unknown) => {
        // "not_found" means that an earlier attempt or another phone has deleted it.
        if (getErrorCode(error) !== 'not_found') throw error;
      });
      onDeleted();
      await fieldbookStore.deleteRecords([id]);
    },
  };
}
