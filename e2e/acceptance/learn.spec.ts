import { expect, test } from '../support/fixtures';
import { getChallengeCard, setStreak, submitAnswers } from '../support/learn';
import { getButton, getVisibleText, openTab, signIn } from '../support/pages';

// At any time, the date in at least one of these time zones differs from the UTC date.
for (const timezoneId of ['Pacific/Pago_Pago', 'Pacific/Tongatapu']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('check 11: the daily challenge raises a streak of 3 to 4 and explains each step', async ({
      page,
      user,
    }) => {
      const steps = await setStreak(user, 3, timezoneId);
      await signIn(page);
      await expect(getChallengeCard(page)).toContainText('3-day streak');
      await getChallengeCard(page).click();
      await submitAnswers(
        page,
        steps.map((step) => step.correctIndex),
      );

      await expect(page.getByLabel('Streak: 4 days')).toBeVisible();
      for (const { explanation } of steps)
        await expect(getVisibleText(page, explanation)).toBeVisible();

      await page.goto('/');
      await expect(getChallengeCard(page)).toHaveAccessibleName(/4-day streak, Scored 3 of 3$/);
    });
  });
}

test('practice is stored and leaves the streak unchanged', async ({ page, user }) => {
  await setStreak(user, 3, Intl.DateTimeFormat().resolvedOptions().timeZone);
  await signIn(page);
  await openTab(page, 'Learn');
  await getButton(page, 'Igneous, 0 of 6 done').click();
  await getButton(page, /^A quarry block/).click();
  await submitAnswers(page, [0, 1, 3]);
  await getButton(page, 'Next question').click();
  await expect(getButton(page, /^Zoom in: Found beside the track/)).toBeVisible();

  await page.goto('/learn');
  await expect(getButton(page, 'Igneous, 1 of 6 done')).toBeVisible();
  await expect(getChallengeCard(page)).toHaveAccessibleName(/3-day streak$/);
});
