import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { FollowUp, Investigation } from '@/src/lib/api/generated/types.gen';
import { runInvestigation, setCreditBalance } from '../support/api';
import { expect, test, type TestUser } from '../support/fixtures';
import { forceRecord } from '../support/forcedStates';
import { askFollowUp, getButton, getVisibleText, signIn } from '../support/pages';
import { captureScreen, scrollToSection } from '../support/screenshots';

const LONG_TITLE =
  'Road cut east of Llanfairpwllgwyngyllgogerychwyrndrobwll, second bench, west end';
const LONG_LABEL = 'Garnet-staurolite-kyanite mica schist with retrograde chlorite';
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
    question: 'What do the glassy grains tell us?',
    answer: null,
    status: 'pending',
    failureCode: null,
    createdAt,
    ...fields,
  };
}

async function openNewestRecord(page: Page) {
  await signIn(page);
  await page.getByTestId('entry-row').click();
}

async function openForcedRecord(page: Page, record: Investigation) {
  await forceRecord(page, record);
  await openNewestRecord(page);
}

const STATES_WITHOUT_RESULT: [string, string, Partial<Investigation>][] = [
  ['observing', 'Looking closely…', { status: 'processing' }],
  [
    'interpreting',
    'Weighing the evidence…',
    { status: 'processing', pendingObservations: ['Pale and dark bands alternate.', LONG_TEXT] },
  ],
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
    await expect(getVisibleText(page, expectedText)).toBeVisible();
    await captureScreen(page, `result-${name}`);
  });
}

test('a Quick Scan', async ({ page, user }) => {
  await runInvestigation(user);
  await openNewestRecord(page);
  await expect(getVisibleText(page, 'Best fit')).toBeVisible();
  await captureScreen(page, 'result-quick');
  await scrollToSection(page, 'Your notes');
  await captureScreen(page, 'result-quick-end');
  await getButton(page, 'Back').click();
  await expect(page.getByTestId('entry-row')).toBeVisible();
  await captureScreen(page, 'home');
});

test('a Deep Analysis with a finding and a follow-up', async ({ page, user }) => {
  await runDeepAnalysis(user);
  await openNewestRecord(page);
  await expect(getVisibleText(page, 'Best fit')).toBeVisible();
  await captureScreen(page, 'result-top');

  await getButton(page, /^Show observation/)
    .first()
    .click();
  await scrollToSection(page, 'Interpretation');
  await captureScreen(page, 'result-interpretation');

  await getButton(page, /^Record what you found/)
    .first()
    .click();
  await page.getByLabel('What you saw or measured').fill('Rounded, glassy grains.');
  await captureScreen(page, 'result-finding');
  await getButton(page, 'Save').click();
  await expect(page.getByTestId('dialog')).toBeHidden();
  await scrollToSection(page, 'Limitations');
  await captureScreen(page, 'result-verification');

  await askFollowUp(page, 'What do the glassy grains tell us?');
  await expect(page.getByText(/A real answer says/)).toBeInViewport();
  await captureScreen(page, 'result-follow-up');
});

test('the overlays of a result', async ({ page, user }) => {
  await runDeepAnalysis(user);
  await openNewestRecord(page);
  await getButton(page, 'Open photo 1 of 3').click();
  await expect(page.getByTestId('photo-viewer')).toBeVisible();
  await captureScreen(page, 'result-viewer');

  const photo = page.getByTestId('photo-viewer').locator('img').first();
  const fittedWidth = page.viewportSize()?.width ?? 0;
  // On a busy machine, two clicks can be too far apart to count as a double tap.
  await expect(async () => {
    await page.getByTestId('photo-viewer').dblclick();
    await captureScreen(page, 'result-viewer-zoomed');
    expect((await photo.boundingBox())?.width).toBeGreaterThan(2 * fittedWidth);
  }).toPass({ timeout: 30_000 });
  await getButton(page, 'Close').click();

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
  const record = await runDeepAnalysis(user);
  const observations = Array<string>(14).fill(LONG_TEXT);
  const candidate = {
    label: LONG_LABEL,
    confidence: 'medium' as const,
    reasoning: LONG_TEXT.repeat(2),
    observationNumbers: [1, 2, 3, 5, 8, 10, 11, 12, 14],
  };
  await openForcedRecord(page, {
    ...record,
    title: LONG_TITLE,
    note: `${LONG_TEXT.repeat(3)}https://example.com/${'section'.repeat(12)}`,
    result: record.result && {
      ...record.result,
      observations,
      primary: candidate,
      alternatives: [candidate],
    },
    followUpCount: 5,
    followUps: Array.from({ length: 5 }, () =>
      buildFollowUp(record, { status: 'answered', answer: LONG_TEXT.repeat(3) }),
    ),
  });
  await expect(getVisibleText(page, /reached the limit of 5 follow-ups/)).toBeVisible();
  await captureScreen(page, 'result-long-top');
  for (const [title, name] of [
    ['Interpretation', 'interpretation'],
    ['Alternatives', 'alternatives'],
    ['Your notes', 'notes'],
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
