import { act, screen } from '@testing-library/react-native';
import {
  buildDraft,
  buildFollowUp,
  buildRecord,
  buildResult,
  PROCESSING,
} from '../../support/builders';
import { createErrorResponse, hangRequest } from '../../support/fakeApi';
import { updateServerRecord } from '../../support/fakeInvestigations';
import { doublePressButton, openForm, setAppState } from '../../support/flows';
import {
  advanceTime,
  enterText,
  launchApp,
  pressButton,
  pressControl,
  renderApp,
} from '../../support/renderApp';
import { createTestContext, type TestContext } from '../../support/testContext';

const EMPTY_TITLE = 'No investigations yet — start one';

describe('counters', () => {
  test('they show the scans left and the credit balance', async () => {
    await renderApp('/', { profile: { quickScansRemaining: 3, creditBalance: 1 } });

    expect(screen.getByLabelText('3 free Quick Scans left this week')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^1 Deep Analysis credit\./ })).toBeOnTheScreen();
  });

  test('a queued scan is subtracted, as in the form', async () => {
    const { services } = await openForm({ quickScansRemaining: 4 });
    act(() => services.connectivity.setOnline(false));
    await pressButton('Camera');
    await pressButton('Submit · free');

    await pressButton('Back');

    expect(screen.getByText('3 free scans left')).toBeOnTheScreen();
  });

  test('the credit of a running Deep Analysis is subtracted, with the reason', async () => {
    const records = [buildRecord({ ...PROCESSING, mode: 'deep' })];

    await renderApp('/', { profile: { creditBalance: 3 }, records });

    expect(screen.getByText('2 Deep credits')).toBeOnTheScreen();
    expect(screen.getByText('Left after your queued and running analyses')).toBeOnTheScreen();
  });

  test('the reset date and local time are shown when no scan is left', async () => {
    await renderApp('/', { profile: { quickScansRemaining: 0 } });

    expect(screen.getByText('Resets Mon 11 Jan (Mon 00:00, your time)')).toBeOnTheScreen();
  });

  test('a failed refresh is reported', async () => {
    const { api } = await renderApp('/fieldbook', { records: [buildRecord()] });
    api.setHandler('GET /account', () => createErrorResponse(500, 'internal_error'));

    await pressControl('tab', 'Home');

    expect(await screen.findByText(/this may be out of date/)).toBeOnTheScreen();
  });

  test('a run that completes while Home is open updates its row and the counter', async () => {
    const context = await renderApp('/', { records: [buildRecord(PROCESSING)] });
    updateServerRecord(context, { status: 'complete', result: buildResult() });
    context.serverData.profile.quickScansRemaining = 3;

    await advanceTime(1000);

    expect(screen.getByText('Granite')).toBeOnTheScreen();
    expect(screen.getByLabelText('3 free Quick Scans left this week')).toBeOnTheScreen();
  });
});

