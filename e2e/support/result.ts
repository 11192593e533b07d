import type { Page } from '@playwright/test';
import type { AnalysisResult, Investigation } from '@/src/lib/api/generated/types.gen';
import { runInvestigation, setCreditBalance } from './api';
import { expect, type TestUser } from './fixtures';
import { forceRecord } from './forcedStates';
import { getButton, signIn } from './pages';

const SENTENCE = 'Thin laminae inside each bed slope to the right and flatten toward its base. ';

export async function openRecord(page: Page, { id }: Investigation) {
  await signIn(page);
  await page.goto(`/investigation/${id}`);
  await expect(getButton(page, 'More actions')).toBeVisible();
}

export async function openForcedRecord(page: Page, record: Investigation) {
  await forceRecord(page, record);
  await openRecord(page, record);
}

export function getSummary(page: Page) {
  return page.getByTestId('summary');
}

/** Takes the three taps that record a finding. */
export async function saveOutcome(page: Page, testButton: string | RegExp, outcome: string) {
  await getButton(page, testButton).click();
  await page.getByRole('radio', { name: outcome }).click();
  await getButton(page, 'Save finding').click();
  await expect(page.getByTestId('sheet')).toBeHidden();
}

export function replaceResultFields(record: Investigation, fields: Partial<AnalysisResult>) {
  return { ...record, result: { ...record.result!, ...fields } };
}

/** The fake model marks no user's photo, so this gives each observation a point. */
export function addMarks(record: Investigation, points: [x: number, y: number][]) {
  const observationMarks = points.map(([x, y]) => ({ photoNumber: 1, point: { x, y } }));
  return replaceResultFields(record, { observationMarks });
}

/** Returns a Deep Analysis of six photos with as many items and words as the prompts ask for. */
export async function buildFullLengthRecord(user: TestUser) {
  await setCreditBalance(user, 1);
  const record: Investigation = await runInvestigation(user, {
    title: 'Road cut east of Llanfairpwllgwyngyllgogerychwyrndrobwll, second bench, west end',
    evidenceType: 'outcrop',
    mode: 'deep',
    note: 'North wall of the canyon. Is it a dune?',
    lat: 39.6654,
    lon: -105.2057,
    photoNames: ['cross-bedding', 'ripple-marks', 'graded-bed', 'burrows', 'sill', 'dike'],
  });
  const [primary, ...alternatives] = [
    'Aeolian cross-bedded sandstone',
    'Fluvial sandstone',
    'Tidal sandstone',
    'Pyroclastic surge deposit',
  ].map((label) => ({
    ...record.result!.alternatives[0],
    label,
    description: `${SENTENCE}Wind or water piled them up.`,
    reasoning: SENTENCE.repeat(6),
    observationNumbers: [1, 2, 3, 5, 8, 10, 11, 12, 14],
  }));
  return replaceResultFields(record, {
    primary,
    alternatives,
    observations: Array<string>(14).fill(SENTENCE.repeat(2)),
    observationMarks: Array.from({ length: 14 }, (_, index) => ({
      photoNumber: index < 9 ? 1 : index - 7,
      point: { x: 1000 - index * 40, y: index * 55 },
    })),
    limitations: Array<string>(6).fill(SENTENCE.repeat(2)),
    noteAnswer: SENTENCE.repeat(2),
    modelName: 'example-vision-model',
    comparison: SENTENCE.repeat(7),
  });
}
