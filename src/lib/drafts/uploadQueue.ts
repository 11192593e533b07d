import type { RetryScheduler } from '../retryScheduler';
import { isQueued } from './draft';
import { sendDraft, type SenderDependencies } from './draftSender';
import { isDraftCurrent } from './draftStore';

/** Sends queued drafts, oldest first. The key is the runId, so a new submit has no backoff. */
export function addUploadQueue(scheduler: RetryScheduler, dependencies: SenderDependencies): void {
  const { state } = dependencies.draftStore;
  scheduler.addQueue(state, () =>
    [...state.getState().drafts.values()]
      .filter(isQueued)
      .filter((draft) => isDraftCurrent(state.getState(), draft))
      .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt))
      .map((draft) => ({
        key: draft.queueEntry.runId,
        send: (reportProgress) => sendDraft(dependencies, draft, reportProgress),
      })),
  );
}
