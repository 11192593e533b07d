import { formatAge, sortYoungestFirst } from '@/src/lib/geology/ages';
import { computeBarExtent } from '@/src/lib/geology/timeBar';
import { getUnitColor } from '@/src/lib/geology/unitColors';
import { buildGeoUnit } from '../../support/geoUnits';

function buildAgedUnit(
  ageName: string | null,
  ageTop_Ma: number | null = null,
  ageBottom_Ma: number | null = null,
) {
  return buildGeoUnit({ ageName, ageTop_Ma, ageBottom_Ma });
}

test.each([
  ['Late Jurassic', 145, 152, 'Late Jurassic · 152–145 Ma'],
  [null, 152, 145, '152–145 Ma'],
  [null, null, 1400, '1400 Ma'],
  [null, 0, 0.0117, '0.0117–0 Ma'],
  [null, 367.7667, 380.075, '380.1–367.8 Ma'],
  ['Tertiary(?)', null, null, 'Tertiary(?)'],
  [null, null, null, 'Age not given'],
])('formatAge writes %s, %s and %s as "%s"', (ageName, topMa, bottomMa, expectedText) => {
  expect(formatAge(buildAgedUnit(ageName, topMa, bottomMa))).toBe(expectedText);
});

test('sortYoungestFirst orders numeric, reversed and named ages, then unknown ones', () => {
  const units = [
    buildAgedUnit('unknown'),
    buildAgedUnit('wide', 66, 2500),
    buildAgedUnit('Devonian'),
    buildAgedUnit('reversed', 100, 66),
    buildAgedUnit('recent', 0, 0),
  ];
  expect(sortYoungestFirst(units).map(({ ageName }) => ageName)).toEqual([
    'recent',
    'reversed',
    'wide',
    'Devonian',
    'unknown',
  ]);
});

describe('getUnitColor', () => {
  test('prefers the colour of the map', () => {
    expect(getUnitColor(buildGeoUnit({ color: '#123456' }))).toBe('#123456');
  });

  test.each([
    ['the epoch for a narrow range', 145, 152, '#B3E3EE'],
    ['the same epoch for reversed bounds', 152, 145, '#B3E3EE'],
    ['the period for a range that fills it', 145, 201, '#34B2C9'],
    ['the epoch despite a boundary from an older chart', 100.5, 145, '#8CCD57'],
    ['the era for a wide range', 260, 520, '#99C08D'],
    ['the Precambrian for a very wide range', 541, 4600, '#F74370'],
    ['the Holocene for an age of 0', 0, null, '#FEEBD2'],
  ])('uses %s', (_description, topMa, bottomMa, expectedColor) => {
    expect(getUnitColor(buildAgedUnit(null, topMa, bottomMa))).toBe(expectedColor);
  });

  test.each([
    ['UPPER JURASSIC', '#B3E3EE'],
    ['Palaeogene', '#FD9A52'],
    ['Pre-Cambrian', '#F74370'],
    ['Triassic to Cretaceous', '#67C5CA'],
    ['Tertiary', '#F2F91D'],
    ['Campanian', '#E6F47F'],
    ['Pré-Cambriano', '#A1A1A6'],
    ['age uncertain', '#A1A1A6'],
    [null, '#A1A1A6'],
  ])('without numbers, colours the age name %s as %s', (ageName, expectedColor) => {
    expect(getUnitColor(buildAgedUnit(ageName))).toBe(expectedColor);
  });
});

test.each([
  ['compresses the Precambrian', 538.8, 4567, 0, 20],
  ['draws the Phanerozoic to scale', 0, 269.4, 60, 40],
  ['spans both scales', 269.4, 2552.9, 10, 50],
  ['clamps an age beyond the start of the scale', 0, 4600, 0, 100],
])('the time bar %s', (_description, topMa, bottomMa, expectedLeft, expectedWidth) => {
  expect(computeBarExtent({ topMa, bottomMa })).toEqual({
    leftPercent: expect.closeTo(expectedLeft),
    widthPercent: expect.closeTo(expectedWidth),
  });
});
