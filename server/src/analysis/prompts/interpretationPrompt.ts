import type { Evidence } from '../evidence.js';
import type { AnalysisMode, ObservedEvidence } from '../schemas.js';
import { EVIDENCE_GUIDES } from './evidenceGuides.js';
import { formatFieldContext } from './fieldContext.js';
import {
  formatHazardWarnings,
  formatObservations,
  formatPermittedTests,
  HAZARD_DEFINITIONS,
  joinSections,
} from './promptData.js';

const TASK_INSTRUCTIONS = {
  interpret: 'Task: interpret.',
  reassess:
    'Task: reassess. The user has worked on this evidence since it was first interpreted. Interpret it afresh with everything below: the best name may be the earlier one, or one that was not considered. Begin the reasoning of the primary with anything that the user has found.',
};
export type InterpretationTask = keyof typeof TASK_INSTRUCTIONS;

const REASONING_LENGTHS: Record<AnalysisMode, string> = {
  quick: 'in one or two sentences',
  deep: 'and what counts against it, in three to five sentences',
};

function describeCandidateFields(mode: AnalysisMode): string {
  return `- primary: the candidate that fits best. A candidate has:
  observationNumbers: the observations that it rests on, at least one.
  reasoning: how those observations lead to it, ${REASONING_LENGTHS[mode]}. Name features in words, not by number. Say so when you rely on the user’s report.
  label: one common field name, of up to five words, in sentence case. No "or", negation, brackets or remark.
  description: what that is, in one plain sentence of up to 12 words for a beginner.
  isRareClaim: true when this candidate is a meteorite, native gold, diamond, dinosaur remains or an artefact. Look-alikes are far more common than any of these, and are not rare claims.
  confidence: how often this name would be right on evidence like this. "high" is at least 9 times in 10, "medium" at least 2 times in 3, and "low" is less. Do not lower it for the number of photos or a missing scale: those limits are applied afterwards.
- alternatives: 1 to 3 other candidates, the strongest first. Cover the different compositions and origins that look like this, not varieties or synonyms of the primary.`;
}

function describeStepFields(hasFindings: boolean): string {
  const stepCount = hasFindings
    ? '1 to 4, the most telling first. Do not repeat a test that the user has done: one step is enough'
    : '2 to 4, the most telling first';
  return `- verificationSteps: ${stepCount}. Prefer a result that a beginner cannot mistake, such as acid, scratch, streak or magnet where they apply, to an estimate of a share or a size. Where any test can, the first must be able to count against the primary. Leave out a step whose every result fits every candidate. A step has:
  fieldTest: one of the tests above.
  instruction: what to do and where, in one or two sentences. Name no candidate and no expected result. Leave out safety advice and substitutes for equipment, which are added separately.
  outcomes: 2 to 4 results that exclude each other, of which the user taps one; none for a step with no set results, such as consult_specialist. "I couldn’t tell" and "Something else" are added separately. An outcome has:
    text: what the user sees, in up to 12 plain words, with no rock, mineral or fossil name.
    candidateNumbers: every candidate that could give this result, where 1 is the primary and 2 is the first alternative. The outcome counts against each candidate that it omits, so list a variable one under several outcomes. Invent no difference: candidates that no field test separates share their outcomes. Where a usual result would show that all the candidates are wrong, include it, with an empty list.`;
}

function describeOutputFields({ mode, images, fieldContext }: Evidence): string {
  const noteAnswer = fieldContext.note
    ? 'when the user note asks a question or makes a guess, a direct answer in one or two sentences. Otherwise null.'
    : 'null.';
  const comparison =
    images.length > 1
      ? `in up to 100 words, what the ${images.length} photos share and where they differ. Name every photo, and for one of another subject say what it could be, in the form "Photo 2 could be …".`
      : 'null.';
  return `Fields:
${describeCandidateFields(mode)}
- hazards: each that would apply if any of your candidates were right, or anything that your comparison says a photo could be; usually none. ${HAZARD_DEFINITIONS} Such steps are removed.
- noteAnswer: ${noteAnswer}
- comparison: ${comparison}
- limitations: 1 to 3 things that this evidence cannot settle and that matter here, one sentence each. Leave out blur, missing scale and the number of photos, which are reported separately.
${describeStepFields(fieldContext.findings.length > 0)}`;
}

export function buildInterpretationPrompt(
  task: InterpretationTask,
  evidence: Evidence,
  observed: ObservedEvidence,
): string {
  return joinSections([
    TASK_INSTRUCTIONS[task],
    'The observations below are final: do not change or add to them. Anything from the user is an unchecked report, and their guess is not evidence.',
    formatObservations(observed),
    formatFieldContext(evidence.fieldContext),
    formatHazardWarnings(evidence.knownHazards),
    EVIDENCE_GUIDES[evidence.evidenceType].interpretation,
    formatPermittedTests(evidence.knownHazards),
    describeOutputFields(evidence),
  ]);
}
