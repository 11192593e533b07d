import { screen } from '@testing-library/react-native';
import type { FailureCode, Investigation } from '@/src/lib/api/generated/types.gen';
import { buildImage } from '../../support/builders';
import { createErrorResponse, hangRequest, loseResponse } from '../../support/fakeApi';
import { completeRun, UPLOAD_ROUTES } from '../../support/fakeInvestigations';
import {
  DISCLAIMER_PATTERN,
  doublePressButton,
  listRequestBodies,
  openRecord,
} from '../../support/flows';
import { advanceTime, pressButton, renderApp } from '../../support/renderApp';

function openFailedRecord(failureCode: FailureCode, fields: Partial<Investigation> = {}) {
  return openRecord({ status: 'failed', result: null, mode: 'deep', failureCode, ...fields });
}

test.each<[FailureCode, string]>([
  ['timeout', 'The analysis took too long'],
  ['unusable_evidence', 'No geology could be made out'],
  ['invalid_output', 'The answer failed our checks'],
  ['model_refused', 'The AI model declined to answer'],
  ['model_unavailable', 'The AI model is unavailable'],
  ['insufficient_credit', 'Your credit was refunded during the analysis'],
  ['internal_error', 'Something went wrong on our side'],
])('%s is explained, free of charge and can be retried', async (failureCode, expectedTitle) => {
  await openFailedRecord(failureCode);

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  expect(screen.getByText(/^No credit was used/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
});

test('a failed Quick Scan says that no scan was used', async () => {
  await openFailedRecord('timeout', { mode: 'quick' });

  expect(screen.getByText(/^No scan was used/)).toBeOnTheScreen();
});

test('a failed run shows the disclaimer', async () => {
  await openFailedRecord('timeout');

  expect(screen.getByText(DISCLAIMER_PATTERN)).toBeOnTheScreen();
});

test('unusable evidence comes with advice for a new photo', async () => {
  await openFailedRecord('unusable_evidence');

  expect(screen.getByText(/For a new photo/)).toBeOnTheScreen();
});

test('unusable evidence leads to a new form', async () => {
  await openFailedRecord('unusable_evidence');

  await pressButton('Take a new photo');

  expect(screen.getByRole('heading', { name: 'New investigation' })).toBeOnTheScreen();
});

test('a hazard replaces the advice for a new photo', async () => {
  await openFailedRecord('unusable_evidence', {
    hazardNotices: [{ hazard: 'possible_ordnance', title: 'Ordnance', message: 'Move away.' }],
  });

  expect(screen.getByText('Move away.')).toBeOnTheScreen();
  expect(screen.queryByText(/a new photo/)).toBeNull();
});

test('Retry runs the stored photos again', async () => {
  const image = buildImage();
  const context = await openFailedRecord('timeout', { images: [image] });

  await pressButton('Retry');

  expect(listRequestBodies(context, 'POST .*')).toMatchObject([{ imageIds: [image.id] }]);
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

test('a double tap on Retry starts one run', async () => {
  const { api } = await openFailedRecord('timeout');

  await doublePressButton('Retry');

  expect(api.listRequests('POST /investigations/:id/submit')).toHaveLength(1);
});

test.each([
  [402, 'insufficient_credit', 'Go to Store'],
  [402, 'quota_exhausted', /no free Quick Scans left/],
  [429, 'rate_limited', /limit for this hour/],
  [409, 'unknown_code', 'Something went wrong. Please try again.'],
])('a Retry rejected with %i %s shows %s', async (status, code, expectedText) => {
  const { api } = await openFailedRecord('timeout');
  api.setHandler('POST /investigations/:id/submit', () => createErrorResponse(status, code));

  await pressButton('Retry');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a Retry that awaits its response does not claim that no credit was used', async () => {
  const { api } = await openFailedRecord('timeout');
  api.setHandler(UPLOAD_ROUTES.submit, hangRequest);

  await pressButton('Retry');

  expect(screen.getByText(/^Everything you added is saved/)).toBeOnTheScreen();
});

describe('a Retry that loses its response and the connection', () => {
  async function retryWithoutResponse() {
    const context = await openFailedRecord('timeout');
    context.api.interceptRouteOnce(UPLOAD_ROUTES.submit, (commitRequest) => {
      context.api.isReachable = false;
      loseResponse(commitRequest);
    });
    await pressButton('Retry');
    return context;
  }

  test('no longer claims that no credit was used', async () => {
    await retryWithoutResponse();

    expect(screen.getByText(/^Everything you added is saved/)).toBeOnTheScreen();
    expect(screen.queryByText(/No credit was used/)).toBeNull();
  });

  test('shows the result once the server is reachable', async () => {
    const context = await retryWithoutResponse();
    completeRun(context);

    context.api.isReachable = true;
    await advanceTime(5000);

    expect(screen.getByRole('heading', { name: 'Granite' })).toBeOnTheScreen();
  });
});

test('the demand for a credit is gone after a visit to the Store', async () => {
  const { serverData } = await openFailedRecord('timeout');
  serverData.profile.creditBalance = 0;
  await pressButton('Retry');
  await pressButton('Go to Store');
  serverData.profile.creditBalance = 3;

  await pressButton('Back');

  expect(screen.queryByText(/needs 1 credit/)).toBeNull();
});

test('a link to an unknown investigation leads back to Home', async () => {
  await renderApp('/investigation/unknown');
  expect(screen.getByText('Not in your Fieldbook')).toBeOnTheScreen();

  await pressButton('Go back');

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});
