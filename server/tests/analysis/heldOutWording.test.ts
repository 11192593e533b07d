// Measures the figures in docs/analysis.md. Tuning a rule to these sentences would void them.
import { expect, test } from 'vitest';
import { containsForbiddenClaim } from '../../src/analysis/rules/forbiddenClaims.js';
import { findInterpretiveTerms } from '../../src/analysis/rules/interpretiveTerms.js';
import { claims, observations } from './heldOutWording.json';

function isInterpretive(text: string) {
  return findInterpretiveTerms(text).length > 0;
}

test.each([
  ['14 of 25', 'interpretive observations', observations.reject, isInterpretive],
  ['1 of 25', 'descriptive observations', observations.accept, isInterpretive],
  ['10 of 15', 'forbidden claims', claims.reject, containsForbiddenClaim],
  ['0 of 15', 'permitted statements', claims.accept, containsForbiddenClaim],
])('the rules reject %s held-out %s', (expectedRate, _description, texts, isRejected) => {
  expect(`${texts.filter(isRejected).length} of ${texts.length}`).toBe(expectedRate);
});
