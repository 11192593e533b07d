import { useAccount, type Account } from '@/src/context/AccountContext';
import type {
  ExpectedFields,
  Finding,
  FindingRequest,
  Investigation,
  ObservationRequest,
  SubmitRequest,
} from '../api/generated/types.gen';
import {
  createReport,
  deleteInvestigation,
  requestInvestigation,
  type WriteMethod,
} from '../api/investigations';
import { AppError, getErrorCode, logBackgroundError } from '../appError';
import { fetchRecords, storeResponse } from '../fieldbook/fieldbookSync';
import { syncFieldbook } from './fieldbook';
import { refreshProfile } from './profile';

/**
 * After any failure the record has been fetched again, if that was possible. So after "edit_conflict"
 * it holds the other value, and after "investigation_deleted" it has left the store.
 */
interface RecordActions {
  /** `expected` holds the values that the user saw in the fields of `changes`. */
  updateRecord: (changes: ExpectedFields, expected: ExpectedFields) => Promise<void>;
  /** An empty text stands for null. */
  updateText: (
    field: 'title' | 'determination' | 'note',
    text: string,
    expectedText: string,
  ) => Promise<void>;
  addTag: (tag: string) => Promise<void>;
  removeTag: (tag: string) => Promise<void>;
  /** Creates the note, or replaces `expectedText` if its ID exists. */
  saveObservation: (request: ObservationRequest, expectedText: string) => Promise<void>;
  deleteObservation: (observationId: string, expectedText: string) => Promise<void>;
  attachGeoUnit: (geoUnitId: string) => Promise<void>;
  deleteMapContext: (mapContextId: string) => Promise<void>;
  /** Works offline: it resolves once the finding is queued. A null `request` clears the finding. */
  setFinding: (
    step: Pick<Finding, 'resultId' | 'stepIndex'>,
    request: FindingRequest | null,
    expectedText: string,
  ) => Promise<void>;
  /** Retries a failed run, or analyses a saved record. */
  startRun: (options: Omit<SubmitRequest, 'runId'>) => Promise<void>;
  /** These two also retry one that failed. */
  askFollowUp: (question: string) => Promise<void>;
  requestReassessment: () => Promise<void>;
  reportOutput: (reason: string) => Promise<void>;
  /** Calls `onDeleted` once the server has deleted it, so that the caller can leave its screen first. */
  deleteRecord: (onDeleted: () => void) => Promise<void>;
}

