import type { Investigation } from '@/src/lib/api/generated/types.gen';
import { createRecordEntry } from '@/src/lib/fieldbook/entries';
import { createDraftEntry } from '@/src/lib/fieldbook/entryList';
import { buildSearchIndex, EMPTY_FILTER, searchEntries } from '@/src/lib/fieldbook/search';
import { buildDraft, buildRecord, NOW } from '../../support/builders';
import { buildMapContext, DAKOTA_GROUP } from '../../support/geoUnits';
import { buildTestedRecord } from '../../support/resultBuilders';

function searchRecord(fields: Partial<Investigation>, query: string) {
  const index = buildSearchIndex([createRecordEntry(buildRecord(fields))]);
  return searchEntries(index, { ...EMPTY_FILTER, query });
}

test.each([
  ['Grès d’Annot', "gres d'annot"],
  ["Gres d'Annot", 'GRÈS D’ANNOT'],
  ['Gre\u0300s', 'grès'],
  ['Sør-Trøndelag', 'sor trondelag'],
  ['Þingvellir', 'thingvellir'],
  ['Łysa Góra', 'lysa gora'],
  ['Weißjura', 'weissjura'],
  ['İznik, Kırşehir', 'iznik kirsehir'],
  ['CaCO₃ vein', 'caco3'],
  ['Cross bedded', 'cross-bedded'],
  ['84–87 m', '84-87'],
  ['花崗岩の露頭', '花崗岩'],
  ['Canyon wall, stop 4', '  stop   canyon '],
  ['Sample (b)?', '(b)?'],
  ['Grès d’Annot', 'd´annot'],
  ['جَبَل', 'جبل'],
  ['جبل', 'جَبَل'],
  ['جـبـل', 'جبل'],
  ['حجر أسود', 'اسود'],
  ['صخرة', 'صخره'],
  ['کانی', 'كاني'],
  ['سنگ\u200cها', 'سنگها'],
  ['בַּזֶּלֶת', 'בזלת'],
  ['אבנים', 'אבן'],
  ['ܛܘܼܪܵܐ', 'ܛܘܪܐ'],
  ['पहाड़', 'पहाड'],
  ['ताँबा', 'तांबा'],
  ['Σχιστόλιθος', 'ΣΧΙΣΤΟΛΙΘΟΣ'],
  ['Чёрный сла́нец', 'черный сланец'],
  ['チャート', 'ちゃーと'],
  ['ｶﾞﾗｽ', 'ガラス'],
  ['화강암'.normalize('NFD'), '화강암'],
  ['موقع ١٢', '12'],
  ['Stop 12', '١٢'],
  ['ایستگاه ۱۲', '12'],
  ['स्थल ९०', '90'],
  ['จุด ๑๒', '12'],
  ['地点１２', '12'],
  ['٣٫٥ م', '3.5'],
  ['Garnet schist, stop 2', '"garnet schist"'],
  ['Garnet schist', '“garnet schist”'],
  ['Garnet schist', '‘garnet schist’'],
  ['Garnet schist', '„garnet schist“'],
  ['Garnet schist', '« garnet schist »'],
  ['Garnet  schist', '"garnet sch'],
  ['Garnet schist by the ford', 'ford "garnet schist"'],
  ['Grès d’Annot', "'gres d'annot'"],
  ['花崗岩の露頭', '「花崗岩」'],
  ['Stop 30, near stop 3', '"stop 3"'],
  ['A 6" bed', '6"'],
  ['Sample #4', '#4'],
  ['Stop 3', 'Stop 03'],
  ['Stop 3', 'Stop #3'],
  ['Stop 3', 'stop3'],
  ['Stop 03', 'stop 0'],
  ['Garnet schist', 'garnet schist.'],
  ['Garnet schist', 'schist?'],
  ['Garnet schist', 'schist ?'],
  ['St Bees', 'St. Bees'],
  ['St. Bees', '"st bees"'],
  ['Smith’s quarry', 'smiths'],
  ['Smiths quarry', "smith's"],
  ['A 5 cm vein', '5cm'],
  ['Granite?', '?'],
  ['Float 🪨', '🪨'],
])('the title "%s" is found by "%s"', (title, query) => {
  expect(searchRecord({ title }, query)).toHaveLength(1);
});

