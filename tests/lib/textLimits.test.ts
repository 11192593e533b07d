import { zNote, zTitle } from '@/src/lib/api/generated/zod.gen';
import { findTextError } from '@/src/lib/textLimits';

test('outer spaces do not count toward the limit', () => {
  expect(findTextError(` ${'a'.repeat(80)}\n`, zTitle)).toBeUndefined();
});

test('an emoji counts as one character', () => {
  expect(findTextError('🪨'.repeat(80), zTitle)).toBeUndefined();
  expect(findTextError('🪨'.repeat(81), zTitle)).toBe('Too long by 1 character.');
});

test('a required text cannot be blank', () => {
  expect(findTextError(' \n', zTitle)).toBe('This can’t be empty.');
});

test('an optional text can be blank', () => {
  expect(findTextError('', zNote)).toBeUndefined();
});
