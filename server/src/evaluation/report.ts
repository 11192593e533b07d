import path from 'node:path';
import { failureCodeSchema, type Confidence } from '../analysis/schemas.js';
import { findInterpretiveTerms } from '../analysis/rules/interpretiveTerms.js';
import type { ImageEvaluation } from './imageEvaluation.js';
import { matchesLabel } from './labelMatch.js';
import { computePercentile } from './percentile.js';

/** One call to observe and one to interpret. */
const CALL_COUNT_WITHOUT_RETRY = 2;

/** Each run has one image, which caps its confidence at medium. */
const REACHABLE_CONFIDENCES: Confidence[] = ['medium', 'low'];

function isMatch({ image, primary }: ImageEvaluation): boolean {
  return primary !== undefined && matchesLabel(primary.label, image.label);
}

function formatRate<Item>(items: Item[], predicate: (item: Item) => boolean): string {
  if (items.length === 0) return '0 of 0';
  const count = items.filter(predicate).length;
  return `${count} of ${items.length} (${Math.round((100 * count) / items.length)}%)`;
}

function formatFailureCounts(evaluations: ImageEvaluation[]): string[] {
  return failureCodeSchema.options.flatMap((code) => {
    const count = evaluations.filter(({ failure }) => failure?.code === code).length;
    return count > 0 ? [`  failed with ${code}: ${count}`] : [];
  });
}

function formatPercentile(evaluations: ImageEvaluation[], percentile: number): string {
  if (evaluations.length === 0) return `p${percentile} n/a`;
  const durationsSeconds = evaluations.map(({ durationMs }) => durationMs / 1000);
  return `p${percentile} ${computePercentile(durationsSeconds, percentile).toFixed(1)} s`;
}

export function formatEvaluation(evaluation: ImageEvaluation): string {
  const { image, primary, failure } = evaluation;
  const outcome = primary
    ? `${isMatch(evaluation) ? 'match' : 'no match'}: "${primary.label}" (${primary.confidence}), expected "${image.label}"`
    : `failed with ${failure?.code}: ${failure?.message}`;
  return `${path.basename(image.filePath)}: ${outcome}`.replace(/\s+/g, ' ');
}

export function formatSummary(evaluations: ImageEvaluation[]): string[] {
  const completed = evaluations.filter(({ primary }) => primary);
  const observations = evaluations.flatMap(({ firstObservations }) => firstObservations);
  const validRate = formatRate(evaluations, ({ failure }) => !failure);
  const firstAttemptRate = formatRate(
    evaluations,
    ({ failure, callCount }) => !failure && callCount === CALL_COUNT_WITHOUT_RETRY,
  );
  const violationRate = formatRate(observations, (text) => findInterpretiveTerms(text).length > 0);
  return [
    `Runs with valid output: ${validRate}`,
    `  without a retry: ${firstAttemptRate}`,
    ...formatFailureCounts(evaluations),
    `First-attempt observations with a wording violation: ${violationRate}`,
    `Label matches in valid runs: ${formatRate(completed, isMatch)}`,
    ...REACHABLE_CONFIDENCES.map((confidence) => {
      const runs = completed.filter(({ primary }) => primary?.confidence === confidence);
      return `  at ${confidence} confidence: ${formatRate(runs, isMatch)}`;
    }),
    `Latency of valid runs: ${formatPercentile(completed, 50)}, ${formatPercentile(completed, 95)}`,
  ];
}
