import { getErrorCode } from '../appError';
import { ERRORS } from '../errorMessages';
import type { WriteAttempt } from '../retryScheduler';
import type { Draft } from './draft';

export interface DraftStatus {
  kind: 'draft' | 'rejected' | 'queued' | 'uploading';
  summary: string;
}

export function getSendAttempt(
  { queueEntry }: Draft,
  attempts: Record<string, WriteAttempt | undefined>,
): WriteAttempt {
  return (queueEntry && attempts[queueEntry.runId]) ?? {};
}

export function getDraftStatus(
  draft: Draft,
  { progress, failure }: WriteAttempt,
  isOnline: boolean,
): DraftStatus {
  if (draft.refusalCode) {
    const { summary = 'Not accepted' } = ERRORS[draft.refusalCode];
    return { kind: 'rejected', summary };
  }
  if (!draft.queueEntry) return { kind: 'draft', summary: 'Not analysed yet' };

  // A retry shows as queued until it makes progress, so the status is steady during an outage.
  if (isOnline && progress !== undefined && (!failure || progress > 0)) {
    return { kind: 'uploading', summary: 'Sending your photos' };
  }
  if (isOnline && !failure) return { kind: 'queued', summary: 'Waiting its turn' };
  const errorCode = isOnline ? getErrorCode(failure?.error) : 'unreachable';
  return { kind: 'queued', summary: ERRORS[errorCode].summary ?? 'Waiting to try again' };
}
