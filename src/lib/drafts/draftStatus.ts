import type { Draft } from './draft';
import type { UploadState } from './uploadQueue';

export interface DraftStatus {
  kind: 'draft' | 'rejected' | 'queued' | 'uploading';
  summary: string;
}

const WAITING_SUMMARIES: Record<string, string> = {
  unreachable: 'Waiting for a connection',
  balance_reserved: 'Waiting for another analysis',
  rate_limited: 'Waiting for the hourly limit',
  storage_failed: 'Waiting for free storage',
};

const REJECTION_SUMMARIES: Record<string, string> = {
  quota_exhausted: 'Needs a free scan',
  insufficient_credit: 'Needs a credit',
  consent_required: 'Needs your consent',
  photo_missing: 'A photo is missing',
  invalid_image: 'A photo can’t be read',
};

/** Returns the error code of the last failed attempt to send `draft`, while it is queued. */
export function getSendErrorCode(draft: Draft, { backoffs }: UploadState): string | undefined {
  return draft.queueEntry ? backoffs.get(draft.queueEntry.runId)?.errorCode : undefined;
}

export function getDraftStatus(draft: Draft, upload: UploadState, isOnline: boolean): DraftStatus {
  if (draft.refusalCode) {
    return { kind: 'rejected', summary: REJECTION_SUMMARIES[draft.refusalCode] ?? 'Not accepted' };
  }
  if (!draft.queueEntry) return { kind: 'draft', summary: 'Not analysed yet' };

  const errorCode = isOnline ? getSendErrorCode(draft, upload) : 'unreachable';
  const { activeUpload } = upload;
  // A retry shows as queued until it makes progress, so the status is steady during an outage.
  if (isOnline && activeUpload?.draftId === draft.id && (!errorCode || activeUpload.fraction > 0)) {
    return { kind: 'uploading', summary: 'Sending your photos' };
  }
  if (!errorCode) return { kind: 'queued', summary: 'Waiting its turn' };
  return { kind: 'queued', summary: WAITING_SUMMARIES[errorCode] ?? 'Waiting to try again' };
}