export function createRecordActions(account: Account, id: string): RecordActions {
  const { api, draftStore, fieldbookStore, findingStore, requestIdStore } = account;

  function getRecord(): Investigation {
    const record = fieldbookStore.state.getState().records.get(id);
    if (!record) throw new AppError('investigation_deleted', `Record ${id} is not in the store.`);
    return record;
  }

  /** Resolves to false if that fails. The sync query then keeps trying, and reports the failure. */
  async function refetchRecord(): Promise<boolean> {
    try {
      await fetchRecords(account, [id]);
      return true;
    } catch (error) {
      logBackgroundError(error);
      void syncFieldbook(account);
      return false;
    }
  }

  async function refetchAndThrow(error: unknown): Promise<never> {
    await refetchRecord();
    const isDeleted = !fieldbookStore.state.getState().records.has(id);
    throw isDeleted ? new AppError('investigation_deleted', `Record ${id} was deleted.`) : error;
  }

  /** Every edit is idempotent, so one whose response is lost is repeated if the server can be reached. */
  async function sendEdit(method: WriteMethod, path: string, data?: object): Promise<void> {
    const sendRequest = (): Promise<void> =>
      storeResponse(account, () => requestInvestigation(api, method, `/${id}${path}`, data));
    try {
      await sendRequest();
    } catch (error) {
      if (getErrorCode(error) !== 'unreachable') return refetchAndThrow(error);
      if (!(await refetchRecord())) throw error;
      await sendRequest().catch(refetchAndThrow);
    }
  }

  /** Every attempt with the same `intent` has the same request ID, until one is known to be accepted. */
  async function sendModelRequest(
    intent: string,
    sendRequest: (requestId: string) => Promise<void>,
  ): Promise<void> {
    const { sourceInvestigationId, followUps } = getRecord();
    await account.consentQueue.sendPendingDecision();
    if (sourceInvestigationId) await account.sendFindings(sourceInvestigationId);
    await account.sendFindings(id);
    const failedIds = followUps.filter(({ status }) => status === 'failed').map((item) => item.id);
    const requestId = await requestIdStore.reserveRequestId(id, intent, failedIds);
    try {
      await sendRequest(requestId);
    } catch (error) {
      // The balance or the consent may have changed.
      refreshProfile(account).catch(logBackgroundError);
      if (!getRecord().followUps.some((followUp) => followUp.id === requestId)) throw error;
    }
    await requestIdStore.releaseRequestIds(id);
  }

  function updateRecord(changes: ExpectedFields, expected: ExpectedFields): Promise<void> {
    return sendEdit('PATCH', '', { ...changes, expected });
  }

  return {
    updateRecord,
    updateText: (field, text, expectedText) =>
      updateRecord({ [field]: text || null }, { [field]: expectedText || null }),
    addTag: (tag) => sendEdit('POST', '/tags', { tag }),
    removeTag: (tag) => sendEdit('DELETE', '/tags', { tag }),
    async saveObservation(request, expectedText) {
      await sendEdit('POST', '/observations', request);
      // A repeated create changes nothing, so different text needs an update.
      const stored = getRecord().userObservations.find((note) => note.id === request.id);
      if (stored?.text === request.text) return;
      const update = { text: request.text, expectedText: expectedText || undefined };
      await sendEdit('PATCH', `/observations/${request.id}`, update);
    },
    async deleteObservation(observationId, expectedText) {
      // Compared here, because a note is too long for the URL of a DELETE.
      await fetchRecords(account, [id]);
      const stored = getRecord().userObservations.find((note) => note.id === observationId);
      if (stored && stored.text !== expectedText) {
        throw new AppError('edit_conflict', `Note ${observationId} no longer has expectedText.`);
      }
      await sendEdit('DELETE', `/observations/${observationId}`);
    },
    attachGeoUnit: (geoUnitId) => sendEdit('POST', '/map-contexts', { geoUnitId }),
    deleteMapContext: (mapContextId) => sendEdit('DELETE', `/map-contexts/${mapContextId}`),
    setFinding(step, request, expectedText) {
      const createdAt = new Date().toISOString();
      return findingStore.queueFinding({ ...step, recordId: id, request, expectedText, createdAt });
    },
    startRun: async (options) =>
      sendModelRequest(`run/${getRecord().version}`, (runId) =>
        sendEdit('POST', '/submit', { ...options, runId }),
      ),
    askFollowUp: (question) =>
      sendModelRequest(`question/${question}`, (requestId) =>
        sendEdit('POST', '/followups', { id: requestId, question }),
      ),
    requestReassessment: async () =>
      sendModelRequest(`reassessment/${getRecord().result?.id}`, (requestId) =>
        sendEdit('POST', '/reassessments', { id: requestId }),
      ),
    reportOutput: (reason) => createReport(api, id, reason).catch(refetchAndThrow),
    async deleteRecord(onDeleted) {
      await deleteInvestigation(api, id)
        .catch(refetchAndThrow)
        .catch((error: unknown) => {
          // The record is gone after a lost response, or after a deletion on another phone.
          if (getErrorCode(error) !== 'investigation_deleted') throw error;
        });
      onDeleted();
      // A saved record's draft may still be waiting to submit it.
      await draftStore.deleteSentDraft(id).catch(logBackgroundError);
      await fieldbookStore.deleteRecords([id]);
    },
  };
}

export function useRecordActions(id: string): RecordActions {
  return createRecordActions(useAccount(), id);
}
