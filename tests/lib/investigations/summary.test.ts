import { summarizeRecord } from '@/src/lib/investigations/summary';
import { buildRecord, NOW } from '@/tests/support/builders';
import {
  buildCandidate,
  buildFinding,
  buildTest,
  buildTestableResult,
  buildTestedRecord,
} from '@/tests/support/resultBuilders';

function getReading(fields: Parameters<typeof buildTestedRecord>[0] = {}) {
  return summarizeRecord(buildTestedRecord(fields))?.reading;
}

const earlierResult = buildTestableResult();
const priorFindings = [buildFinding(earlierResult, 0, 2), buildFinding(earlierResult, 1, 0)];

describe('without a finding that counts', () => {
  test('names the best fit with its confidence and alternatives', () => {
    expect(getReading()).toMatchObject({
      state: 'best_fit',
      heading: 'Best fit · not tested',
      name: 'Limestone',
      confidence: 'medium',
      detail: 'Could also be chert or dolostone.',
      nextStep: { name: 'Dilute acid' },
    });
  });

  test('an "unclear" finding only advances the next step', () => {
    expect(getReading({ choices: { 0: null } })).toMatchObject({
      state: 'best_fit',
      nextStep: { name: 'Scratch hardness' },
    });
  });

  test('the next step skips a disabled one', () => {
    const verificationTests = [
      buildTest('Dilute acid', { Fizz: [1], Nothing: [2, 3] }, { isDisabled: true }),
      buildTest('Ask a specialist', {}),
    ];

    expect(getReading({ result: { verificationTests } })?.nextStep?.name).toBe('Ask a specialist');
  });

  test('the next step skips one that has a note', () => {
    const note = { id: 'note', investigationId: 'record', text: 'Fizzed', createdAt: NOW };
    const userObservations = [{ ...note, resultId: 'result', verificationStepIndex: 0 }];

    expect(getReading({ result: { id: 'result' }, userObservations })?.nextStep?.index).toBe(1);
  });

  test('a result made with findings counts them in its heading and does not rank them', () => {
    expect(getReading({ result: { priorFindings }, findings: priorFindings })).toMatchObject({
      state: 'best_fit',
      heading: 'Best fit after 2 tests',
    });
  });
});

describe('when several candidates fit', () => {
  test('names them all', () => {
    expect(getReading({ choices: { 1: 0 } })).toMatchObject({
      state: 'still_possible',
      name: 'Limestone or dolostone',
    });
  });

  const scratch = buildTest('Scratch hardness', { Groove: [1, 3], Skid: [2] });
  const streak = buildTest('Streak plate', { White: [1, 3], None: [2] });

  test('the next step skips a test that cannot separate them', () => {
    const verificationTests = [scratch, streak, buildTest('Hand lens', { Rhombs: [3], None: [1] })];

    expect(getReading({ result: { verificationTests }, choices: { 0: 0 } })?.nextStep?.name).toBe(
      'Hand lens',
    );
  });

  test('says when no open test separates them', () => {
    const result = { verificationTests: [scratch, streak] };

    expect(getReading({ result, choices: { 0: 0 } })).toMatchObject({
      detail: 'No listed test can tell them apart.',
      nextStep: null,
    });
  });
});

describe('when one candidate remains', () => {
  test('an alternative is favoured, and the best fit of the photo is named', () => {
    expect(getReading({ choices: { 0: 2, 1: 1 } })).toMatchObject({
      state: 'favored',
      heading: 'Your tests favour',
      name: 'Chert',
      detail: 'The photo alone suggested limestone.',
      testCount: 2,
      confidence: null,
    });
  });

  test('a result made with findings is not attributed to the photo', () => {
    expect(getReading({ result: { priorFindings }, choices: { 0: 2 } })?.detail).toBe(
      'The model had suggested limestone.',
    );
  });

  test('it is not favoured unless a chosen outcome lists it', () => {
    const verificationTests = [buildTest('Magnet', { Sticks: [], Falls: [1, 2] })];

    expect(getReading({ result: { verificationTests }, choices: { 0: 0 } })).toMatchObject({
      state: 'still_possible',
      name: 'Dolostone',
    });
  });

  test('a favoured rare claim keeps Low and its referral', () => {
    const alternatives = [buildCandidate('Meteorite', { isRareClaim: true })];

    expect(getReading({ result: { alternatives }, choices: { 0: 2 } })).toMatchObject({
      state: 'favored',
      confidence: 'low',
      referral: expect.stringContaining('museum or geological survey'),
    });
  });
});

test('contradictory findings leave no candidate', () => {
  expect(getReading({ choices: { 0: 0, 1: 1 } })).toMatchObject({
    state: 'none_fits',
    heading: 'After 2 tests',
    name: 'None of these fits',
  });
});

test('a determination is the name, and the reading of the model remains', () => {
  expect(summarizeRecord(buildTestedRecord({ determination: 'Flint' }))).toMatchObject({
    state: 'determined',
    name: 'Flint',
    reading: { name: 'Limestone' },
  });
});

test('a determination needs no result', () => {
  expect(summarizeRecord(buildRecord({ result: null, determination: 'Flint' }))).toMatchObject({
    name: 'Flint',
    reading: null,
  });
});

test('a record with no result and no determination has no summary', () => {
  expect(summarizeRecord(buildRecord({ result: null }))).toBeNull();
});
