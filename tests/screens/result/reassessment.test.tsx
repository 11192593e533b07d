import { fireEvent, screen, within } from '@testing-library/react-native';
import { buildFollowUp, PROCESSING } from '../../support/builders';
import { updateServerRecord } from '../../support/fakeInvestigations';
import { openRecord } from '../../support/flows';
import { advanceTime, pressButton, pressControl } from '../../support/renderApp';
import {
  buildCandidate,
  buildTestableResult,
  buildTestedRecord,
} from '../../support/resultBuilders';
import type { TestContext } from '../../support/testContext';

const FAILED_REASSESSMENT = {
  kind: 'reassessment',
  status: 'failed',
  answer: null,
  failureCode: 'timeout',
} as const;

function openContradictedRecord(fields: Parameters<typeof buildTestedRecord>[0] = {}) {
  return openRecord(buildTestedRecord({ mode: 'deep', choices: { 0: 0, 1: 1 }, ...fields }));
}

function getSummaryButton(name: string) {
  return within(screen.getByTestId('summary')).getByRole('button', { name });
}

async function startReassessment() {
  const context = await openContradictedRecord();
  fireEvent.press(getSummaryButton('Reassess · 1 follow-up'));
  await advanceTime(0);
  return context;
}

async function completeReassessment(context: TestContext) {
  const { result, findings, followUps } = context.serverData.records[0];
  updateServerRecord(context, {
    result: buildTestableResult({ primary: buildCandidate('Skarn'), priorFindings: findings }),
    previousResults: [result!],
    followUps: [{ ...followUps[0], status: 'answered', answer: 'Best fit: Skarn.' }],
    followUpCount: 1,
  });
  await advanceTime(1000);
}

test('the new result becomes the best fit after the tests', async () => {
  await completeReassessment(await startReassessment());

  expect(screen.getByTestId('summary')).toHaveTextContent(/^Best fit after 2 tests.*Skarn/);
});

test('the new result lists the findings that it was made with', async () => {
  await completeReassessment(await startReassessment());

  expect(screen.getByRole('heading', { name: 'Your earlier tests' })).toBeOnTheScreen();
  expect(screen.getByText('The steel skids')).toBeOnTheScreen();
});

test('another reassessment is not offered without new evidence', async () => {
  await completeReassessment(await startReassessment());

  expect(screen.queryByRole('button', { name: /^Reassess/ })).toBeNull();
});

test('the earlier result opens by its date, with its findings', async () => {
  await completeReassessment(await startReassessment());

  await pressButton('Limestone, 9 Jan, 09:38');

  expect(await screen.findByTestId('sheet')).toHaveTextContent(
    /Why it could be Limestone\..*Dilute acidIt fizzes at once.*Hand lensNot done/,
  );
});

describe('a finding of the earlier result', () => {
  async function openEarlierTest() {
    const context = await startReassessment();
    await completeReassessment(context);
    await pressButton(/The steel skids/);
    return context;
  }

  async function openStepOfEarlierResult() {
    await completeReassessment(await startReassessment());
    await pressButton('Limestone, 9 Jan, 09:38');
    await pressButton(/It fizzes at once/);
  }

  test('can be cleared', async () => {
    const { serverData } = await openEarlierTest();

    await pressButton('Clear finding');

    expect(serverData.records[0].findings).toMatchObject([{ text: 'It fizzes at once' }]);
    expect(screen.getByText('Cleared This result used: The steel skids')).toBeOnTheScreen();
  });

  test('makes a reassessment available again when it is cleared', async () => {
    await openEarlierTest();

    await pressButton('Clear finding');

    expect(screen.getByRole('button', { name: 'Reassess · 1 follow-up' })).toBeOnTheScreen();
  });

  test('shows its change above the text that the result used', async () => {
    await openEarlierTest();

    await pressControl('radio', 'I couldn’t tell');
    await pressButton('Save finding');

    expect(screen.getByText('I couldn’t tell This result used: The steel skids')).toBeOnTheScreen();
  });

  test('opens in a sheet that replaces the sheet of its result', async () => {
    await openStepOfEarlierResult();

    expect(screen.getByTestId('sheet')).toHaveTextContent(/^Test A of 3Dilute acid/);
  });

  test('returns to the sheet of its result when it is saved', async () => {
    await openStepOfEarlierResult();

    await pressControl('radio', 'No fizz');
    await pressButton('Save finding');

    expect(await screen.findByTestId('sheet')).toHaveTextContent(
      /^Best fit on .*Dilute acidNo fizz/,
    );
  });
});

test('a finding inherited from a Quick Scan is read-only', async () => {
  const { findings } = buildTestedRecord({ choices: { 0: 2 } });

  await openRecord(buildTestedRecord({ findings, result: { priorFindings: findings } }));

  expect(screen.getByText('No fizz')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /No fizz/ })).toBeNull();
});

test('a test sheet that is open when the new result arrives saves to its own result', async () => {
  const context = await startReassessment();
  await pressButton(/Hand lens/);
  await pressControl('radio', 'No rhombs');
  await completeReassessment(context);

  await pressButton('Save finding');

  const { findings, previousResults } = context.serverData.records[0];
  expect(findings.at(-1)).toMatchObject({ resultId: previousResults[0].id, text: 'No rhombs' });
});

test('a failed reassessment says that it used no follow-up, and can be repeated', async () => {
  await openContradictedRecord({ followUps: [buildFollowUp(FAILED_REASSESSMENT)] });

  expect(screen.getByTestId('summary')).toHaveTextContent(/This did not use a follow-up\./);
  expect(getSummaryButton('Reassess · 1 follow-up')).toBeEnabled();
});

test.each([
  ['before', '2027-01-08T12:00:00Z', 0],
  ['after', '2027-01-10T12:00:00Z', 1],
])(
  'a reassessment that failed %s the result (%s) gives %i Reassess buttons',
  async (_order, createdAt, expectedCount) => {
    const followUps = [buildFollowUp({ ...FAILED_REASSESSMENT, createdAt })];

    await openRecord(buildTestedRecord({ mode: 'deep', followUps }));

    expect(screen.queryAllByRole('button', { name: /^Reassess/ })).toHaveLength(expectedCount);
  },
);

test('Reassess is disabled at the follow-up limit', async () => {
  await openContradictedRecord({ followUpCount: 5 });

  expect(getSummaryButton('Reassess · no follow-ups left')).toBeDisabled();
});

test('a Deep Analysis in progress shows the findings that it inherited', async () => {
  const { findings } = buildTestedRecord({ choices: { 0: 2 } });

  await openRecord({ ...PROCESSING, mode: 'deep', findings });

  expect(screen.getByText('No fizz')).toBeOnTheScreen();
});
