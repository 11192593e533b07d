import AsyncStorage from '@react-native-async-storage/async-storage';
import { buildRecord, buildResult, USER_ID } from '../../support/builders';
import { delayResponse } from '../../support/fakeApi';
import { createDeferred, createUploadContext, launchSession } from '../../support/uploadContext';
import { restoreWrites, simulateFullDisk } from '../../support/storageFaults';

async function launchWithRecords(recordCount: number) {
  const records = Array.from({ length: recordCount }, () => buildRecord());
  const context = await createUploadContext({ records });
  return { ...(await launchSession(context)), context, records };
}

test('a new phone gets 120 records in three batches', async () => {
  const { context, listRecords } = await launchWithRecords(120);

  expect(listRecords()).toHaveLength(120);
  expect(context.api.listRequests('GET /investigations')).toHaveLength(3);
});

test('a sync with no change is one conditional request, also after a cold start', async () => {
  const { context } = await launchWithRecords(3);
  const earlierCount = context.api.listRequests('GET /(investigations|images).*').length;

  await launchSession(context);

  expect(
    context.api.listRequests('GET /(investigations|images).*').slice(earlierCount),
  ).toMatchObject([
    {
      route: 'GET /investigations/versions',
      headers: { 'If-None-Match': expect.any(String), 'Cache-Control': 'max-age=0' },
    },
  ]);
});

test('an edit on another phone fetches that record alone', async () => {
  const { context, records, syncRecords, listRecords } = await launchWithRecords(3);
  Object.assign(records[1], { version: 2, title: 'Renamed' });

  await syncRecords();

  expect(context.api.listRequests('GET /investigations').slice(1)).toMatchObject([
    { query: { ids: records[1].id } },
  ]);
  expect(listRecords()[1].title).toBe('Renamed');
});

test('a deletion on another phone removes the record and its thumbnail', async () => {
  const { context, syncRecords } = await launchWithRecords(1);
  context.serverData.records = [];

  await syncRecords();

  context.setOnline(false);
  expect((await launchSession(context)).listRecords()).toEqual([]);
  expect(context.services.photoStorage.paths.size).toBe(0);
});

test('a record added here and deleted elsewhere between two syncs is removed despite the 304', async () => {
  const { fieldbookStore, syncRecords, listRecords } = await launchWithRecords(0);
  await fieldbookStore.saveRecords([buildRecord()], 0);

  await syncRecords();

  expect(listRecords()).toEqual([]);
});

test('a record submitted while the version list is in flight is kept', async () => {
  const { context, fieldbookStore, syncRecords, listRecords } = await launchWithRecords(0);
  context.api.setHandler('GET /investigations/versions', async () => {
    await fieldbookStore.saveRecords([buildRecord()], 0);
    return [];
  });

  await syncRecords();

  expect(listRecords()).toHaveLength(1);
});

test('an older version never replaces a newer one', async () => {
  const { records, fieldbookStore, listRecords } = await launchWithRecords(1);

  await fieldbookStore.saveRecords([{ ...records[0], version: 3, title: 'Newer' }], 0);
  await fieldbookStore.saveRecords([{ ...records[0], version: 2, title: 'Older' }], 0);

  expect(listRecords()).toMatchObject([{ title: 'Newer' }]);
});

test('a record deleted while a poll for it is in flight stays deleted', async () => {
  const record = buildRecord({ status: 'processing', result: null });
  const context = await createUploadContext({ records: [record] });
  const { fieldbookStore, listRecords } = await launchSession(context);
  const pollResponse = createDeferred<unknown>();
  context.api.setHandler('GET /investigations', () => pollResponse.promise);
  await jest.advanceTimersByTimeAsync(1000);
  expect(context.api.listRequests('GET /investigations')).toHaveLength(2);

  await fieldbookStore.deleteRecords([record.id]);
  pollResponse.resolve([buildRecord({ id: record.id, version: 2 })]);
  await jest.advanceTimersByTimeAsync(0);

  expect(listRecords()).toEqual([]);
});

test('the late version list of a replaced sync is ignored', async () => {
  const { context, fieldbookStore, syncRecords } = await launchWithRecords(0);
  const delivery = createDeferred();
  context.serverData.records = [buildRecord()];
  context.api.interceptRouteOnce('GET /investigations/versions', delayResponse(delivery.promise));
  void syncRecords();
  await jest.advanceTimersByTimeAsync(0);
  context.serverData.records = [];
  await syncRecords();

  delivery.resolve();
  await jest.advanceTimersByTimeAsync(0);

  expect(fieldbookStore.state.getState().listing?.versions).toEqual([]);
});

