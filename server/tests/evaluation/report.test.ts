import { expect, test } from 'vitest';
import { matchesLabel } from '../../src/evaluation/labelMatch.js';
import { formatSummary } from '../../src/evaluation/report.js';
import { buildCandidate } from '../support/pipeline.js';

test.each([
  ['Coarse pink Granite', 'granite', true],
  ['Mica schist with garnets', 'garnet-mica schist', true],
  ['Roche moutonnée', 'roche moutonnee', true],
  ['Quartzite', 'quartz', false],
  ['Schist', 'garnet schist', false],
  ['Granite', '?', false],
])('matchesLabel(%j, %j) is %s', (actualLabel, expectedLabel, expected) => {
  expect(matchesLabel(actualLabel, expectedLabel)).toBe(expected);
});

test('latency percentiles use the nearest rank', () => {
  const evaluations = Array.from({ length: 20 }, (_, index) => ({
    image: { label: 'granite' },
    primary: buildCandidate(),
    callCount: 2,
    firstObservations: [],
    durationMs: (20 - index) * 1000,
  }));

  expect(formatSummary(evaluations)).toContain('Latency of valid runs: p50 10.0 s, p95 19.0 s');
});
