import { listPracticeChallenges } from '@/src/lib/api/challenges';
import { createApiClient } from '@/src/lib/api/client';
import { listGeoUnits } from '@/src/lib/api/geology';
import { getLedgerPage, listCreditPacks } from '@/src/lib/api/store';
import { buildLedgerEntry } from '../support/builders';
import { buildChallenge } from '../support/challengeBuilders';
import { installFakeApi } from '../support/fakeApi';
import { DAKOTA_GROUP } from '../support/geoUnits';

const INVALID_ITEM = { id: 'newer-format' };

function createListClient(route: string, items: unknown[]) {
  installFakeApi({ [route]: () => items });
  return createApiClient('https://api.example.com');
}

function lookUpUnits(items: unknown[]) {
  const api = createListClient('GET /geounits', items);
  return listGeoUnits(api, { lat: 40, lon: -105 }, new AbortController().signal);
}

test('a practice question that cannot be parsed blocks no other', async () => {
  const items = [INVALID_ITEM, buildChallenge({ topic: 'Folds' })];
  const api = createListClient('GET /challenges/practice', items);

  expect(await listPracticeChallenges(api)).toMatchObject([{ topic: 'Folds' }]);
});

test('a credit pack that cannot be parsed blocks no other', async () => {
  const items = [INVALID_ITEM, { id: 'credits_3', creditCount: 3 }];
  const api = createListClient('GET /store/packs', items);

  expect(await listCreditPacks(api)).toEqual([{ id: 'credits_3', creditCount: 3 }]);
});

test('a full ledger page with an entry that cannot be parsed has a next page', async () => {
  const entries = Array.from({ length: 49 }, () => buildLedgerEntry());
  const api = createListClient('GET /store/history', [INVALID_ITEM, ...entries]);

  expect(await getLedgerPage(api, 1)).toMatchObject({ entries: { length: 49 }, nextPage: 2 });
});

test('a map unit that cannot be parsed blocks no other', async () => {
  expect(await lookUpUnits([INVALID_ITEM, DAKOTA_GROUP])).toMatchObject([{ id: 'dakota-group' }]);
});

test('a list of which no item can be parsed is an error, not an empty list', async () => {
  await expect(lookUpUnits([INVALID_ITEM])).rejects.toMatchObject({ code: 'unexpected' });
});
