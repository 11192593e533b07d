import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Finding, Investigation } from '../api/generated/types.gen';
import { zFindingRequest } from '../api/generated/zod.gen';
import { deleteValue, readValues, writeValue } from '../keyValueStorage';
import { createWriteLock } from '../writeLock';

/** The stored format. A change needs a migration. */
const queuedFindingSchema = z.object({
  recordId: z.string(),
  resultId: z.string(),
  stepIndex: z.number(),
  /** Null clears the step's finding. */
  request: zFindingRequest.nullable(),
  /** The typed finding on the server that the user knew of, or empty. */
  expectedText: z.string().default(''),
  createdAt: z.string(),
});
export type QueuedFinding = z.infer<typeof queuedFindingSchema>;

/** Holds each finding until the server has it, across restarts and sign-outs. */
export interface FindingStore {
  /** Changes only after the write has succeeded, because the phone has the only copy. */
  state: StoreApi<{ findings: QueuedFinding[] }>;
  /** Replaces what is queued for the same step, whose `expectedText` still describes the server. */
  queueFinding(queued: QueuedFinding): Promise<void>;
  deleteFindings(predicate: (queued: QueuedFinding) => boolean): Promise<void>;
  closeWrites(): Promise<void>;
}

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

export async function loadFindingStore(userId: string): Promise<FindingStore> {
  const directory = `${userId}/findings`;
  const { runWrite, closeWrites } = createWriteLock();
  const { values } = await readValues(directory, queuedFindingSchema);
  const state = createStore(() => ({ findings: values }));

  function listOtherSteps(queued: QueuedFinding): QueuedFinding[] {
    return state.getState().findings.filter((other) => getStepKey(other) !== getStepKey(queued));
  }

  return {
    state,
    queueFinding: (finding) =>
      runWrite(async () => {
        const { findings } = state.getState();
        const replaced = findings.find((other) => getStepKey(other) === getStepKey(finding));
        const queued = { ...finding, expectedText: (replaced ?? finding).expectedText };
        await writeValue(`${directory}/${getStepKey(queued)}`, queued);
        state.setState({ findings: [...listOtherSteps(queued), queued] });
      }),
    deleteFindings: (predicate) =>
      runWrite(async () => {
        for (const queued of state.getState().findings.filter(predicate)) {
          await deleteValue(`${directory}/${getStepKey(queued)}`);
          state.setState({ findings: listOtherSteps(queued) });
        }
      }),
    closeWrites,
  };
}