test('a failed sync is retried without a tap', async () => {
  const context = await createUploadContext({ records: [buildRecord()] });
  context.api.isReachable = false;
  const { listRecords } = await launchSession(context);
  await jest.advanceTimersByTimeAsync(3_600_000);

  context.api.isReachable = true;
  await jest.advanceTimersByTimeAsync(120_000);

  expect(listRecords()).toHaveLength(1);
});

test('sync retries back off: 2, 4, 8 and 16 seconds apart', async () => {
  const context = await createUploadContext();
  context.api.setHandler('GET /investigations/versions', () => '<html>Log in</html>');
  await launchSession(context);

  await jest.advanceTimersByTimeAsync(59_000);

  expect(context.api.listRequests('GET /investigations/versions')).toHaveLength(5);
});

test('a record that could not be cached is written once storage is free, even offline', async () => {
  const context = await createUploadContext({ records: [buildRecord()] });
  simulateFullDisk();
  await launchSession(context);
  context.setOnline(false);

  restoreWrites();
  await jest.advanceTimersByTimeAsync(2000);

  expect((await launchSession(context)).listRecords()).toHaveLength(1);
});

test('a cached record that cannot be parsed is fetched again', async () => {
  const { context, records } = await launchWithRecords(1);
  await AsyncStorage.setItem(`handlens/v1/${USER_ID}/cache/records/${records[0].id}`, '{"id":');

  const { listRecords } = await launchSession(context);

  expect(listRecords()).toHaveLength(1);
});

test('the first sync of 2,000 records requests the profile once', async () => {
  const records = Array.from({ length: 2000 }, () => buildRecord({ images: [] }));
  const context = await createUploadContext({ records });

  await launchSession(context);

  expect(context.api.listRequests('GET /account')).toHaveLength(1);
});

describe('after a backup is restored', () => {
  test.each([
    ['a lower version', { version: 3, updatedAt: '2027-01-01T00:00:00Z' }],
    ['the same version with other content', { version: 9, updatedAt: '2027-01-10T00:00:00Z' }],
  ])('%s replaces the stored record', async (_name, fields) => {
    const context = await createUploadContext({ records: [buildRecord({ version: 9 })] });
    const { syncRecords, listRecords } = await launchSession(context);
    Object.assign(context.serverData.records[0], fields, { title: 'Restored' });

    await syncRecords();

    expect(listRecords()).toMatchObject([{ title: 'Restored' }]);
  });

  test('a deleted record returns with its thumbnail', async () => {
    const { context, records, syncRecords, listRecords } = await launchWithRecords(1);
    context.serverData.records = [];
    await syncRecords();
    context.serverData.records = records;

    await syncRecords();
    await jest.advanceTimersByTimeAsync(0);

    expect(listRecords()).toHaveLength(1);
    expect(context.services.photoStorage.paths.size).toBe(1);
  });
});

describe('with a newer server', () => {
  async function syncWithFields(fields: object, otherCount = 0) {
    const others = Array.from({ length: otherCount }, () => buildRecord());
    const context = await createUploadContext({ records: [buildRecord(fields), ...others] });
    return (await launchSession(context)).listRecords();
  }

  test('all 120 records sync when one has a new failureCode', async () => {
    expect(await syncWithFields({ failureCode: 'solar_flare' }, 119)).toHaveLength(120);
  });

  test('a record that cannot be parsed blocks no other', async () => {
    expect(await syncWithFields({ title: { en: 'Quarry block' } }, 119)).toHaveLength(119);
  });

  test('new values are stored as received, so that an updated app can read them', async () => {
    const [{ id }] = await syncWithFields({ evidenceType: 'thin_section', weather: 'rain' });

    const json = await AsyncStorage.getItem(`handlens/v1/${USER_ID}/cache/records/${id}`);

    expect(JSON.parse(json!)).toMatchObject({ evidenceType: 'thin_section', weather: 'rain' });
  });

  test.each([
    ['field', { weather: 'rain' }, { title: 'Quarry block' }],
    ['failureCode', { failureCode: 'solar_flare' }, { failureCode: 'internal_error' }],
    ['status', { status: 'archived' }, { status: 'unknown' }],
    ['evidenceType', { evidenceType: 'thin_section' }, { evidenceType: 'unknown' }],
    [
      'hazard',
      { hazardNotices: [{ hazard: 'radioactive', title: 'Radioactive', message: 'Keep away.' }] },
      { hazardNotices: [{ hazard: 'unknown', title: 'Radioactive', message: 'Keep away.' }] },
    ],
    [
      'cap reason',
      { result: { ...buildResult(), confidenceCapReasons: [{ code: 'wet', photoNumbers: [] }] } },
      { result: { confidenceCapReasons: [{ code: 'unknown' }] } },
    ],
  ])('a new %s gets its fallback', async (_name, fields, expected) => {
    expect(await syncWithFields(fields)).toMatchObject([expected]);
  });
});
