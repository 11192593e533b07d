import { deleteInvestigation } from '../api/investigations';
import type { QueuedWrite, RetryScheduler } from '../retryScheduler';
import { getRun, isQueued, type Draft } from './draft';
import { sendDraft, type SenderDependencies } from './draftSender';
import { isDraftCurrent } from './draftStore';

/** A new submit, or a change to Save only, does not inherit the backoff of an earlier run. */
export function getQueueKey(draft: Draft): string {
  return getRun(draft)?.id ?? `save/${draft.id}`;
}

function listWrites(dependencies: SenderDependencies): QueuedWrite[] {
  const { api, draftStore } = dependencies;
  const state = draftStore.state.getState();
  const deletions = state.discardedIds.map((id) => ({
    key: `delete/${id}`,
    send: () => deleteInvestigation(api, id).then(() => draftStore.deleteSentDraft(id)),
  }));
  const uploads = [...state.drafts.values()]
    .filter((draft) => isQueued(draft) && isDraftCurrent(state, draft))
    .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt))
    .map((draft): QueuedWrite => ({
      key: getQueueKey(draft),
      send: (reportProgress) => sendDraft(dependencies, draft, reportProgress),
    }));
  return [...deletions, ...uploads];
}

/** Deletes discarded drafts on the server, then sends queued drafts, oldest first. */
export function addUploadQueue(scheduler: RetryScheduler, dependencies: SenderDependencies): void {
  scheduler.addQueue(dependencies.draftStore.state, () => listWrites(dependencies));
}
