import { describeErrorCode } from '../errorMessages';
import type { Draft } from './draft';
import type { UploadState } from './uploadQueue';

export interface DraftStatus {
  kind: 'draft' | 'refused' | 'queued' | 'uploading';
  summary: string;
}

const WAITING_SUMMARIES: Record<string, string> = {
  unreachable: 'Waiting for a connection',
  balance_reserved: 'Waiting for another analysis',
  rate_limited: 'Waiting for the hourly limit',
  storage_failed: 'Waiting for free storage',
};

export function getDraftStatus(draft: Draft, upload: UploadState, isOnline: boolean): DraftStatus {
  if (draft.refusalCode) return { kind: 'refused', summary: describeErrorCode(draft.refusalCode) };
  if (!draft.queueEntry) return { kind: 'draft', summary: 'Not analysed yet' };
  if (isOnline && upload.activeUpload?.draftId === draft.id) {
    return { kind: 'uploading', summary: 'Sending your photos' };
  }
  const backoff = upload.backoffs.get(draft.queueEntry.runId);
  const errorCode = isOnline ? backoff?.errorCode : 'unreachable';
  if (!errorCode) return { kind: 'queued', summary: 'Waiting its turn' };
  return { kind: 'queued', summary: WAITING_SUMMARIES[errorCode] ?? 'Waiting to try again' };
}
