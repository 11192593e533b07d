import type {
  AnalysisResult,
  Candidate,
  Finding,
  Investigation,
  TestOutcome,
  UserObservation,
  VerificationTest,
} from '../api/generated/types.gen';
import { formatCount } from '../formatting';
import { formatLeadingNames } from './candidateNames';

export type FindingEffect = 'fits' | 'against' | 'neutral';

export interface VerificationStep extends VerificationTest {
  index: number;
  instruction: string;
  finding: Finding | null;
}

export interface RankedCandidate extends Candidate {
  /** The position in the model's order; 1 is the primary. */
  candidateNumber: number;
  /** One for each verification step, in the same order. */
  effects: FindingEffect[];
  fitCount: number;
  againstCount: number;
}

/** Joins each step of `result` to its finding. Findings of other results are ignored. */
export function listSteps(result: AnalysisResult, findings: Finding[]): VerificationStep[] {
  const ownFindings = findings.filter(({ resultId }) => resultId === result.id);
  return result.verificationTests.map((test, index) => ({
    ...test,
    index,
    instruction: result.verificationSteps[index] ?? '',
    finding: ownFindings.find(({ stepIndex }) => stepIndex === index) ?? null,
  }));
}

/** Returns the free-text notes that are stored under a step. They never rank. */
export function listStepNotes(
  { userObservations }: Pick<Investigation, 'userObservations'>,
  result: AnalysisResult,
  stepIndex: number,
): UserObservation[] {
  return userObservations.filter(
    (note) => note.resultId === result.id && note.verificationStepIndex === stepIndex,
  );
}

/** A test is neutral for a candidate that none of its outcomes lists. */
export function getOutcomeEffect(
  test: VerificationTest,
  outcome: Pick<TestOutcome, 'candidateNumbers'>,
  candidateNumber: number,
): FindingEffect {
  if (outcome.candidateNumbers.includes(candidateNumber)) return 'fits';
  const isListed = test.outcomes.some((other) => other.candidateNumbers.includes(candidateNumber));
  return isListed ? 'against' : 'neutral';
}

function getFindingEffect(step: VerificationStep, candidateNumber: number): FindingEffect {
  const outcome =
    step.finding?.kind === 'other'
      ? { candidateNumbers: [] }
      : step.outcomes.find((_, index) => index === step.finding?.outcomeIndex);
  return outcome ? getOutcomeEffect(step, outcome, candidateNumber) : 'neutral';
}

/** Orders the candidates by the count of findings against them, then by the model's order. */
export function rankCandidates(result: AnalysisResult, findings: Finding[]): RankedCandidate[] {
  const steps = listSteps(result, findings);
  return [result.primary, ...result.alternatives]
    .map((candidate, index) => {
      const candidateNumber = index + 1;
      const effects = steps.map((step) => getFindingEffect(step, candidateNumber));
      return {
        ...candidate,
        candidateNumber,
        effects,
        fitCount: effects.filter((effect) => effect === 'fits').length,
        againstCount: effects.filter((effect) => effect === 'against').length,
      };
    })
    .sort(
      (first, second) =>
        first.againstCount - second.againstCount || first.candidateNumber - second.candidateNumber,
    );
}

/** Returns "Limestone, dolostone": the candidates on which the finding of `stepIndex` has `effect`. */
export function formatLabelsByEffect(
  ranking: RankedCandidate[],
  stepIndex: number,
  effect: FindingEffect,
): string {
  const candidates = ranking.filter(({ effects }) => effects[stepIndex] === effect);
  return formatLeadingNames(candidates.map(({ label }) => label)).join(', ');
}

/** Returns "Fits 2 tests", "1 counts against it" or "Fits 1 test, 2 count against it". */
export function describeFit({ fitCount, againstCount }: RankedCandidate): string {
  const parts: string[] = [];
  if (fitCount > 0) parts.push(`Fits ${formatCount(fitCount, 'test')}`);
  if (againstCount > 0)
    parts.push(`${againstCount} ${againstCount === 1 ? 'counts' : 'count'} against it`);
  return parts.join(', ') || 'Not tested';
}

export const UNCLEAR_FINDING_LABEL = 'I couldn’t tell';

export function formatFinding({ text }: Pick<Finding, 'text'>): string {
  return text ?? UNCLEAR_FINDING_LABEL;
}
