import { z } from 'zod';
import type { Finding, Investigation } from '../api/generated/types.gen';
import { zFindingRequest } from '../api/generated/zod.gen';

/** The stored format. A change needs a migration. */
export const queuedFindingSchema = z.object({
  recordId: z.string(),
  resultId: z.string(),
  stepIndex: z.number(),
  /** Null clears the step's finding. */
  request: zFindingRequest.nullable(),
  createdAt: z.string(),
});
export type QueuedFinding = z.infer<typeof queuedFindingSchema>;

export function getStepKey({
  resultId,
  stepIndex,
}: Pick<Finding, 'resultId' | 'stepIndex'>): string {
  return `${resultId}/${stepIndex}`;
}

/** True for a finding that is on this phone only. */
export function isFindingQueued(finding: Finding): boolean {
  return 'isQueued' in finding;
}

/** Returns `record` as it will be once the server has accepted `queued`. */
export function applyQueuedFinding(record: Investigation, queued: QueuedFinding): Investigation {
  const { resultId, stepIndex, request, createdAt } = queued;
  const findings = record.findings.filter((finding) => getStepKey(finding) !== getStepKey(queued));
  const result = [record.result, ...record.previousResults].find((other) => other?.id === resultId);
  const test = result?.verificationTests[stepIndex];
  if (!request || !test) return { ...record, findings };

  const finding = {
    resultId,
    stepIndex,
    createdAt,
    testName: test.name,
    instruction: result.verificationSteps[stepIndex] ?? '',
    outcomeIndex: null,
    text: request.kind === 'outcome' ? (test.outcomes[request.outcomeIndex]?.text ?? null) : null,
    ...request,
    isQueued: true,
  };
  return { ...record, findings: [...findings, finding] };
}
