import { randomUUID } from 'node:crypto';
import type { FollowUp, Investigation } from '@/src/lib/api/generated/types.gen';
import { runInvestigation, setCreditBalance } from '../support/api';
import { expect, test, type TestUser } from '../support/fixtures';
import { askFollowUp, getButton, getVisibleText, signIn } from '../support/pages';
import {
  addMarks,
  buildFullLengthRecord,
  getSummary,
  openForcedRecord,
  openRecord,
  replaceResultFields,
  saveOutcome,
} from '../support/result';
import { captureScreen, scrollToSection } from '../support/screenshots';

const LONG_TEXT = 'Thin laminae inside each bed slope to the right and flatten toward its base. ';

async function runDeepAnalysis(user: TestUser): Promise<Investigation> {
  await setCreditBalance(user, 2);
  return runInvestigation(user, {
    title: 'Canyon wall, stop 4',
    evidenceType: 'outcrop',
    mode: 'deep',
    note: 'North wall of the canyon. Feels gritty.',
    lat: 39.6654,
    lon: -105.2057,
    photoNames: ['cross-bedding', 'ripple-marks', 'graded-bed'],
  });
}

function buildFollowUp({ id, createdAt }: Investigation, fields: Partial<FollowUp>): FollowUp {
  return {
    id: randomUUID(),
    investigationId: id,
    kind: 'question',
    question: 'What do the glassy grains tell us?',
    answer: null,
    status: 'pending',
    failureCode: null,
    createdAt,
    ...fields,
  };
}

const STATES_WITHOUT_RESULT: [string, string, Partial<Investigation>][] = [
  ['observing', 'Looking closely…', { status: 'processing' }],
  [
    'interpreting',
    'Weighing the evidence…',
    {
      status: 'processing',
      pendingObservations: ['Pale and dark bands alternate.', LONG_TEXT],
      pendingObservationMarks: [
        { photoNumber: 1, point: null },
        { photoNumber: 1, point: { x: 600, y: 400 } },
      ],
    },
  ],
  ['saved', 'Your determination', { status: 'draft' }],
  ['saved-without-photo', 'Tufa', { status: 'draft', images: [], determination: 'Tufa' }],
  ['failed', 'The analysis took too long', { status: 'failed', failureCode: 'timeout' }],
  [
    'hazard',
    'No geology could be made out',
    {
      status: 'failed',
      failureCode: 'unusable_evidence',
      hazardNotices: [
        {
          hazard: 'possible_ordnance',
          title: 'This could be ordnance or white phosphorus',
          message: 'Do not touch it. Move away and call the emergency services.',
        },
      ],
    },
  ],
];

for (const [name, expectedText, fields] of STATES_WITHOUT_RESULT) {
  test(`a run in the state "${name}"`, async ({ page, user }) => {
    const record = await runInvestigation(user, { title: 'Summit float', photoNames: ['gneiss'] });
    await openForcedRecord(page, { ...record, result: null, ...fields });
    await expect(getVisibleText(page, expectedText).first()).toBeVisible();
    await captureScreen(page, `result-${name}`);
  });
}

test('a marked Quick Scan', async ({ page, user }) => {
  const record = await runInvestigation(user, { photoNames: ['oolite'] });
  await openForcedRecord(
    page,
    addMarks(record, [
      [320, 670],
      [683, 187],
      [585, 632],
    ]),
  );
  await captureScreen(page, 'result-quick');

  await getButton(page, 'Mark 1').click();
  await expect(page.getByTestId('spotlight')).toBeVisible();
  await captureScreen(page, 'result-viewer-feature');
  await getButton(page, 'Close').click();

  await getButton(page, 'Open photo 1 of 1').click({ position: { x: 10, y: 10 } });
  await captureScreen(page, 'result-viewer');
  await getButton(page, 'Close').click();

  await page.getByRole('tab', { name: 'Interpretation' }).click();
  await captureScreen(page, 'result-interpretation');
  await scrollToSection(page, 'Your notes');
  await captureScreen(page, 'result-quick-end');
});

test('the tests and determination of a Quick Scan', async ({ page, user }) => {
  await openRecord(page, await runInvestigation(user));
  await getButton(page, 'Check it: hand lens').click();
  await captureScreen(page, 'result-test-open');
  await page.getByRole('radio', { name: 'Glassy' }).click();
  await captureScreen(page, 'result-test');
  await getButton(page, 'Save finding').click();
  await expect(getSummary(page)).toContainText('Still possible');
  await captureScreen(page, 'result-still-possible');

  await page.context().setOffline(true);
  await saveOutcome(page, 'Check it: scratch hardness', 'Whole grains');
  await captureScreen(page, 'result-queued');
  await page.context().setOffline(false);
  await expect(getVisibleText(page, 'Queued')).toHaveCount(0);
  await captureScreen(page, 'result-favoured');

  await getButton(page, 'Record your determination').click();
  await page.getByRole('radio', { name: 'Arkose' }).click();
  await captureScreen(page, 'result-determination');
  await getButton(page, 'Save').click();
  await expect(page.getByTestId('dialog')).toBeHidden();
  await captureScreen(page, 'result-determined');

  await page.getByRole('tab', { name: 'Verification' }).click();
  await captureScreen(page, 'result-verification');
});

