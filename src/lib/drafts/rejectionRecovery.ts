import type { Profile } from '../api/generated/types.gen';
import type { AppErrorCode } from '../appError';
import { describeErrorCode } from '../errorMessages';
import { COST_LABELS, NO_CHARGE_LABELS } from '../investigations/labels';
import { countAvailableRuns, formatResetDate } from '../allowance';
import { isSubmittable, type Draft } from './draft';

const BALANCE_ERROR_CODES: AppErrorCode[] = ['quota_exhausted', 'insufficient_credit'];

interface RejectionRecovery {
  message: string;
  action: 'submit' | 'store' | 'consent' | 'edit';
  actionLabel: string;
}

/** Returns why `draft` was rejected, and the next step that the current `profile` allows. */
export function getRejectionRecovery(
  draft: Draft,
  refusalCode: AppErrorCode,
  profile: Profile,
): RejectionRecovery {
  const message = `${describeErrorCode(refusalCode)} ${NO_CHARGE_LABELS[draft.mode]}, and your draft is saved.`;
  if (isSubmittable(draft) && refusalCode === 'consent_required') {
    return { message, action: 'consent', actionLabel: 'Review and submit' };
  }
  if (!isSubmittable(draft) || !BALANCE_ERROR_CODES.includes(refusalCode)) {
    return { message, action: 'edit', actionLabel: 'Edit and submit' };
  }

  const isDeep = draft.mode === 'deep';
  if (countAvailableRuns(profile, draft.mode) > 0) {
    return {
      message: `You now have a ${isDeep ? 'credit' : 'free scan'} for it. Nothing is used until you submit.`,
      action: 'submit',
      actionLabel: `Submit · ${COST_LABELS[draft.mode]}`,
    };
  }
  if (isDeep) return { message, action: 'store', actionLabel: 'Go to Store' };
  return {
    message: `${describeErrorCode('quota_exhausted')} Your draft is saved: submit it from ${formatResetDate(profile)}, or make it a Deep Analysis.`,
    action: 'edit',
    actionLabel: 'Edit draft',
  };
}
