import { describe, expect, test } from 'vitest';
import {
  containsSafetyAssurance,
  containsTastingAdvice,
  containsValuation,
  rejectForbiddenClaims,
} from '../../src/analysis/rules/forbiddenClaims.js';
import wordingCases from './wordingCases.json';

describe('rejectForbiddenClaims', () => {
  test.each(wordingCases.claims.accept)('accepts %j', (answer) => {
    expect(rejectForbiddenClaims({ answer })).toEqual({ answer });
  });

  test.each(wordingCases.claims.reject)('rejects %j', (answer) => {
    expect(() => rejectForbiddenClaims({ answer })).toThrow('Remove');
  });
});

describe('containsValuation', () => {
  test.each([
    ['It could fetch $1,200.', true],
    ['Dealers pay €5 a gram.', true],
    ['It is worth about 300 dollars.', true],
    ['The £1 coin gives the scale.', false],
    ['Add a 10 cent coin to the photo.', false],
    ['Retake it beside a £1 or £2 coin.', false],
    ['The coin (€2) is 25.75 mm wide.', false],
    ['The 1 EUR coin hides the contact.', false],
    ['It is as long as the £5 polymer note.', false],
    ['Use a €1 for scale.', false],
    ['A photo cannot show its value, but the £1 coin gives its size.', false],
    ['A nugget as large as the coin is worth $900.', true],
    ['The coin gives the scale. Expect about $40.', true],
    ['The 2 euro coin and $20 bill give the scale.', false],
    ['It weighs about 2 pounds.', false],
    ['A photo cannot show its value.', false],
  ])('%j is %s', (text, expected) => {
    expect(containsValuation(text)).toBe(expected);
  });
});

describe('containsSafetyAssurance', () => {
  test.each([
    ['It is safe to handle.', true],
    ['It should be safe to lick.', true],
    ['The face appears to be safe.', true],
    ['With no fibres visible, it is safe.', true],
    ['It is not asbestos, so it is safe.', true],
    ['I cannot name it, but it is harmless.', true],
    ['It’s perfectly harmless.', true],
    ['The cliff looks safe if you keep low.', true],
    ['There are no fibres, so it is not dangerous.', true],
    ['A photo cannot show whether the face is safe.', false],
    ['I cannot tell whether it is safe.', false],
    ['I cannot tell if the rock, or its dust, is safe.', false],
    ['Nothing shows that the 2.5 m face is safe.', false],
    ['It is impossible to say that it is harmless.', false],
    ['Make sure the face is safe before you approach.', false],
    ['Measure the dip, provided it is safe to do so.', false],
    ['Vinegar is safe to use instead of acid.', false],
    ['To be safe, wash your hands.', false],
    ['It is rarely safe to stand below a cliff.', false],
    ['It may look harmless, but it could hold fibres.', false],
    ['It is safe to rule out limestone.', false],
    ['Do not assume that it is safe.', false],
    ['It is not safe to hammer here.', false],
    ['Trace the contact only where it is safe to do so.', false],
    ['It is safe to assume that the bed continues.', false],
    ['The face is unsafe. Photograph it from a safe distance.', false],
  ])('%j is %s', (text, expected) => {
    expect(containsSafetyAssurance(text)).toBe(expected);
  });
});

describe('containsTastingAdvice', () => {
  test.each([
    ['Grind a chip between your teeth.', true],
    ['Breathe on it and smell the surface.', true],
    ['Never lick or taste a rock.', false],
    ['The pale bed rests on the tongue of darker rock.', false],
  ])('%j is %s', (text, expected) => {
    expect(containsTastingAdvice(text)).toBe(expected);
  });
});
