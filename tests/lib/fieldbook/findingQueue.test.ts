import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import type { FindingRequest } from '@/src/lib/api/generated/types.gen';
import { isFindingQueued } from '@/src/lib/fieldbook/queuedFindings';
import { createRecordActions } from '@/src/lib/queries/recordActions';
import { buildResult } from '../../support/builders';
import { createErrorResponse, loseResponse, throwNetworkError } from '../../support/fakeApi';
import { updateServerRecord } from '../../support/fakeInvestigations';
import { buildTest, buildTestedRecord } from '../../support/resultBuilders';
import { simulateFullDisk } from '../../support/storageFaults';
import { createDeferred, createUploadContext, launchSession } from '../../support/uploadContext';

const FINDING_ROUTE = 'PUT /investigations/.*/findings/:stepIndex';
const FIZZES = { kind: 'outcome', outcomeIndex: 0 } as const;

/** Syncs a record with one test, whose finding on the server is `choices[0]`, and goes offline. */
async function launchOffline(choices = {}) {
  const verificationTests = [buildTest('Acid', { Fizzes: [1], 'No reaction': [2] })];
  const record = buildTestedRecord({ mode: 'deep', result: { verificationTests }, choices });
  const step = { resultId: record.result.id, stepIndex: 0 };
  const context = await createUploadContext({ records: [record] });
  const session = await launchSession(context);
  const actions = createRecordActions(session, record.id);
  context.setOnline(false);

  async function reconnect() {
    context.setOnline(true);
    await jest.advanceTimersByTimeAsync(0);
  }
  const setFinding = (request: FindingRequest | null, expectedText = '') =>
    actions.setFinding(step, request, expectedText);
  return { ...session, context, record, actions, setFinding, reconnect };
}

async function listFindingKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.includes('/findings/'));
}

test.each<[FindingRequest, string | null]>([
  [FIZZES, 'Fizzes'],
  [{ kind: 'other', text: 'It smoked.' }, 'It smoked.'],
  [{ kind: 'unclear' }, null],
])('the offline finding %j is in the record at once, as queued', async (request, text) => {
  const { setFinding, listRecords } = await launchOffline();

  await setFinding(request);

  expect(listRecords()[0].findings).toMatchObject([{ testName: 'Acid', text, isQueued: true }]);
});

test('a queued finding replaces the one on the server', async () => {
  const { setFinding, listRecords } = await launchOffline({ 0: 1 });

  await setFinding(FIZZES);

  expect(listRecords()[0].findings).toMatchObject([{ text: 'Fizzes' }]);
});

test('clearing offline removes the finding at once', async () => {
  const { setFinding, listRecords } = await launchOffline({ 0: 1 });

  await setFinding(null);

  expect(listRecords()[0].findings).toEqual([]);
});

test('a clearing is sent on reconnection', async () => {
  const { record, setFinding, reconnect } = await launchOffline({ 0: 1 });
  await setFinding(null);

  await reconnect();

  expect(record.findings).toEqual([]);
});

test('only the last change of a step is sent', async () => {
  const { context, setFinding, reconnect } = await launchOffline();
  await setFinding({ kind: 'unclear' });
  await setFinding(FIZZES);

  await reconnect();

  expect(context.api.listRequests(FINDING_ROUTE)).toMatchObject([{ body: FIZZES }]);
});

test('a step that changes twice expects the text that the server had', async () => {
  const { context, setFinding, reconnect } = await launchOffline();
  await setFinding({ kind: 'other', text: 'It smoked.' }, 'It hissed.');
  await setFinding(FIZZES, 'It smoked.');

  await reconnect();

  expect(context.api.listRequests(FINDING_ROUTE)).toMatchObject([
    { query: { expectedText: 'It hissed.' } },
  ]);
});

test('a sent finding is no longer queued', async () => {
  const { setFinding, reconnect, listRecords } = await launchOffline();
  await setFinding(FIZZES);

  await reconnect();

  expect(listRecords()[0].findings.map(isFindingQueued)).toEqual([false]);
});

test('a change made while the earlier finding is in flight is sent after it', async () => {
  const { context, record, setFinding, reconnect } = await launchOffline();
  const delivery = createDeferred();
  context.api.interceptRouteOnce(FINDING_ROUTE, (commitRequest) =>
    delivery.promise.then(commitRequest),
  );
  await setFinding({ kind: 'unclear' });
  await reconnect();

  await setFinding(FIZZES);
  delivery.resolve();
  await jest.advanceTimersByTimeAsync(0);

  expect(record.findings).toMatchObject([{ text: 'Fizzes' }]);
});

