import type {
  AnalysisResult,
  Candidate,
  Confidence,
  Investigation,
} from '../api/generated/types.gen';
import { formatCount, formatList } from '../formatting';
import { formatInlineName, formatLeadingNames } from './candidateNames';
import { CONFIDENCE_LABELS } from './labels';
import {
  getOutcomeEffect,
  listStepNotes,
  listSteps,
  rankCandidates,
  type RankedCandidate,
  type VerificationStep,
} from './ranking';

type ResultState = 'best_fit' | 'still_possible' | 'favored' | 'none_fits';

interface Wording {
  /** "Oolitic chert", "Granite or syenite" or "None of these fits". */
  name: string;
  /** Shown above the name: "Your tests favour". */
  heading: string;
  /** Shown after the name in a list: "Your tests favour this". */
  caption: string;
  /** One or two sentences on the other candidates. */
  detail: string;
}

/** The model's result, ranked by the user's findings. */
export interface ResultSummary extends Wording {
  state: ResultState;
  /** Null once findings count, except for a favoured rare claim, which stays at Low. */
  confidence: Confidence | null;
  /** Set while the name is a rare claim. */
  referral: string | null;
  /** Set when the photos show different subjects. */
  subjectNote: string | null;
  /** The count of findings that fit or count against a candidate. */
  testCount: number;
  nextStep: VerificationStep | null;
  ranking: RankedCandidate[];
}

export interface RecordSummary extends Omit<Wording, 'detail'> {
  state: ResultState | 'determined';
  /** Null for a record that has a determination and no result. */
  reading: ResultSummary | null;
}

type RecordFindings = Pick<Investigation, 'findings' | 'userObservations'>;

const RARE_CLAIM_REFERRAL =
  'Finds like this are rare. Ask a museum or geological survey before you clean, cut or sell it.';

const DIFFERENT_SUBJECTS_NOTE =
  'The photos show different things. This is for photo 1; the comparison covers the rest.';

function joinLabels(candidates: Candidate[], conjunction: 'and' | 'or'): string {
  const labels = candidates.map(({ label }) => formatInlineName(label));
  return formatList(labels, conjunction);
}

/** A step is open until it has a finding or a note, unless a hazard disables it. */
function listOpenSteps(result: AnalysisResult, record: RecordFindings): VerificationStep[] {
  return listSteps(result, record.findings).filter(
    ({ index, finding, isDisabled }) =>
      !finding && !isDisabled && listStepNotes(record, result, index).length === 0,
  );
}

/** True when an outcome would exclude only some of `candidates`, or support the last one. */
function canNarrow(step: VerificationStep, candidates: RankedCandidate[]): boolean {
  return step.outcomes.some((outcome) => {
    const effects = candidates.map(({ candidateNumber }) =>
      getOutcomeEffect(step, outcome, candidateNumber),
    );
    if (effects.length === 1) return effects.includes('fits');
    return effects.includes('against') && effects.some((effect) => effect !== 'against');
  });
}

function describeBestFit({ primary, alternatives, priorFindings }: AnalysisResult): Wording {
  const heading =
    priorFindings.length > 0
      ? `Best fit after ${formatCount(priorFindings.length, 'test')}`
      : 'Best fit · not tested';
  const detail = `Could also be ${joinLabels(alternatives, 'or')}.`;
  return { name: primary.label, heading, caption: heading, detail };
}

function describeFavored(result: AnalysisResult, favored: RankedCandidate): Wording {
  const source = result.priorFindings.length > 0 ? 'The model had' : 'The photo alone';
  return {
    name: favored.label,
    heading: 'Your tests favour',
    caption: 'Your tests favour this',
    detail:
      favored.candidateNumber === 1
        ? `Your findings count against ${joinLabels(result.alternatives, 'and')}.`
        : `${source} suggested ${formatInlineName(result.primary.label)}.`,
  };
}

function describeStillPossible(remaining: RankedCandidate[], hasNextStep: boolean): Wording {
  const nextStepHint = hasNextStep
    ? 'Another test can tell them apart.'
    : 'No listed test can tell them apart.';
  return {
    name: formatList(formatLeadingNames(remaining.map(({ label }) => label)), 'or'),
    heading: 'Still possible',
    caption: 'Still possible',
    detail:
      remaining.length > 1
        ? nextStepHint
        : 'Your findings count against the others, but none supports this one yet.',
  };
}

function describeNoneFits(testCount: number): Wording {
  const heading = `After ${formatCount(testCount, 'test')}`;
  const detail = 'Your findings count against every candidate.';
  return { name: 'None of these fits', heading, caption: heading, detail };
}

export function summarizeResult(result: AnalysisResult, record: RecordFindings): ResultSummary {
  const ranking = rankCandidates(result, record.findings);
  const openSteps = listOpenSteps(result, record);
  const testCount = result.verificationTests.filter((_, index) =>
    ranking.some(({ effects }) => effects[index] !== 'neutral'),
  ).length;
  const remaining = ranking.filter(({ againstCount }) => againstCount === 0);
  const namedCandidates = testCount === 0 ? [result.primary] : remaining;
  const referral = namedCandidates.some(({ isRareClaim }) => isRareClaim)
    ? RARE_CLAIM_REFERRAL
    : null;
  const subjectNote = result.isSameSubject ? null : DIFFERENT_SUBJECTS_NOTE;
  const baseSummary = {
    ranking,
    testCount,
    referral,
    subjectNote,
    confidence: null,
    nextStep: null,
  };

  if (testCount === 0) {
    return {
      ...baseSummary,
      ...describeBestFit(result),
      state: 'best_fit',
      confidence: result.primary.confidence,
      nextStep: openSteps[0] ?? null,
    };
  }
  const [leader] = remaining;
  if (!leader) return { ...baseSummary, ...describeNoneFits(testCount), state: 'none_fits' };
  if (remaining.length === 1 && leader.fitCount > 0) {
    const confidence = leader.isRareClaim ? 'low' : null;
    return { ...baseSummary, ...describeFavored(result, leader), state: 'favored', confidence };
  }
  const nextStep = openSteps.find((step) => canNarrow(step, remaining)) ?? null;
  const wording = describeStillPossible(remaining, nextStep !== null);
  return { ...baseSummary, ...wording, state: 'still_possible', nextStep };
}

/** Returns the name of a record and whose it is, or null without a result or determination. */
export function summarizeRecord(
  record: RecordFindings & Pick<Investigation, 'result' | 'determination'>,
): RecordSummary | null {
  const reading = record.result && summarizeResult(record.result, record);
  if (record.determination !== null) {
    const heading = 'Your determination';
    return { state: 'determined', name: record.determination, heading, caption: heading, reading };
  }
  if (!reading) return null;
  const { state, name, heading, caption } = reading;
  return { state, name, heading, caption, reading };
}

/** Returns "Chert (your tests favour this)." or "Granite (best fit, not tested, medium confidence)." */
export function describeReading({ name, caption, confidence }: ResultSummary): string {
  const qualifiers = caption.split(' · ');
  if (confidence) qualifiers.push(`${CONFIDENCE_LABELS[confidence]} confidence`);
  return `${name} (${qualifiers.join(', ').toLowerCase()}).`;
}
