import { zNote, zTitle } from '@/src/lib/api/generated/zod.gen';
import { findTextProblem } from '@/src/lib/textLimits';

test('outer spaces do not count toward the limit', () => {
  expect(findTextProblem(` ${'a'.repeat(80)}\n`, zTitle)).toBeUndefined();
});

test('an emoji counts as one character', () => {
  expect(findTextProblem('🪨'.repeat(80), zTitle)).toBeUndefined();
  expect(findTextProblem('🪨'.repeat(81), zTitle)).toBe('Too long by 1 character.');
});

test('a required text cannot be blank', () => {
  expect(findTextProblem(' \n', zTitle)).toBe('This can’t be empty.');
});

test('an optional text can be blank', () => {
  expect(findTextProblem('', zNote)).toBeUndefined();
});
