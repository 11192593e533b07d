import type {
  AnalysisResult,
  Candidate,
  Finding,
  Investigation,
  VerificationTest,
} from '@/src/lib/api/generated/types.gen';
import { buildRecord, buildResult, NOW } from './builders';

export function buildCandidate(label: string, fields: Partial<Candidate> = {}): Candidate {
  return {
    label,
    description: `What ${label} is.`,
    isRareClaim: false,
    confidence: 'low',
    reasoning: `Why it could be ${label}.`,
    observationNumbers: [1],
    ...fields,
  };
}

/** `outcomes` maps the text of each outcome to its candidate numbers. */
export function buildTest(
  name: string,
  outcomes: Record<string, number[]>,
  fields: Partial<VerificationTest> = {},
): VerificationTest {
  return {
    fieldTest: name.toLowerCase().replaceAll(' ', '_'),
    name,
    safetyNote: null,
    householdMethod: null,
    outcomes: Object.entries(outcomes).map(([text, candidateNumbers]) => ({
      text,
      candidateNumbers,
    })),
    isDisabled: false,
    ...fields,
  };
}

/** Limestone, Chert or Dolostone, with three tests that have outcomes. */
export function buildTestableResult(fields: Partial<AnalysisResult> = {}): AnalysisResult {
  return buildResult({
    observations: ['Round cream grains show rings.', 'Grey crystals fill the gaps.'],
    observationMarks: [
      { photoNumber: 1, point: { x: 320, y: 670 } },
      { photoNumber: 1, point: { x: 680, y: 190 } },
    ],
    primary: buildCandidate('Limestone', { confidence: 'medium' }),
    alternatives: [buildCandidate('Chert'), buildCandidate('Dolostone')],
    verificationSteps: ['Put one drop on it.', 'Drag a nail across it.', 'Look at the gaps.'],
    verificationTests: [
      buildTest(
        'Dilute acid',
        { 'It fizzes at once': [1], 'Only the powder fizzes': [3], 'No fizz': [2] },
        { safetyNote: 'Wear goggles.', householdMethod: 'Vinegar works slowly.' },
      ),
      buildTest('Scratch hardness', { 'It leaves a groove': [1, 3], 'The steel skids': [2] }),
      buildTest('Hand lens', { 'Tiny rhombs': [3], 'No rhombs': [1, 2] }),
    ],
    ...fields,
  });
}

/** `choice` is an outcome index, the user's own text, or null for "I couldn't tell". */
export function buildFinding(
  result: AnalysisResult,
  stepIndex: number,
  choice: number | string | null,
): Finding {
  const { name, outcomes } = result.verificationTests[stepIndex]!;
  const common = {
    resultId: result.id,
    stepIndex,
    testName: name,
    instruction: result.verificationSteps[stepIndex]!,
    createdAt: NOW,
  };
  return typeof choice === 'number'
    ? { ...common, kind: 'outcome', outcomeIndex: choice, text: outcomes[choice]!.text }
    : { ...common, kind: choice === null ? 'unclear' : 'other', outcomeIndex: null, text: choice };
}

interface TestedRecordFields extends Omit<Partial<Investigation>, 'result'> {
  result?: Partial<AnalysisResult>;
  /** Maps a step index to the `choice` of `buildFinding`. */
  choices?: Record<number, number | string | null>;
}

/** A complete Quick Scan with `buildTestableResult`. */
export function buildTestedRecord({
  result: resultFields,
  choices = {},
  ...fields
}: TestedRecordFields = {}): Investigation & { result: AnalysisResult } {
  const record = buildRecord(fields);
  const { id: investigationId, analyzedImageIds } = record;
  const result = buildTestableResult({ investigationId, analyzedImageIds, ...resultFields });
  const findings = Object.entries(choices).map(([stepIndex, choice]) =>
    buildFinding(result, Number(stepIndex), choice),
  );
  return { ...record, result, findings: [...record.findings, ...findings] };
}
