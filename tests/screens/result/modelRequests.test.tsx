import { screen } from '@testing-library/react-native';
import { buildRecord } from '../../support/builders';
import { createErrorResponse } from '../../support/fakeApi';
import { enterText, pressButton, renderApp } from '../../support/renderApp';
import { buildTestedRecord } from '../../support/resultBuilders';

describe.each([
  {
    name: 'Retry',
    route: 'POST /investigations/:id/submit',
    createRecord: () => buildRecord({ status: 'failed', result: null, failureCode: 'timeout' }),
    sendRequest: () => pressButton('Retry'),
    progressText: 'Looking closely…',
  },
  {
    name: 'a follow-up',
    route: 'POST /investigations/:id/followups',
    createRecord: () => buildRecord({ mode: 'deep' }),
    async sendRequest() {
      await enterText('Follow-up question', 'Is it quartz?');
      await pressButton('Send follow-up');
    },
    progressText: 'Weighing your question…',
  },
  {
    name: 'a reassessment',
    route: 'POST /investigations/:id/reassessments',
    createRecord: () => buildTestedRecord({ mode: 'deep', choices: { 0: 2 } }),
    sendRequest: () => pressButton('Reassess · 1 follow-up'),
    progressText: 'Reassessing…',
  },
])('$name', ({ route, createRecord, sendRequest, progressText }) => {
  function openWithConsent(hasAiConsent: boolean) {
    const record = createRecord();
    return renderApp(`/investigation/${record.id}`, {
      records: [record],
      profile: { hasAiConsent },
    });
  }

  test('says that the model is busy and that nothing was used', async () => {
    const { api } = await openWithConsent(true);
    api.setHandler(route, () => createErrorResponse(503, 'model_busy', 5));

    await sendRequest();

    expect(screen.getByText(/^The AI model is busy\. Nothing was used/)).toBeOnTheScreen();
  });

  test('after a withdrawal, is sent once the user agrees', async () => {
    await openWithConsent(false);
    await sendRequest();

    await pressButton(/^Agree/);

    expect(screen.getByText(progressText)).toBeOnTheScreen();
  });

  test('after a withdrawal, is not sent when the user declines', async () => {
    const { api } = await openWithConsent(false);
    await sendRequest();

    await pressButton('Not now');

    expect(api.listRequests(route)).toEqual([]);
  });

  test('after a withdrawal on another phone, asks for consent and is repeated', async () => {
    const { serverData } = await openWithConsent(true);
    serverData.profile.hasAiConsent = false;
    await sendRequest();

    await pressButton(/^Agree/);

    expect(screen.getByText(progressText)).toBeOnTheScreen();
  });
});
