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

function isMatch({ image, result }: ImageEvaluation): boolean {
  return result !== undefined && matchesLabel(result.primary.label, image.label);
}

function isAmongCandidates({ image, result }: ImageEvaluation): boolean {
  const candidates = result ? [result.primary, ...result.alternatives] : [];
  return candidates.some(({ label }) => matchesLabel(label, image.label));
}

function describeMatch(evaluation: ImageEvaluation): string {
  if (isMatch(evaluation)) return 'match';
  return isAmongCandidates(evaluation) ? 'match in an alternative' : 'no match';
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

/** Counts failed runs and retries too, because they are paid for. */
function formatTokenUse(evaluations: ImageEvaluation[]): string {
  const runCount = evaluations.filter(({ usages }) => usages.length > 0).length;
  if (runCount === 0) return 'not reported by the model server';
  const usages = evaluations.flatMap((evaluation) => evaluation.usages);
  const inputCount = usages.reduce((sum, { inputTokens }) => sum + inputTokens, 0);
  const outputCount = usages.reduce((sum, { outputTokens }) => sum + outputTokens, 0);
  return `${inputCount} input, ${outputCount} output (mean per run: ${Math.round(inputCount / runCount)}, ${Math.round(outputCount / runCount)})`;
}

export function formatEvaluation(evaluation: ImageEvaluation): string {
  const { image, result, failure } = evaluation;
  const outcome = result
    ? `${describeMatch(evaluation)}: "${result.primary.label}" (${result.primary.confidence}), expected "${image.label}"`
    : `failed with ${failure?.code}: ${failure?.message}`;
  return `${path.basename(image.filePath)}: ${outcome}`.replace(/\s+/g, ' ');
}

export function formatSummary(evaluations: ImageEvaluation[]): string[] {
  const completed = evaluations.filter(({ result }) => result);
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
      const runs = completed.filter(({ result }) => result?.primary.confidence === confidence);
      return `  at ${confidence} confidence: ${formatRate(runs, isMatch)}`;
    }),
    `Label among the candidates in valid runs: ${formatRate(completed, isAmongCandidates)}`,
    `Tokens: ${formatTokenUse(evaluations)}`,
    `Latency of valid runs: ${formatPercentile(completed, 50)}, ${formatPercentile(completed, 95)}`,
  ];
}
