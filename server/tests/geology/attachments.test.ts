import { beforeEach, describe, expect, test } from 'vitest';
import {
  createInvestigation,
  getInvestigation,
  runInvestigation,
} from '../support/investigations.js';
import { signInUser } from '../support/users.js';
import {
  attachUnit,
  detachUnit,
  formatBox,
  importMap,
  listNames,
  listUnits,
  startMapServer,
} from './maps.js';

const server = await startMapServer();
const user = await signInUser(server);
let shale;
let basalt;

beforeEach(async () => {
  await importMap(server, [
    {
      lithology: 'shale',
      age_name: 'Campanian',
      age_top_ma: 72,
      age_bottom_ma: 83,
      description: 'Marine.',
      color: '#a6d84a',
    },
    { name: 'Basalt', geometry: formatBox(0.01, 0, 0.02, 0.01) },
  ]);
  [shale, basalt] = await listUnits(user);
});

async function saveDraft(fields = {}) {
  return (await createInvestigation(user, fields).expect(200)).body;
}

describe('attaching and removing', () => {
  test('an attachment copies the unit and raises the version', async () => {
    const draft = await saveDraft();

    const { body } = await attachUnit(user, draft.id, shale.id).expect(200);

    expect(body.version).toBe(2);
    expect(body.mapContexts).toMatchObject([
      {
        geoUnitId: shale.id,
        name: 'Shale',
        lithology: 'shale',
        ageName: 'Campanian',
        ageTop_Ma: 72,
        ageBottom_Ma: 83,
        description: 'Marine.',
        color: '#a6d84a',
        sourceCitation: 'Survey A',
      },
    ]);
  });

  test('attaching a unit again changes nothing', async () => {
    const draft = await saveDraft({ geoUnitIds: [shale.id] });

    expect((await attachUnit(user, draft.id, shale.id)).body).toEqual(draft);
  });

  test('an unknown unit gets 404 geo_unit_not_found', async () => {
    const { body } = await attachUnit(user, (await saveDraft()).id, 'unknown').expect(404);

    expect(body.code).toBe('geo_unit_not_found');
  });

  test('the 51st attachment gets 409 and is not stored', async () => {
    const rows = Array.from({ length: 50 }, (_, index) => ({
      name: `Unit ${index}`,
      geometry: formatBox(9, -1, 11, 1),
    }));
    await importMap(server, rows, 'Survey B');
    const [lastId, ...geoUnitIds] = (await listUnits(user, { lon: 10 })).map(({ id }) => id);
    const draft = await saveDraft({ geoUnitIds });
    await attachUnit(user, draft.id, lastId).expect(200);

    const { body } = await attachUnit(user, draft.id, shale.id).expect(409);

    expect(body.code).toBe('map_context_limit');
    expect((await getInvestigation(user, draft.id)).mapContexts).toHaveLength(50);
  });

  test('a removal drops one attachment and can be repeated', async () => {
    const draft = await saveDraft({ geoUnitIds: [basalt.id, shale.id] });

    const { body } = await detachUnit(user, draft.id, draft.mapContexts[0].id).expect(200);

    expect(listNames(body.mapContexts)).toEqual(['Shale']);
    expect((await detachUnit(user, draft.id, draft.mapContexts[0].id)).body).toEqual(body);
  });

  test('a reload that rewrites or drops units leaves their attachments whole', async () => {
    const investigation = await runInvestigation(user, { geoUnitIds: [shale.id, basalt.id] });

    await importMap(server, [{ description: 'Revised.' }]);

    expect(listNames(investigation.mapContexts)).toEqual(['Basalt', 'Shale']);
    expect(await getInvestigation(user, investigation.id)).toEqual(investigation);
  });
});

describe('geoUnitIds of a draft', () => {
  test('unknown and duplicate IDs are skipped', async () => {
    const draft = await saveDraft({ geoUnitIds: [shale.id, 'unknown', shale.id] });

    expect(listNames(draft.mapContexts)).toEqual(['Shale']);
  });

  test.each([
    ['reloaded with a new colour', () => importMap(server, [{ color: '#000000' }])],
    ['removed', () => server.pool.query('DELETE FROM geo_units')],
  ])('a unit is attached as the user saw it after its map is %s', async (_change, changeMap) => {
    await changeMap();

    const draft = await saveDraft({ geoUnitIds: [shale.id] });

    expect(draft.mapContexts).toMatchObject([{ name: 'Shale', color: '#a6d84a' }]);
  });

  test('a repeated create replaces the attachments', async () => {
    const { id } = await saveDraft({ geoUnitIds: [shale.id] });

    const draft = await saveDraft({ id, geoUnitIds: [basalt.id] });

    expect(listNames(draft.mapContexts)).toEqual(['Basalt']);
  });

  test('a repeated create without geoUnitIds removes the attachments', async () => {
    const { id } = await saveDraft({ geoUnitIds: [shale.id] });

    expect((await saveDraft({ id })).mapContexts).toEqual([]);
  });

  test('a repeated create with the same IDs changes nothing, even after a reload', async () => {
    const draft = await saveDraft({ geoUnitIds: [shale.id, basalt.id] });
    await importMap(server, [{ name: 'Basalt' }]);

    expect(await saveDraft({ id: draft.id, geoUnitIds: [basalt.id, shale.id] })).toEqual(draft);
  });

  test('a create repeated after the submit leaves the attachments alone', async () => {
    const investigation = await runInvestigation(user, { geoUnitIds: [shale.id] });

    expect(await saveDraft({ id: investigation.id, geoUnitIds: [basalt.id] })).toEqual(
      investigation,
    );
  });
});

describe('another account', () => {
  test.each([
    ['read', (other, { id }) => other.api.get(`/investigations/${id}`)],
    ['add', (other, { id }) => attachUnit(other, id, basalt.id)],
    ['remove', (other, { id, mapContexts }) => detachUnit(other, id, mapContexts[0].id)],
    ['replace', (other, { id }) => createInvestigation(other, { id, geoUnitIds: [basalt.id] })],
  ])('cannot %s attachments', async (_action, sendRequest) => {
    const draft = await saveDraft({ geoUnitIds: [shale.id] });

    await sendRequest(await signInUser(server), draft).expect(404);

    expect(await getInvestigation(user, draft.id)).toEqual(draft);
  });

  test('cannot remove an attachment through an investigation of its own', async () => {
    const draft = await saveDraft({ geoUnitIds: [shale.id] });
    const other = await signInUser(server);
    const otherDraft = (await createInvestigation(other).expect(200)).body;

    await detachUnit(other, otherDraft.id, draft.mapContexts[0].id).expect(200);

    expect(await getInvestigation(user, draft.id)).toEqual(draft);
  });
});
