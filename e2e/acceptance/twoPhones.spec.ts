import { getInvestigation, runInvestigation } from '../support/api';
import { expect, test } from '../support/fixtures';
import { getButton, getVisibleText, signIn } from '../support/pages';

test('a title that another phone has changed is shown before it is replaced', async ({
  page,
  user,
}) => {
  const { id } = await runInvestigation(user);
  await signIn(page);
  await getButton(page, /Quarry block/).click();
  await getButton(page, 'More actions').click();
  await getButton(page, 'Rename').click();
  await page.getByTestId('dialog').getByLabel('Title').fill('Stop 4, north face');
  await user.api.patch(`/investigations/${id}`, { data: { title: 'Stop 4, loose block' } });

  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'It now says: “Stop 4, loose block”')).toBeVisible();
  await getButton(page, 'Replace with mine').click();

  await expect
    .poll(() => getInvestigation(user, id))
    .toMatchObject({ title: 'Stop 4, north face' });
});
