import { getErrorCode } from '../appError';
import { ERRORS } from '../errorMessages';
import type { WriteAttempt } from '../retryScheduler';
import { isSaveOnly, type Draft } from './draft';

/** A draft's status as the user is told it. */
export interface DraftStatus {
  kind: 'draft' | 'rejected' | 'queued' | 'uploading';
  summary: string;
}

export function getDraftStatus(
  { status }: Draft,
  { progress, failure }: WriteAttempt,
  isOnline: boolean,
): DraftStatus {
  if (status.kind === 'unfinished') return { kind: 'draft', summary: 'Not finished yet' };
  if (status.kind === 'rejected') {
    return { kind: 'rejected', summary: ERRORS[status.errorCode].summary ?? 'Not accepted' };
  }
  // A retry shows as queued until it makes progress, so the status is steady during an outage.
  if (isOnline && progress !== undefined && (!failure || progress > 0)) {
    return { kind: 'uploading', summary: 'Sending to your account' };
  }
  if (isOnline && !failure) return { kind: 'queued', summary: 'Waiting its turn' };
  const errorCode = isOnline ? getErrorCode(failure?.error) : 'unreachable';
  return { kind: 'queued', summary: ERRORS[errorCode].summary ?? 'Waiting to try again' };
}

/** Says what the queue will do with `draft`, and what that costs. */
export function describeQueuedRequest(draft: Draft, hasAiConsent: boolean): string {
  if (isSaveOnly(draft)) return 'It will be saved to your account, without an analysis.';
  if (!hasAiConsent) {
    return 'AI analysis is turned off, so it will be saved to your account without an analysis.';
  }
  return draft.mode === 'deep'
    ? 'It will be sent for a Deep Analysis, which costs 1 credit.'
    : 'It will be sent for a free Quick Scan.';
}
