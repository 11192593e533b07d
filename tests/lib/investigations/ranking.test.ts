import * as fc from 'fast-check';
import { formatLabelsByEffect, rankCandidates } from '@/src/lib/investigations/ranking';
import {
  buildCandidate,
  buildFinding,
  buildTest,
  buildTestableResult,
  buildTestedRecord,
} from '@/tests/support/resultBuilders';

function rankRecord(fields: Parameters<typeof buildTestedRecord>[0]) {
  const { result, findings } = buildTestedRecord(fields);
  return rankCandidates(result, findings);
}

function countAgainst(fields: Parameters<typeof buildTestedRecord>[0]) {
  return rankRecord(fields).map(({ label, againstCount }) => `${label} ${againstCount}`);
}

test('an outcome counts against each candidate that it does not list', () => {
  expect(countAgainst({ choices: { 0: 2 } })).toEqual(['Chert 0', 'Limestone 1', 'Dolostone 1']);
});

test('an "other" finding counts against every candidate', () => {
  expect(countAgainst({ choices: { 0: 'It smoked' } })).toEqual([
    'Limestone 1',
    'Chert 1',
    'Dolostone 1',
  ]);
});

test('the note of a step without outcomes does not rank', () => {
  const result = { verificationTests: [buildTest('Ask a specialist', {})] };

  expect(countAgainst({ result, choices: { 0: 'She said flint' } })).toEqual([
    'Limestone 0',
    'Chert 0',
    'Dolostone 0',
  ]);
});

test('a step is neutral for a candidate that none of its outcomes lists', () => {
  const result = { verificationTests: [buildTest('Magnet', { Sticks: [1], Falls: [2] })] };

  expect(rankRecord({ result, choices: { 0: 0 } })).toMatchObject([
    { label: 'Limestone', effects: ['fits'] },
    { label: 'Dolostone', effects: ['neutral'] },
    { label: 'Chert', effects: ['against'] },
  ]);
});

test('formatLabelsByEffect names the candidates that one finding counts against', () => {
  const ranking = rankRecord({ choices: { 0: 0, 1: 1 } });

  expect(formatLabelsByEffect(ranking, 1, 'against')).toBe('Limestone, dolostone');
});

describe('properties of rankCandidates', () => {
  const PARAMETERS = { seed: 20270109, numRuns: 300 };
  const stepArbitrary = fc.record({
    outcomes: fc.array(fc.subarray([1, 2, 3, 4]), { minLength: 2, maxLength: 4 }),
    choice: fc.constantFrom(0, 1, 'Something else', null, undefined),
  });
  const caseArbitrary = fc
    .tuple(fc.integer({ min: 1, max: 3 }), fc.array(stepArbitrary, { minLength: 1, maxLength: 4 }))
    .map(([alternativeCount, steps]) => {
      const result = buildTestableResult({
        primary: buildCandidate('1'),
        alternatives: ['2', '3', '4']
          .slice(0, alternativeCount)
          .map((label) => buildCandidate(label)),
        verificationSteps: steps.map(() => 'Do it.'),
        verificationTests: steps.map(({ outcomes }) =>
          buildTest('Test', Object.fromEntries(outcomes.entries())),
        ),
      });
      const findings = steps.flatMap(({ choice }, index) =>
        choice === undefined ? [] : [buildFinding(result, index, choice)],
      );
      return { result, findings };
    });

  type RankingCase = typeof caseArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

  function assertProperty(check: (rankingCase: RankingCase) => void) {
    fc.assert(fc.property(caseArbitrary, check), PARAMETERS);
  }

  test('returns every candidate once, with its stored confidence', () => {
    assertProperty(({ result, findings }) => {
      const inModelOrder = rankCandidates(result, findings).sort(
        (first, second) => first.candidateNumber - second.candidateNumber,
      );

      expect(inModelOrder).toMatchObject([result.primary, ...result.alternatives]);
    });
  });

  test('sorts by againstCount, then by the order of the model', () => {
    assertProperty(({ result, findings }) => {
      const sortKeys = rankCandidates(result, findings).map(
        ({ againstCount, label }) => `${againstCount}${label}`,
      );

      expect(sortKeys).toEqual([...sortKeys].sort());
    });
  });

  test('does not depend on the order of the findings', () => {
    assertProperty(({ result, findings }) => {
      expect(rankCandidates(result, [...findings].reverse())).toEqual(
        rankCandidates(result, findings),
      );
    });
  });

  test('ignores "unclear" findings', () => {
    assertProperty(({ result, findings }) => {
      const clearFindings = findings.filter(({ kind }) => kind !== 'unclear');

      expect(rankCandidates(result, findings)).toEqual(rankCandidates(result, clearFindings));
    });
  });

  test('ignores the findings of another result', () => {
    assertProperty(({ result, findings }) => {
      const reassessment = { ...result, id: 'reassessment', priorFindings: findings };

      expect(rankCandidates(reassessment, findings)).toEqual(rankCandidates(result, []));
    });
  });

  test('a candidate fits exactly the chosen outcomes that list it', () => {
    assertProperty(({ result, findings }) => {
      const listedNumbers = findings.flatMap(({ stepIndex, outcomeIndex }) =>
        outcomeIndex === null
          ? []
          : result.verificationTests[stepIndex]!.outcomes[outcomeIndex]!.candidateNumbers,
      );

      for (const { candidateNumber, fitCount } of rankCandidates(result, findings)) {
        expect(listedNumbers.filter((number) => number === candidateNumber)).toHaveLength(fitCount);
      }
    });
  });

  test('does not mutate its arguments', () => {
    assertProperty((rankingCase) => {
      const serializedCase = JSON.stringify(rankingCase);

      rankCandidates(rankingCase.result, rankingCase.findings);

      expect(JSON.stringify(rankingCase)).toBe(serializedCase);
    });
  });
});
