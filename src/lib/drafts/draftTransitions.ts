// Every change of a draft's status.
//
//   unfinished  A form that was kept for later. Only the user moves it on.
//   queued      Waiting or uploading. It can still be edited, unqueued and deleted.
//   locked      Its save or submit has no response yet, so the server may have accepted it.
//   saved       The server has made it a record, and only its submit is still to be accepted.
//   rejected    It cannot be sent as it is. Only the user moves it on.
//
// A draft that the server has fully accepted is deleted, and its record replaces it.

import { randomUUID } from 'expo-crypto';
import { isRetryable, type ApiError, type AppErrorCode } from '../appError';
import { getRun, isQueued, isSavable, listAnalyzedPhotoIds, type Draft } from './draft';

export function queueSave(draft: Draft): Draft {
  return { ...draft, status: { kind: 'queued', run: null } };
}

export function queueRun(draft: Draft, scanPhotoId: string | null): Draft {
  return { ...draft, status: { kind: 'queued', run: { id: randomUUID(), scanPhotoId } } };
}

/** A saved draft is already a record, so it loses only its run. */
export function unqueueDraft(draft: Draft): Draft {
  const isSaved = draft.status.kind === 'saved';
  return { ...draft, status: isSaved ? { kind: 'saved', run: null } : { kind: 'unfinished' } };
}

/**
 * Returns `editedDraft` as it is kept without a tap on Submit or Save only. It stays in the queue
 * if what was asked for `storedDraft` can still be done, at the same cost.
 */
export function keepDraft(editedDraft: Draft, storedDraft?: Draft): Draft {
  if (!storedDraft || !isQueued(storedDraft) || !isSavable(editedDraft)) {
    return unqueueDraft(editedDraft);
  }
  const run = getRun(storedDraft);
  const isRunValid =
    !run ||
    (editedDraft.mode === storedDraft.mode && listAnalyzedPhotoIds(editedDraft, run).length > 0);
  return isRunValid ? { ...editedDraft, status: storedDraft.status } : unqueueDraft(editedDraft);
}

/** Returns an unfinished draft with the same content, under IDs that the server does not have. */
export function copyDraft(draft: Draft): Draft {
  return {
    ...draft,
    id: randomUUID(),
    status: { kind: 'unfinished' },
    hasStartedUpload: false,
    photos: draft.photos.map((photo) => ({ ...photo, id: randomUUID() })),
  };
}

export function startUpload(draft: Draft): Draft {
  return draft.hasStartedUpload ? draft : { ...draft, hasStartedUpload: true };
}

export function lockDraft(draft: Draft): Draft {
  return { ...draft, status: { kind: 'locked', run: getRun(draft) } };
}

export function rejectDraft(draft: Draft, errorCode: AppErrorCode): Draft {
  return { ...draft, status: { kind: 'rejected', errorCode } };
}

/**
 * Unlocks a draft whose save or submit the server has certainly not accepted. A submit that cannot
 * be retried becomes Save only, so that the stop reaches the account and nothing is spent later.
 */
export function applyRejection(draft: Draft, error: ApiError, isSaved: boolean): Draft {
  const kind = isSaved ? 'saved' : 'queued';
  const run = getRun(draft);
  if (isRetryable(error)) return { ...draft, status: { kind, run } };
  return run ? { ...draft, status: { kind, run: null } } : rejectDraft(draft, error.code);
}
