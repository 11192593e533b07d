import { formatInlineName, formatLeadingNames } from '@/src/lib/investigations/candidateNames';

test.each([
  ['Syenite', 'syenite'],
  ['Arkose', 'arkose'],
  ['Gneiss', 'gneiss'],
  ['Oolitic chert', 'oolitic chert'],
  ['Cross-bedded sandstone', 'cross-bedded sandstone'],
  ['Banded iron formation', 'banded iron formation'],
  ['Varves', 'varves'],
])('formatInlineName lower-cases the common name "%s"', (label, expected) => {
  expect(formatInlineName(label)).toBe(expected);
});

test.each([
  'Petoskey stone',
  'Jurassic limestone',
  'Carboniferous shale',
  'Yosemite granite',
  'Yellowstone rhyolite',
  'Pele’s hair',
  'Liesegang rings',
  'Green River Formation',
  'S-type granite',
  'BIF',
])('formatInlineName keeps the capitals of "%s"', (label) => {
  expect(formatInlineName(label)).toBe(label);
});

test('formatLeadingNames keeps the case of the first label only', () => {
  expect(formatLeadingNames(['Granite', 'Syenite'])).toEqual(['Granite', 'syenite']);
});
