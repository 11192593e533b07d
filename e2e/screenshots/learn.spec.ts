import type { Page } from '@playwright/test';
import type { Challenge } from '@/src/lib/api/generated/types.gen';
import { zTodayChallenge } from '@/src/lib/api/generated/zod.gen';
import { runInvestigation } from '../support/api';
import { queryDatabase } from '../support/database';
import { API_URL } from '../support/environment';
import { expect, test, type TestUser } from '../support/fixtures';
import { getChallengeCard, selectAnswers, submitAnswers } from '../support/learn';
import { getButton, getVisibleText, openTab, signIn } from '../support/pages';
import { captureScreen, scrollToSection } from '../support/screenshots';

const TODAY_URL = `${API_URL}/challenges/today*`;
const PRACTICE_URL = `${API_URL}/challenges/practice`;
const ATTEMPT_URL = `${API_URL}/challenges/*/attempts`;

/** Serves a fixed starter question as the daily one, because the rotation's order is random. */
async function stubDailyChallenge(page: Page, user: TestUser, { isLate = false } = {}) {
  const challenges: Challenge[] = await (await user.api.get(PRACTICE_URL)).json();
  const today = zTodayChallenge.parse({
    ...challenges.find(({ title }) => title === 'Read this road cut'),
    date: '2027-01-09',
    streak: 3,
    isReview: false,
    completedDates: ['2027-01-06', '2027-01-07', '2027-01-08'],
  });
  await page.clock.setSystemTime(isLate ? '2027-01-10T02:00' : '2027-01-09T09:41');
  await page.route(TODAY_URL, (route) => route.fulfill({ json: today }));
  await page.route(ATTEMPT_URL, async (route) => {
    today.attempt = { ...(await (await route.fetch()).json()), isLate };
    today.streak = isLate ? 0 : 4;
    if (!isLate) today.completedDates.push(today.date);
    await route.fulfill({ json: { ...today.attempt, streak: today.streak } });
  });
  return today;
}

async function openLearn(page: Page) {
  await signIn(page);
  await openTab(page, 'Learn');
}

test('the daily challenge, from Home to Learn', async ({ page, user }) => {
  await runInvestigation(user);
  await stubDailyChallenge(page, user);
  await signIn(page);
  await expect(getChallengeCard(page)).toContainText('3-day streak');
  await captureScreen(page, 'home-challenge');
  await getChallengeCard(page).click();
  await expect(getButton(page, 'Choose 1 of 4')).toBeDisabled();
  await captureScreen(page, 'challenge-observation');
  await selectAnswers(page, [2, 2]);
  await captureScreen(page, 'challenge-interpretation');
  await getButton(page, 'Next').click();
  await submitAnswers(page, [1]);
  await expect(page.getByLabel('Streak: 4 days')).toBeVisible();
  await captureScreen(page, 'challenge-score');
  await scrollToSection(page, 'Verification');
  await captureScreen(page, 'challenge-explanations');
  await getButton(page, 'Keep practising').click();
  await expect(page.getByLabel('Saturday, today, done')).toBeVisible();
  await captureScreen(page, 'learn-completed');
  await openTab(page, 'Home');
  await expect(getChallengeCard(page)).toContainText('Scored 2 of 3');
  await captureScreen(page, 'home-challenge-completed');
});

test('practice, with the longest starter question', async ({ page, user }) => {
  await stubDailyChallenge(page, user);
  await openLearn(page);
  await expect(getButton(page, 'Igneous, 0 of 6 done')).toBeVisible();
  await captureScreen(page, 'learn');
  await scrollToSection(page, 'Practice');
  await captureScreen(page, 'learn-practice');
  await getButton(page, /^Sedimentary/).click();
  await getButton(page, /^At the foot of a crag/).click();
  await selectAnswers(page, [3]);
  await captureScreen(page, 'practice-longest');
  await submitAnswers(page, [1, 2, 1]);
  await expect(getButton(page, 'Next question')).toBeVisible();
  await captureScreen(page, 'practice-score');
  await getButton(page, 'Close').click();
  await expect(getButton(page, 'At the foot of a crag, Scored 3 of 3')).toBeVisible();
  await captureScreen(page, 'practice-topic');
});

test('an operator’s question with long texts', async ({ page, user }) => {
  const today = await stubDailyChallenge(page, user);
  today.title = 'The north face of the old slate quarry above the reservoir, seen after some rain';
  today.topic = 'Palaeoenvironments and basin development';
  today.imageCredit = 'Photo: Department of Earth and Environmental Sciences, CC BY-SA 4.0';
  today.steps[0].options.push(
    'The layers thicken towards the crest and thin on both sides, where small cracks cross them at right angles',
    'None of these',
  );
  await page.route(PRACTICE_URL, (route) => route.fulfill({ json: [{ ...today, date: null }] }));
  await openLearn(page);
  await expect(getButton(page, /^Palaeoenvironments/)).toBeVisible();
  await captureScreen(page, 'learn-long-texts');
  await getChallengeCard(page).click();
  await expect(page.getByRole('radio')).toHaveCount(6);
  await captureScreen(page, 'challenge-long-texts');
});