test('a finding whose response was lost leaves the queue after a retry', async () => {
  const { context, setFinding, reconnect, listRecords } = await launchOffline();
  context.api.interceptRouteOnce(FINDING_ROUTE, loseResponse);
  await setFinding(FIZZES);

  await reconnect();
  await jest.advanceTimersByTimeAsync(2000);

  expect(listRecords()[0].findings.map(isFindingQueued)).toEqual([false]);
});

test.each([
  ['a reconnection', (isActive: boolean) => onlineManager.setOnline(isActive)],
  ['a return to the foreground', (isActive: boolean) => focusManager.setFocused(isActive)],
])('%s does not shorten a Retry-After', async (_name, setActive) => {
  const { context, setFinding, reconnect } = await launchOffline();
  context.api.setHandler(FINDING_ROUTE, () => createErrorResponse(429, 'rate_limited', 600));
  await setFinding(FIZZES);
  await reconnect();

  setActive(false);
  setActive(true);
  await jest.advanceTimersByTimeAsync(599_000);

  expect(context.api.listRequests(FINDING_ROUTE)).toHaveLength(1);
});

test('a finding of a superseded result is sent to that result', async () => {
  const { context, record, setFinding, reconnect } = await launchOffline();
  const { result } = record;
  await setFinding(FIZZES);
  updateServerRecord(context, { result: buildResult(), previousResults: [result] });

  await reconnect();

  expect(record.findings).toMatchObject([{ resultId: result.id, text: 'Fizzes' }]);
});

test('a finding that cannot be stored is rejected, and does not count', async () => {
  const { setFinding, listRecords } = await launchOffline();
  simulateFullDisk();

  await expect(setFinding(FIZZES)).rejects.toMatchObject({ code: 'storage_failed' });
  expect(listRecords()[0].findings).toEqual([]);
});

test('a queued finding survives a restart', async () => {
  const { context, setFinding } = await launchOffline();
  await setFinding(FIZZES);

  const { listRecords } = await launchSession(context);

  expect(listRecords()[0].findings).toMatchObject([{ text: 'Fizzes', isQueued: true }]);
});

test('a queued finding survives a sign-out', async () => {
  const { record, signOut, signIn, setFinding, reconnect } = await launchOffline();
  await setFinding(FIZZES);
  await signOut();
  await reconnect();

  await signIn();

  expect(record.findings).toMatchObject([{ text: 'Fizzes' }]);
});

test('a queued finding survives a 401', async () => {
  const { context, record, signIn, setFinding, reconnect } = await launchOffline();
  context.api.interceptRouteOnce(FINDING_ROUTE, () => createErrorResponse(401, 'unauthorized'));
  await setFinding(FIZZES);
  await reconnect();

  await signIn();

  expect(record.findings).toMatchObject([{ text: 'Fizzes' }]);
});

test('a queued finding is erased with a record that another phone deleted', async () => {
  const { context, setFinding, reconnect } = await launchOffline();
  await setFinding(FIZZES);
  context.serverData.records = [];

  await reconnect();

  expect(await listFindingKeys()).toEqual([]);
});

test('a finding that the server rejects as invalid stays queued', async () => {
  const { context, setFinding, reconnect, listRecords } = await launchOffline();
  context.api.setHandler(FINDING_ROUTE, () => createErrorResponse(400, 'invalid_request'));
  await setFinding(FIZZES);

  await reconnect();

  expect(listRecords()[0].findings).toMatchObject([{ text: 'Fizzes', isQueued: true }]);
});

describe('a finding in backoff', () => {
  async function launchInBackoff() {
    const session = await launchOffline();
    session.context.api.interceptRouteOnce(FINDING_ROUTE, throwNetworkError);
    await session.setFinding(FIZZES);
    await session.reconnect();
    return session;
  }

  test.each(['askFollowUp', 'requestReassessment'] as const)(
    'is sent before %s',
    async (action) => {
      const { context, actions } = await launchInBackoff();

      await actions[action]('Why?');

      const methods = context.api
        .listRequests('(PUT|POST) .*')
        .map(({ route }) => route.split(' ')[0]);
      expect(methods).toEqual(['PUT', 'PUT', 'POST']);
    },
  );

  test('blocks a reassessment while it cannot be sent', async () => {
    const { context, actions } = await launchInBackoff();
    context.api.setHandler(FINDING_ROUTE, throwNetworkError);

    await expect(actions.requestReassessment()).rejects.toMatchObject({ code: 'unreachable' });
    expect(context.serverData.acceptedRequests.size).toBe(0);
  });

  test('is erased with its record', async () => {
    const { actions } = await launchInBackoff();

    await actions.deleteRecord(jest.fn());

    expect(await listFindingKeys()).toEqual([]);
  });

  test('is erased with the account', async () => {
    const session = await launchInBackoff();

    await session.sessionStore.deleteAccount(session);

    expect(await listFindingKeys()).toEqual([]);
  });
});