test.each([
  ['Schist without garnet', '"garnet schist"'],
  ['Stop 30', '"stop 3"'],
  ['A 0.05 m vein', '0.5'],
  ['Float', 'float 🪨'],
  ['Metagranite', '"granite"'],
  ['ガラス', 'カラス'],
  ['강', '가'],
  ['слой', 'слои'],
  ['कूल', 'कल'],
  ['หิน', 'หน'],
  ['ป่า', 'ปา'],
])('the title "%s" is not found by "%s"', (title, query) => {
  expect(searchRecord({ title, result: null }, query)).toEqual([]);
});

test.each([
  ['note', { note: 'Below the footbridge' }, 'footbridge'],
  ['tags', { tags: ['float', 'thesis'] }, 'thesis'],
  ['tag, typed with a hash', { tags: ['tufa'] }, '#tufa'],
  ['note, across a line break', { note: 'Garnet\nschist' }, '"garnet schist"'],
  ['determination', { determination: 'Oolitic chert' }, 'chert'],
  ['findings', buildTestedRecord({ choices: { 1: 1 } }), 'skids'],
  ['favoured alternative', buildTestedRecord({ choices: { 1: 1 } }), 'chert'],
  ['map units', { mapContexts: [buildMapContext(DAKOTA_GROUP)] }, 'dakota'],
  ['best fit', {}, 'granite'],
  [
    'observation notes',
    {
      userObservations: [
        {
          id: '1',
          investigationId: '1',
          text: 'No fizz',
          verificationStepIndex: 0,
          createdAt: NOW,
        },
      ],
    },
    'fizz',
  ],
])('a record is found by its %s', (_field, fields, query) => {
  expect(searchRecord(fields, query)).toHaveLength(1);
});

test.each([
  ['only one of two words', 'quarry basalt'],
  ['an alternative', 'syenite'],
  ['a regular expression', '.*'],
  ['a tag that is only a word of its title', '#quarry'],
  ['a phrase that spans two fields', '"block granite"'],
])('a record is not found by %s', (_name, query) => {
  expect(searchRecord({ title: 'Quarry block' }, query)).toEqual([]);
});

function searchTitles(records: Partial<Investigation>[], query: string) {
  const index = buildSearchIndex(records.map((fields) => createRecordEntry(buildRecord(fields))));
  return searchEntries(index, { ...EMPTY_FILTER, query }).map(({ title }) => title);
}

test('"Stop 3" is the first match among 200 stops', () => {
  const records = Array.from({ length: 200 }, (_, index) => ({ title: `Stop ${200 - index}` }));

  expect(searchTitles(records, 'Stop 3')[0]).toBe('Stop 3');
});

test.each(['Stop 3, by the bridge', 'Canyon wall, stop 3', 'Stop 03', 'Stop #3', 'Stop3'])(
  'the title "%s" ranks above "Stop 30"',
  (title) => {
    expect(searchTitles([{ title: 'Stop 30' }, { title }], 'stop 3')).toEqual([title, 'Stop 30']);
  },
);

test.each(['Stop 03', 'Stop #3', 'stop3', 'Stop 3.'])(
  '"%s" ranks Stop 3 above Stop 30',
  (query) => {
    expect(searchTitles([{ title: 'Stop 30' }, { title: 'Stop 3' }], query)).toEqual([
      'Stop 3',
      'Stop 30',
    ]);
  },
);

test('a match in the title ranks above a match in a note', () => {
  const records = [{ title: 'Stop 9', note: 'As at stop 3' }, { title: 'Ford, stop 3' }];

  expect(searchTitles(records, 'stop 3')).toEqual(['Ford, stop 3', 'Stop 9']);
});

test.each(['', 'stop', '""'])('equal matches for "%s" keep the order of the list', (query) => {
  const records = [{ title: 'Stop 2' }, { title: 'Stop 3' }, { title: 'Stop 1' }];

  expect(searchTitles(records, query)).toEqual(['Stop 2', 'Stop 3', 'Stop 1']);
});

test('a draft is found by its note', () => {
  const index = buildSearchIndex([createDraftEntry(buildDraft({ note: 'Veins by the bridge' }))]);

  expect(searchEntries(index, { ...EMPTY_FILTER, query: 'veins' })).toHaveLength(1);
});
