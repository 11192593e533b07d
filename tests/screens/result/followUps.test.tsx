import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';
import type { FollowUp } from '@/src/lib/api/generated/types.gen';
import { buildFollowUp } from '../../support/builders';
import { loseResponse, throwNetworkError } from '../../support/fakeApi';
import { updateServerRecord } from '../../support/fakeInvestigations';
import { doublePressButton, listRequestBodies, openRecord } from '../../support/flows';
import { advanceTime, enterText, pressButton } from '../../support/renderApp';
import { type TestContext } from '../../support/testContext';

const FOLLOW_UP_ROUTE = 'POST /investigations/:id/followups';
const QUESTION_LABEL = 'Follow-up question';

function openDeepRecord(followUps: FollowUp[] = []) {
  const followUpCount = followUps.filter(({ status }) => status === 'answered').length;
  return openRecord({ mode: 'deep', followUps, followUpCount });
}

async function askQuestion(question: string) {
  await enterText(QUESTION_LABEL, question);
  await pressButton('Send follow-up');
}

async function deliverAnswer(context: TestContext, answer: string) {
  const [followUp] = context.serverData.records[0].followUps;
  const followUps = [buildFollowUp({ ...followUp, status: 'answered', answer })];
  updateServerRecord(context, { followUps, followUpCount: 1 });
  await advanceTime(1000);
}

test('the question field is multiline and sets no line limit', async () => {
  await openDeepRecord();

  expect(screen.getByLabelText(QUESTION_LABEL)).toHaveProp('multiline', true);
  // Android resets a removed numberOfLines to 1, so the prop must never be set.
  expect(screen.getByLabelText(QUESTION_LABEL).props.numberOfLines).toBeUndefined();
});

test('a sent question is shown as pending, and the box is cleared', async () => {
  await openDeepRecord();

  await askQuestion(' It fizzed. ');

  expect(screen.getByText('It fizzed.')).toBeOnTheScreen();
  expect(screen.getByText('Weighing your question…')).toBeOnTheScreen();
  expect(screen.getByLabelText(QUESTION_LABEL)).toHaveDisplayValue('');
});

test('the answer arrives and lowers the count', async () => {
  const context = await openDeepRecord();
  await askQuestion('It fizzed.');

  await deliverAnswer(context, 'That favours limestone.');

  expect(screen.getByText('That favours limestone.')).toBeOnTheScreen();
  expect(screen.getByText('4 of 5 left')).toBeOnTheScreen();
});

test('a double tap sends one question', async () => {
  const { api } = await openDeepRecord();
  await enterText(QUESTION_LABEL, 'It fizzed.');

  await doublePressButton('Send follow-up');

  expect(api.listRequests(FOLLOW_UP_ROUTE)).toHaveLength(1);
});

test.each([
  ['is blank', '  ', []],
  ['is over 500 characters', 'a'.repeat(501), []],
  ['follows a pending one', 'And?', [buildFollowUp({ status: 'pending', answer: null })]],
])('a question that %s cannot be sent', async (_description, question, followUps) => {
  await openDeepRecord(followUps);

  await enterText(QUESTION_LABEL, question);

  expect(screen.getByRole('button', { name: 'Send follow-up' })).toBeDisabled();
});

test('after five answers the box is disabled, with the limit message', async () => {
  await openDeepRecord(Array.from({ length: 5 }, () => buildFollowUp()));

  expect(screen.getByLabelText(QUESTION_LABEL)).toBeDisabled();
  expect(screen.getByText(/reached the limit of 5 follow-ups/)).toBeOnTheScreen();
});