test('a daily challenge that is a review', async ({ page, user }) => {
  const today = await stubDailyChallenge(page, user);
  today.isReview = true;
  await openLearn(page);
  await expect(getChallengeCard(page)).toContainText('Review');
  await captureScreen(page, 'learn-review');
  await getChallengeCard(page).click();
  await expect(getVisibleText(page, /you have had this question before/)).toBeVisible();
  await captureScreen(page, 'challenge-review');
});

test('a daily challenge about a map', async ({ page, user }) => {
  const [mapChallenge] = await queryDatabase(
    `SELECT title, topic, steps, image_key AS "imageKey" FROM challenges
     WHERE title = 'Four hills and a river'`,
  );
  Object.assign(await stubDailyChallenge(page, user), mapChallenge);
  await openLearn(page);
  await expect(getChallengeCard(page)).toContainText('Four hills and a river');
  await getChallengeCard(page).click();
  await expect(getButton(page, /^Zoom in/).getByTestId('photo')).toBeVisible();
  await captureScreen(page, 'challenge-map');
});

test('the viewer, a failed send, the leave dialog and a late attempt', async ({ page, user }) => {
  await stubDailyChallenge(page, user, { isLate: true });
  await signIn(page);
  await getChallengeCard(page).click();
  await getButton(page, /^Zoom in/).click();
  await expect(page.getByTestId('photo-viewer').getByTestId('photo')).toBeVisible();
  await captureScreen(page, 'challenge-viewer');
  await page.getByTestId('photo-viewer').getByLabel('Close').click();
  await page.route(ATTEMPT_URL, (route) => route.abort(), { times: 1 });
  await submitAnswers(page, [0, 0, 1]);
  await expect(getButton(page, 'Send again')).toBeVisible();
  await captureScreen(page, 'challenge-send-failed');
  await getButton(page, 'Close').click();
  await expect(getButton(page, 'Leave')).toBeVisible();
  await captureScreen(page, 'challenge-leave');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Send again').click();
  await expect(getVisibleText(page, /didn’t count towards your streak/)).toBeVisible();
  await captureScreen(page, 'challenge-late');
});

test('loading', async ({ page }) => {
  await page.route(`${API_URL}/challenges/*`, () => {});
  await openLearn(page);
  await expect(page.getByLabel('Loading practice')).toBeVisible();
  await captureScreen(page, 'learn-loading');
  await page.goto('/challenge');
  await expect(page.getByLabel('Loading the question')).toBeVisible();
  await captureScreen(page, 'challenge-loading');
  await page.goto('/topic?name=Igneous');
  await expect(page.getByLabel('Loading questions')).toBeVisible();
  await captureScreen(page, 'practice-topic-loading');
});

test('a server error', async ({ page }) => {
  await page.route(`${API_URL}/challenges/*`, (route) =>
    route.fulfill({ status: 500, json: { code: 'internal_error', message: 'Failed.' } }),
  );
  await signIn(page);
  await getButton(page, 'Retry loading today’s challenge').evaluate((button) =>
    button.scrollIntoView(),
  );
  await captureScreen(page, 'home-challenge-failed');
  await openTab(page, 'Learn');
  await expect(getVisibleText(page, 'Challenges didn’t load')).toBeVisible();
  await captureScreen(page, 'learn-failed');
});

test('no content', async ({ page }) => {
  await page.route(TODAY_URL, (route) =>
    route.fulfill({ status: 404, json: { code: 'no_challenge', message: 'No challenge.' } }),
  );
  await page.route(PRACTICE_URL, (route) => route.fulfill({ json: [] }));
  await openLearn(page);
  await expect(getVisibleText(page, 'No challenges yet')).toBeVisible();
  await captureScreen(page, 'learn-empty');
  await page.goto('/challenge');
  await expect(getVisibleText(page, 'No challenge today')).toBeVisible();
  await captureScreen(page, 'challenge-empty');
});

test('offline before anything has loaded', async ({ page, context }) => {
  await page.route(TODAY_URL, (route) => route.abort());
  await signIn(page);
  await context.setOffline(true);
  await openTab(page, 'Learn');
  await expect(getVisibleText(page, 'Challenges need a connection')).toBeVisible();
  await captureScreen(page, 'learn-offline');
});

test('offline after loading', async ({ page, context }) => {
  await openLearn(page);
  await expect(getButton(page, /^Relative age/).getByTestId('photo')).toBeVisible();
  await context.setOffline(true);
  await expect(getVisibleText(page, /Checking answers needs a connection/)).toBeVisible();
  await captureScreen(page, 'learn-offline-loaded');
  await getButton(page, /^Igneous/).click();
  await getButton(page, /^The odd one out/).click();
  await expect(getButton(page, 'Choose 1 of 4')).toBeDisabled();
  await captureScreen(page, 'practice-offline');
});
