import { screen } from '@testing-library/react-native';
import { buildLedgerEntry, buildRecord, PROCESSING } from '../../support/builders';
import { createErrorResponse, throwNetworkError } from '../../support/fakeApi';
import { completeRun, updateServerRecord } from '../../support/fakeInvestigations';
import { openRecord, setAppState } from '../../support/flows';
import { advanceTime, launchApp, pressButton, renderApp } from '../../support/renderApp';
import { createTestContext, type TestContext } from '../../support/testContext';

const BATCH_ROUTE = 'GET /investigations';
const REFRESH_NOTICE = /this may be out of date/;

describe('while the server responds with 500 during a run', () => {
  async function failPolls(durationMs: number) {
    const context = await openRecord(PROCESSING);
    const failPoll = jest.fn(() => createErrorResponse(500, 'internal_error'));
    context.api.setHandler(BATCH_ROUTE, failPoll);
    await advanceTime(durationMs);
    return { context, failPoll };
  }

  test('polls back off to 24 in ten minutes', async () => {
    const { failPoll } = await failPolls(601_000);

    expect(failPoll).toHaveBeenCalledTimes(24);
  });

  test('a notice shows', async () => {
    await failPolls(2000);

    expect(screen.getByText(REFRESH_NOTICE)).toBeOnTheScreen();
  });

  test('the notice goes once a poll succeeds', async () => {
    const { context } = await failPolls(2000);
    completeRun(context);

    context.api.restoreRoute(BATCH_ROUTE);
    await advanceTime(2000);

    expect(screen.queryByText(REFRESH_NOTICE)).toBeNull();
  });
});

test('a first sync that stopped after 50 of 200 records says so after an offline restart', async () => {
  const records = Array.from({ length: 200 }, () => buildRecord());
  const context = await createTestContext({ records });
  context.api.interceptRoute(BATCH_ROUTE, (commitRequest, { query }) =>
    query.ids.includes(records[0].id) ? commitRequest() : throwNetworkError(),
  );
  await launchApp(context);
  screen.unmount();
  context.setOnline(false);

  await launchApp(context, '/fieldbook');

  expect(screen.getByText(/150 records/)).toBeOnTheScreen();
});

test('a record that cannot be parsed is reported as missing', async () => {
  await renderApp('/fieldbook', { records: [buildRecord(), buildRecord({ capturedAt: 'noon' })] });

  expect(await screen.findByText(/^1 record (is )?missing/)).toBeOnTheScreen();
});

describe('a stored record whose update cannot be parsed', () => {
  const MISSING_NOTICE = '1 record missing from this phone';

  async function syncUpdate(context: TestContext, capturedAt: string) {
    updateServerRecord(context, { capturedAt });
    await setAppState('background');
    await setAppState('active');
    await advanceTime(0);
  }

  async function syncUnreadableUpdate() {
    const context = await renderApp('/fieldbook', { records: [buildRecord()] });
    await screen.findByText('Quarry block');
    await syncUpdate(context, 'noon');
    return context;
  }

  test('is reported as missing', async () => {
    await syncUnreadableUpdate();

    expect(await screen.findByText(MISSING_NOTICE)).toBeOnTheScreen();
  });

  test('is no longer reported once a later update is parsed', async () => {
    const context = await syncUnreadableUpdate();
    await screen.findByText(MISSING_NOTICE);

    await syncUpdate(context, '2027-01-08T12:00:00Z');

    expect(screen.queryByText(MISSING_NOTICE)).toBeNull();
  });
});

test('a ledger entry with a new reason is listed', async () => {
  const context = await createTestContext();
  context.serverData.ledger.push(Object.assign(buildLedgerEntry(), { reason: 'promotion' }));

  await launchApp(context, '/store');

  expect(await screen.findByText('Balance adjusted')).toBeOnTheScreen();
});

test('a screen that gains focus shows a change made on another phone', async () => {
  const { serverData } = await renderApp();
  serverData.profile.displayName = 'Inge Lehmann';

  await pressButton('Profile');

  expect(await screen.findByRole('button', { name: 'Name, Inge Lehmann' })).toBeOnTheScreen();
});

test('a screen that cannot refresh says so', async () => {
  const { api } = await renderApp();
  api.setHandler('GET /account', throwNetworkError);

  await pressButton('Profile');

  expect(await screen.findByText(REFRESH_NOTICE)).toBeOnTheScreen();
});
