import { deleteInvestigation } from '../api/investigations';
import { getErrorCode, type AppErrorCode } from '../appError';
import type { QueuedWrite, RetryScheduler, WriteAttempt } from '../retryScheduler';
import { getRun, isQueued, type Draft } from './draft';
import { resolveIdConflict, sendDraft, type SenderDependencies } from './draftSender';
import { isDraftCurrent, type DraftStore } from './draftStore';

/** These reject any submit until a run in progress ends. */
const CAPACITY_ERROR_CODES: AppErrorCode[] = ['model_busy', 'balance_reserved'];

/** A new submit, or a change to Save only, does not inherit the backoff of an earlier run. */
function getQueueKey(draft: Draft): string {
  return getRun(draft)?.id ?? `save/${draft.id}`;
}

export function getSendAttempt(
  draft: Draft,
  attempts: Record<string, WriteAttempt | undefined>,
): WriteAttempt {
  return (isQueued(draft) && attempts[getQueueKey(draft)]) || {};
}

/** Oldest first. Of the drafts that wait for capacity, only the oldest is retried. */
function listSendableDrafts(draftStore: DraftStore, scheduler: RetryScheduler): Draft[] {
  const state = draftStore.state.getState();
  const drafts = [...state.drafts.values()]
    .filter((draft) => isQueued(draft) && isDraftCurrent(state, draft))
    .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));

  function needsCapacity(draft: Draft): boolean {
    const { failure } = getSendAttempt(draft, scheduler.attempts.getState());
    return CAPACITY_ERROR_CODES.includes(getErrorCode(failure?.error));
  }

  const oldestWaitingDraft = drafts.find(needsCapacity);
  return drafts.filter((draft) => draft === oldestWaitingDraft || !needsCapacity(draft));
}

/** Handles the drafts that a record with the same ID hides, and that `sendDraft` never gets. */
export function addIdConflictQueue(
  scheduler: RetryScheduler,
  { draftStore, fieldbookStore }: Pick<SenderDependencies, 'draftStore' | 'fieldbookStore'>,
): void {
  function subscribe(listener: () => void): void {
    draftStore.state.subscribe(listener);
    fieldbookStore.state.subscribe(listener);
  }

  scheduler.addQueue({ subscribe }, () => {
    const state = draftStore.state.getState();
    return [...state.drafts.values()].flatMap((draft) => {
      const record = fieldbookStore.state.getState().records.get(draft.id);
      if (!record || isQueued(draft) || !isDraftCurrent(state, draft)) return [];
      return {
        key: `id-conflict/${draft.id}`,
        isLocal: true,
        sendWrite: () => resolveIdConflict(draftStore, draft, record),
      };
    });
  });
}

/** Deletes discarded drafts on the server, then sends queued drafts. */
export function addUploadQueue(scheduler: RetryScheduler, dependencies: SenderDependencies): void {
  const { api, draftStore } = dependencies;
  scheduler.addQueue(draftStore.state, () => [
    ...draftStore.state.getState().discardedIds.map((id) => ({
      key: `delete/${id}`,
      // A draft that a phone backup restored may have become a record since.
      sendWrite: () =>
        deleteInvestigation(api, id, { isDraftOnly: true }).then(() =>
          draftStore.deleteSentDraft(id),
        ),
    })),
    ...listSendableDrafts(draftStore, scheduler).map((draft): QueuedWrite => ({
      key: getQueueKey(draft),
      sendWrite: (reportProgress) => sendDraft(dependencies, draft, reportProgress),
    })),
  ]);
}