describe('a follow-up that the model failed', () => {
  const failedFollowUp = buildFollowUp({ status: 'failed', answer: null, failureCode: 'timeout' });

  test('it keeps its question and is not counted', async () => {
    await openDeepRecord([failedFollowUp]);

    expect(screen.getByText('Is the grey mineral quartz?')).toBeOnTheScreen();
    expect(screen.getByText(/too long\. This did not use a follow-up\./)).toBeOnTheScreen();
    expect(screen.getByText('5 of 5 left')).toBeOnTheScreen();
  });

  test('Retry asks once when its response is lost and it is pressed again', async () => {
    const { api, serverData } = await openDeepRecord([failedFollowUp]);
    api.interceptRouteOnce(FOLLOW_UP_ROUTE, (commitRequest) => {
      api.isReachable = false;
      loseResponse(commitRequest);
    });
    await pressButton('Retry');
    api.isReachable = true;

    await pressButton('Retry');

    expect(serverData.acceptedRequests.size).toBe(1);
    expect(screen.getByText('Weighing your question…')).toBeOnTheScreen();
  });

  test('Retry sends the question under a new ID', async () => {
    const context = await openDeepRecord([failedFollowUp]);

    await pressButton('Retry');

    const [{ id, question }] = listRequestBodies(context, FOLLOW_UP_ROUTE);
    expect(question).toBe('Is the grey mineral quartz?');
    expect(id).not.toBe(failedFollowUp.id);
  });
});

describe('a question whose request got no response', () => {
  async function askWithoutResponse() {
    const context = await openDeepRecord();
    context.api.setHandler(FOLLOW_UP_ROUTE, throwNetworkError);
    await askQuestion('It fizzed.');
    return context;
  }

  test('it stays in the box, with the reason', async () => {
    await askWithoutResponse();

    expect(screen.getByLabelText(QUESTION_LABEL)).toHaveDisplayValue('It fizzed.');
    expect(screen.getByText(/can’t be reached/)).toBeOnTheScreen();
  });

  test('it is sent again under the same ID', async () => {
    const context = await askWithoutResponse();

    await pressButton('Send follow-up');

    const [firstBody, secondBody] = listRequestBodies(context, FOLLOW_UP_ROUTE);
    expect(secondBody).toEqual(firstBody);
  });
});

describe('a question that a later sync shows as asked', () => {
  async function askAndSync() {
    const { api } = await openDeepRecord();
    api.interceptRouteOnce(FOLLOW_UP_ROUTE, (commitRequest) => {
      api.isReachable = false;
      loseResponse(commitRequest);
    });
    await askQuestion('It fizzed.');
    api.isReachable = true;
    await advanceTime(5000);
  }

  test('it leaves the box', async () => {
    await askAndSync();

    expect(screen.getByLabelText(QUESTION_LABEL)).toHaveDisplayValue('');
  });

  test('its error is gone', async () => {
    await askAndSync();

    expect(screen.queryByText(/can’t be reached/)).toBeNull();
  });
});

describe('going back with an unsent question', () => {
  async function typeAndGoBack() {
    await openDeepRecord();
    await enterText(QUESTION_LABEL, 'It fizzed.');
    await pressButton('Back');
  }

  test('Cancel keeps the question', async () => {
    await typeAndGoBack();

    await pressButton('Cancel');

    expect(screen.getByLabelText(QUESTION_LABEL)).toHaveDisplayValue('It fizzed.');
  });

  test('Discard leaves the screen', async () => {
    await typeAndGoBack();

    await pressButton('Discard');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });
});

describe('scrolling', () => {
  function reportLayout(text: string) {
    jest
      .mocked(View.prototype.measureLayout)
      .mockImplementation((_ancestor, onSuccess) => onSuccess(0, 2000, 390, 200));
    fireEvent(screen.getByText(text), 'layout');
  }

  test('an answer that arrives is scrolled to below the stage bar', async () => {
    const context = await openDeepRecord();
    await askQuestion('It fizzed.');

    await deliverAnswer(context, 'That favours limestone.');
    reportLayout('That favours limestone.');

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 1992, animated: true });
  });

  test('an earlier answer does not move the screen', async () => {
    await openDeepRecord([buildFollowUp({ answer: 'That favours quartz.' })]);

    reportLayout('That favours quartz.');

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 0, animated: true });
  });
});
