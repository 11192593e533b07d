import type { Finding, Investigation } from '../api/generated/types.gen';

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

function isFindingUnchanged({ resultId, stepIndex, text }: Finding, findings: Finding[]): boolean {
  return findings.some(
    (finding) =>
      finding.resultId === resultId && finding.stepIndex === stepIndex && finding.text === text,
  );
}

/** True for a Deep Analysis whose evidence or follow-ups have changed since its result. */
export function shouldOfferReassessment(record: Investigation): boolean {
  const { mode, result, findings, userObservations, followUps, mapContexts } = record;
  if (mode !== 'deep' || !result) return false;
  return (
    findings.some(({ resultId }) => resultId === result.id) ||
    [...findings, ...userObservations, ...followUps].some(
      ({ createdAt }) => Date.parse(createdAt) > Date.parse(result.createdAt),
    ) ||
    result.priorFindings.some((prior) => !isFindingUnchanged(prior, findings)) ||
    mapContexts.some(({ isAddedAfterAnalysis }) => isAddedAfterAnalysis) ||
    record.isNoteChangedAfterAnalysis
  );
}
