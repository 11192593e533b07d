import { createDraftEntry } from '@/src/lib/fieldbook/entryList';
import { addGeoUnit, findAttachmentBlocker } from '@/src/lib/fieldbook/attachments';
import { buildDraft } from '../../support/builders';
import { buildGeoUnit, DAKOTA_GROUP } from '../../support/geoUnits';

test('a draft stores one copy of a unit, without its geometry', () => {
  const draft = addGeoUnit(addGeoUnit(buildDraft(), DAKOTA_GROUP), DAKOTA_GROUP);
  expect(draft.geoUnits).toEqual([
    {
      id: 'dakota-group',
      name: 'Dakota Group',
      lithology: 'sandstone, mudstone',
      description: 'Floodplain mudstone with channel sandstone.',
      sourceCitation: 'Example Survey 2020',
      ageName: 'Early Cretaceous',
      ageTop_Ma: 100.5,
      ageBottom_Ma: 113,
      color: '#7db45b',
    },
  ]);
});

test.each([
  [49, null],
  [50, 'full'],
])('a draft with %i units has the blocker %s', (unitCount, expectedBlocker) => {
  const geoUnits = Array.from({ length: unitCount }, (_, index) =>
    buildGeoUnit({ id: `${index}` }),
  );
  const entry = createDraftEntry(buildDraft({ geoUnits }));
  expect(findAttachmentBlocker(entry, 'dakota-group', true)).toBe(expectedBlocker);
});

test('a draft whose submit has no response accepts no unit', () => {
  const draft = buildDraft({ status: { kind: 'locked', run: null } });
  expect(findAttachmentBlocker(createDraftEntry(draft), 'dakota-group', true)).toBe('locked');
});