test('a Deep Analysis that is reassessed and questioned', async ({ page, user }) => {
  await setCreditBalance(user, 1);
  const photoNames = ['granite', 'diorite'];
  await openRecord(page, await runInvestigation(user, { mode: 'deep', photoNames }));
  await saveOutcome(page, 'Check it: hand lens', 'Dull and powdery');
  await captureScreen(page, 'result-none-fits');

  await getSummary(page).getByRole('button', { name: 'Reassess' }).click();
  await expect(getSummary(page)).toContainText('Best fit after 1 test');
  await captureScreen(page, 'result-reassessed');
  await page.getByRole('tab', { name: 'Verification' }).click();
  await captureScreen(page, 'result-reassessed-verification');
  await getButton(page, /^Granite, \d/).click();
  await captureScreen(page, 'result-earlier');
  await page
    .getByTestId('sheet')
    .getByRole('button', { name: /Hand lens/ })
    .click();
  await captureScreen(page, 'result-earlier-test');
  await getButton(page, 'Clear finding').click();
  await expect(page.getByTestId('sheet')).toHaveText([/^Best fit on/]);
  await getButton(page, 'Close sheet').click();
  await scrollToSection(page, 'Your earlier tests');
  await captureScreen(page, 'result-earlier-cleared');

  await askFollowUp(page, 'What do the glassy grains tell us?');
  await expect(page.getByText(/A real answer says/)).toBeInViewport();
  await captureScreen(page, 'result-follow-up');
});

test('a hazard that disables a step', async ({ page, user }) => {
  const record = await runInvestigation(user, { note: '#possible_toxic_mineral' });
  const [safeTest] = record.result.verificationTests;
  const verificationTests = [safeTest, { ...safeTest, name: 'Dilute acid', isDisabled: true }];
  await openForcedRecord(page, replaceResultFields(record, { verificationTests }));
  await captureScreen(page, 'result-toxic');
  await getButton(page, /Not safe here/).click();
  await captureScreen(page, 'result-disabled-step');
});

test('a result without marks or outcomes', async ({ page, user }) => {
  const record: Investigation = await runInvestigation(user);
  const { id: resultId, primary, alternatives, verificationTests, createdAt } = record.result!;
  const note = { id: randomUUID(), investigationId: record.id, text: 'Glassy grains.', createdAt };
  await openForcedRecord(page, {
    ...replaceResultFields(record, {
      primary: { ...primary, description: null },
      alternatives: alternatives.map((candidate) => ({ ...candidate, description: null })),
      verificationTests: verificationTests.map((step) => ({ ...step, outcomes: [] })),
    }),
    userObservations: [{ ...note, resultId, verificationStepIndex: 0 }],
  });
  await captureScreen(page, 'result-unmarked');
  await scrollToSection(page, 'Alternatives');
  await captureScreen(page, 'result-unmarked-steps');
});

test('the menu of a result', async ({ page, user }) => {
  await openRecord(page, await runInvestigation(user));
  await getButton(page, 'More actions').click();
  await expect(getButton(page, 'Delete investigation')).toBeInViewport();
  await captureScreen(page, 'result-menu');

  await getButton(page, 'Report this answer').click();
  await page.getByLabel('What is wrong or offensive?').fill('This is a concrete wall.');
  await captureScreen(page, 'result-report');
  await getButton(page, 'Send report').click();
  await expect(getButton(page, 'Done')).toBeInViewport();
  await captureScreen(page, 'result-report-sent');
});

test('failed and pending follow-ups', async ({ page, user }) => {
  const record = await runDeepAnalysis(user);
  const followUps = [buildFollowUp(record, { status: 'failed', failureCode: 'model_unavailable' })];
  await openForcedRecord(page, { ...record, followUps });
  await page.getByLabel('Follow-up question').fill(LONG_TEXT);
  await scrollToSection(page, 'Follow-ups');
  await expect(getButton(page, 'Retry')).toBeInViewport();
  await captureScreen(page, 'result-follow-up-failed');

  await getButton(page, 'Send follow-up').click();
  await expect(getVisibleText(page, 'Weighing your question…')).toBeInViewport();
  await captureScreen(page, 'result-follow-up-pending');
});

test('the longest texts, at the follow-up limit', async ({ page, user }) => {
  const record = await buildFullLengthRecord(user);
  await openForcedRecord(page, {
    ...record,
    note: `${LONG_TEXT.repeat(3)}https://example.com/${'section'.repeat(12)}`,
    followUpCount: 5,
    followUps: Array.from({ length: 5 }, () =>
      buildFollowUp(record, { status: 'answered', answer: LONG_TEXT.repeat(3) }),
    ),
  });
  await expect(getVisibleText(page, /reached the limit of 5 follow-ups/)).toBeVisible();
  await captureScreen(page, 'result-long-top');
  for (const [title, name] of [
    ['Interpretation', 'interpretation'],
    ['Limitations', 'limitations'],
    ['Comparison', 'comparison'],
  ]) {
    await scrollToSection(page, title);
    await captureScreen(page, `result-long-${name}`);
  }
});

test('a link to a deleted investigation', async ({ page }) => {
  await signIn(page);
  await page.goto(`/investigation/${randomUUID()}`);
  await expect(getVisibleText(page, 'Not in your Fieldbook')).toBeVisible();
  await captureScreen(page, 'result-missing');
});
