import { expect, test } from 'vitest';
import { signInUser } from '../support/users.js';
import { formatBox, importMap, listNames, listUnits, startMapServer } from './maps.js';

const NAME_ONLY_UNIT = {
  name: 'Shale',
  lithology: null,
  ageName: null,
  ageTop_Ma: null,
  ageBottom_Ma: null,
  description: null,
  color: null,
};

const server = await startMapServer();
const user = await signInUser(server);

test('only name and geometry are required', async () => {
  await importMap(server, [{}]);

  expect(await listUnits(user)).toMatchObject([NAME_ONLY_UNIT]);
});

test('padded and blank text gives the same unit as clean text', async () => {
  await importMap(server, [
    { name: 'Grès à Voltzia' },
    {
      name: ' Grès à Voltzia\r\n',
      lithology: '',
      age_name: '\u00a0',
      description: '\t',
      color: ' ',
    },
  ]);

  expect(listNames(await listUnits(user))).toEqual(['Grès à Voltzia']);
});

test.each([
  'no data',
  'NoData',
  'NO_DATA',
  'N/A',
  '#N/A',
  'n.d.',
  'NA',
  '<Null>',
  'None',
  'Unknown.',
  'Not applicable',
  'No data available',
  'No description available',
  'Age unknown',
  'Unknown age',
  'undated',
  'Not mapped',
  'unmapped',
  'unnamed',
  '--',
  '?',
  '-9999',
  '-999.000',
])('the placeholder "%s" is stored as null in every optional column', async (placeholder) => {
  const columns = ['lithology', 'age_name', 'age_top_ma', 'age_bottom_ma', 'description', 'color'];

  await importMap(server, [Object.fromEntries(columns.map((column) => [column, placeholder]))]);

  expect(await listUnits(user)).toMatchObject([NAME_ONLY_UNIT]);
});

test.each([
  'Na',
  'Nd',
  'Nonesuch Shale',
  'Gneiss of unknown age',
  'Unnamed unit',
  'No Name Granite',
  '花崗岩',
])('the name "%s" is not a placeholder', async (name) => {
  await importMap(server, [{ name }]);

  expect(listNames(await listUnits(user))).toEqual([name]);
});

test('rows with one name and different ages stay separate units', async () => {
  await importMap(server, [{ age_name: 'Cambrian' }, { age_name: 'Devonian' }]);

  expect(await listUnits(user)).toHaveLength(2);
});

test.each(['#00AAFF', '00aaff', ' #0af ', '0,170,255', '000;170;255', '0 170 255'])(
  'the colour "%s" is stored as #00aaff',
  async (color) => {
    await importMap(server, [{ color }]);

    expect(await listUnits(user)).toMatchObject([{ color: '#00aaff' }]);
  },
);

test.each([
  [152, 145, 145, 152],
  [0, 4600, 0, 4600],
  [0, 0, null, null],
  [145, null, 145, null],
  [null, 152, null, 152],
  ['', ' ', null, null],
  [' 1.17E-2', '2.580000000000000', 0.0117, 2.58],
])(
  'the ages %j and %j are stored as %s and %s',
  async (top, bottom, expectedTop, expectedBottom) => {
    await importMap(server, [{ age_name: 'Jurassic(?)', age_top_ma: top, age_bottom_ma: bottom }]);

    expect(await listUnits(user)).toMatchObject([
      { ageName: 'Jurassic(?)', ageTop_Ma: expectedTop, ageBottom_Ma: expectedBottom },
    ]);
  },
);

test.each([
  [{ name: null }, 'row 2 (NULL): name is blank'],
  [{ name: ' ' }, "row 2 (' '): name is blank"],
  [{ color: 'green' }, `row 2 ('Shale'): color "green" is not hexadecimal`],
  [{ color: '0,0,256' }, `row 2 ('Shale'): color "0,0,256" is not hexadecimal`],
  [{ name: 'no data' }, "row 2 ('no data'): name is blank or a placeholder"],
  [{ age_top_ma: -66 }, "row 2 ('Shale'): age_top_ma -66 is not between 0 and 4600"],
  [{ age_bottom_ma: '~66' }, `row 2 ('Shale'): age_bottom_ma "~66" is not a number`],
])('%o is rejected with its row number', async (row, expectedMessage) => {
  await expect(importMap(server, [{}, row, {}])).rejects.toThrow(expectedMessage);
});

test('a blank citation is rejected', async () => {
  await expect(importMap(server, [{}], ' ')).rejects.toThrow('citation is blank');
});

test('a failed import keeps the previous map and the staged rows', async () => {
  await importMap(server, [{ name: 'Previous' }]);

  await expect(importMap(server, [{}, { name: '' }])).rejects.toThrow('row 2');

  expect(listNames(await listUnits(user))).toEqual(['Previous']);
  expect((await server.pool.query('TABLE geo_unit_import')).rowCount).toBe(2);
});

test('a repeated call finds the table empty and keeps the map', async () => {
  await importMap(server, [{}]);

  await expect(importMap(server, [])).rejects.toThrow('geo_unit_import is empty');

  expect(listNames(await listUnits(user))).toEqual(['Shale']);
});

test('a reload replaces the units of its own source only', async () => {
  await importMap(server, [{ name: 'First edition' }], 'Survey A');
  await importMap(server, [{ name: 'Other map' }], 'Survey B');

  await importMap(server, [{ name: 'Second edition' }], 'Survey A');

  expect(listNames(await listUnits(user)).sort()).toEqual(['Other map', 'Second edition']);
});

test('a unit with unchanged text keeps its ID when it is redrawn', async () => {
  await importMap(server, [{}]);
  const [{ id }] = await listUnits(user);

  await importMap(server, [{ name: 'Added' }, { geometry: formatBox(0.01, 0, 0.02, 0.01) }]);

  expect(await listUnits(user)).toMatchObject([{ name: 'Added' }, { id, distanceKm: 1.114 }]);
});