describe('recent investigations', () => {
  test('the three newest are listed, newest first', async () => {
    const records = [2, 4, 1, 3].map((day) =>
      buildRecord({ title: `Stop ${day}`, createdAt: `2027-01-0${day}T12:00:00.000Z` }),
    );

    await renderApp('/', { records });

    const titles = screen.getAllByText(/^Stop/).map((title) => title.props.children);
    expect(titles).toEqual(['Stop 4', 'Stop 3', 'Stop 2']);
  });

  test('the latest find leads with its name, and names the next test', async () => {
    await renderApp('/', { records: [buildRecord({ title: 'Rock, 9 Jan, 09:38' })] });

    expect(screen.getByTestId('entry-row')).toHaveTextContent(
      /Medium.*Granite.*Best fit · not tested.*Next: scratch hardness/,
    );
  });

  test('a find with a determination still names the next test', async () => {
    await renderApp('/', { records: [buildRecord({ determination: 'Diorite' })] });

    expect(screen.getByText('Next: scratch hardness')).toBeOnTheScreen();
  });

  test('a stop without a photo has a card with its note', async () => {
    const record = buildRecord({ status: 'draft', result: null, images: [], note: 'Dip 38' });

    await renderApp('/', { records: [record] });

    expect(screen.getByTestId('entry-row')).toHaveTextContent(/Saved.*Quarry block.*Dip 38/);
  });

  test('"See all" opens the Fieldbook without an earlier search', async () => {
    await renderApp('/fieldbook', { records: [buildRecord()] });
    await enterText('Search the Fieldbook', 'kimberlite');
    await pressControl('tab', 'Home');

    await pressButton('See all');

    expect(screen.getByLabelText('Search the Fieldbook')).toHaveDisplayValue('');
  });

  test('a partial sync says that records are missing', async () => {
    const context = await createTestContext({ records: [buildRecord()], drafts: [buildDraft()] });
    context.api.setHandler('GET /investigations', () => createErrorResponse(500, 'internal_error'));

    await launchApp(context);

    expect(await screen.findByText('1 record missing from this phone')).toBeOnTheScreen();
  });

  test('the empty state waits for the first sync', async () => {
    const context = await createTestContext();
    context.api.setHandler('GET /investigations/versions', hangRequest);

    await launchApp(context);

    expect(screen.getByRole('heading', { name: 'Recent' })).toBeOnTheScreen();
    expect(screen.queryByText(EMPTY_TITLE)).toBeNull();
  });

  test('a failed first sync is not shown as an empty Fieldbook', async () => {
    const context = await createTestContext();
    const response = createErrorResponse(500, 'internal_error');
    context.api.setHandler('GET /investigations/versions', () => response);

    await launchApp(context);

    expect(screen.getByText('Your Fieldbook didn’t load')).toBeOnTheScreen();
    expect(screen.queryByText(EMPTY_TITLE)).toBeNull();
  });
});

test('a double tap on New investigation opens one form', async () => {
  await renderApp();

  await doublePressButton('New investigation');
  await pressButton('Close');

  expect(screen.getByText(EMPTY_TITLE)).toBeOnTheScreen();
});

describe('polling', () => {
  async function countPollsInThreeSeconds({ api }: TestContext) {
    const initialCount = api.listRequests('GET /investigations').length;
    await advanceTime(3000);
    return api.listRequests('GET /investigations').length - initialCount;
  }

  function renderPendingRun() {
    return renderApp('/', { records: [buildRecord(PROCESSING)] });
  }

  test('a pending run is polled every second', async () => {
    const context = await renderPendingRun();

    expect(await countPollsInThreeSeconds(context)).toBe(3);
  });

  test('a pending follow-up is polled every second', async () => {
    const followUps = [buildFollowUp({ status: 'pending', answer: null })];
    const context = await renderApp('/', { records: [buildRecord({ mode: 'deep', followUps })] });

    expect(await countPollsInThreeSeconds(context)).toBe(3);
  });

  test('a complete record is not polled', async () => {
    const context = await renderApp('/', { records: [buildRecord()] });

    expect(await countPollsInThreeSeconds(context)).toBe(0);
  });

  test('it stops when the run fails', async () => {
    const context = await renderPendingRun();

    updateServerRecord(context, { status: 'failed', failureCode: 'timeout' });

    expect(await countPollsInThreeSeconds(context)).toBe(1);
  });

  test('it continues with backoff after a failed poll', async () => {
    const context = await renderPendingRun();

    context.api.setHandler('GET /investigations', () => createErrorResponse(500, 'internal_error'));

    expect(await countPollsInThreeSeconds(context)).toBe(2);
  });

  test('it stops in the background', async () => {
    const context = await renderPendingRun();

    await setAppState('background');

    expect(await countPollsInThreeSeconds(context)).toBe(0);
  });

  test('it resumes in the foreground', async () => {
    const context = await renderPendingRun();
    await setAppState('background');
    await advanceTime(5000);

    await setAppState('active');

    expect(await countPollsInThreeSeconds(context)).toBe(3);
  });

  test('it stops without a connection', async () => {
    const context = await renderPendingRun();

    act(() => context.services.connectivity.setOnline(false));

    expect(await countPollsInThreeSeconds(context)).toBe(0);
  });
});
