import type { Investigation } from '../api/generated/types.gen';

export const FOLLOW_UP_LIMIT = 5;

export function countRemainingFollowUps({ followUpCount }: Investigation): number {
  return FOLLOW_UP_LIMIT - followUpCount;
}

export function hasPendingFollowUp({ followUps }: Investigation): boolean {
  return followUps.some(({ status }) => status === 'pending');
}

export function canSendFollowUp(record: Investigation): boolean {
  return countRemainingFollowUps(record) > 0 && !hasPendingFollowUp(record);
}

/** True for a Deep Analysis to which the user has added something since its first result. */
export function hasEvidenceToReassess(record: Investigation): boolean {
  const { mode, result, findings, userObservations, followUps, mapContexts } = record;
  return (
    mode === 'deep' &&
    (findings.some(({ resultId }) => resultId === result?.id) ||
      mapContexts.some(({ isAddedAfterAnalysis }) => isAddedAfterAnalysis) ||
      userObservations.length > 0 ||
      followUps.length > 0 ||
      record.isNoteChangedAfterAnalysis)
  );
}
