import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { loadDraftStore } from '@/src/lib/drafts/draftStore';
import { loadFindingStore } from '@/src/lib/fieldbook/queuedFindings';
import { buildDraft, NOW, USER_ID } from '../../support/builders';
import { loseResponse, throwNetworkError } from '../../support/fakeApi';
import {
  doublePressButton,
  listRequestBodies,
  pressDialogButton,
  setAppState,
} from '../../support/flows';
import { enterText, launchApp, pressButton, renderApp } from '../../support/renderApp';
import { createTestContext, type TestOptions } from '../../support/testContext';

async function openProfile(options: TestOptions = {}) {
  const context = await renderApp('/', options);
  context.api.setHandler('DELETE /account', () => ({ requiresManualRevocation: false }));
  await pressButton('Profile');
  return context;
}

test('a double tap on Back leaves one screen', async () => {
  await openProfile();
  await pressButton('Privacy and AI');

  await doublePressButton('Back');

  expect(screen.getByRole('heading', { name: 'Profile' })).toBeOnTheScreen();
});

describe('contact details', () => {
  test.each([
    ['mary@example.com', 'mary@example.com'],
    [null, 'Not shared'],
  ])('the e-mail %s is shown as "%s"', async (email, expectedText) => {
    await openProfile({ profile: { email } });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('an edited name is saved without its outer spaces', async () => {
    const context = await openProfile();
    await pressButton('Name, Mary Anning');

    await enterText('Display name', '  Inge Lehmann ');
    await pressButton('Save');

    expect(listRequestBodies(context, 'PATCH /account')).toEqual([
      { displayName: 'Inge Lehmann', expectedDisplayName: 'Mary Anning' },
    ]);
    expect(screen.getByRole('button', { name: 'Name, Inge Lehmann' })).toBeOnTheScreen();
  });

  test('a name that another phone has changed is shown before it is replaced', async () => {
    const { serverData } = await openProfile();
    await pressButton('Name, Mary Anning');
    serverData.profile.displayName = 'Marie Tharp';

    await enterText('Display name', 'Inge Lehmann');
    await pressButton('Save');

    expect(await screen.findByText('It now says: “Marie Tharp”')).toBeOnTheScreen();
  });

  test('a name whose response is lost is saved', async () => {
    const { api } = await openProfile();
    await pressButton('Name, Mary Anning');
    api.interceptRouteOnce('PATCH /account', loseResponse);

    await enterText('Display name', 'Inge Lehmann');
    await pressButton('Save');

    expect(screen.queryByLabelText('Display name')).toBeNull();
  });

  test('a blank name is rejected', async () => {
    await openProfile();
    await pressButton('Name, Mary Anning');

    await enterText('Display name', '  ');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('This can’t be empty.');
  });
});

describe('privacy and AI', () => {
  test('consent can be withdrawn', async () => {
    const context = await openProfile();
    await pressButton('Privacy and AI');

    await pressButton('Withdraw consent');

    expect(listRequestBodies(context, 'PATCH /account')).toEqual([{ hasAiConsent: false }]);
    expect(screen.getByText(/nothing is sent to the model/)).toBeOnTheScreen();
  });

  test('a withdrawal that has not reached the server says so', async () => {
    const { api } = await renderApp('/privacy');
    api.setHandler('PATCH /account', throwNetworkError);

    await pressButton('Withdraw consent');

    expect(screen.getByText(/stop as soon as this one reaches Handlens/)).toBeOnTheScreen();
  });

  test('consent can be given again', async () => {
    const context = await renderApp('/privacy', { profile: { hasAiConsent: false } });

    await pressButton('Agree to AI analysis');

    expect(listRequestBodies(context, 'PATCH /account')).toEqual([
      { hasAiConsent: true, modelProviderName: 'Example Provider', consentVersion: 0 },
    ]);
  });

  test('an unsent agreement to an earlier provider does not count', async () => {
    const { serverData, api } = await renderApp('/privacy', { profile: { hasAiConsent: false } });
    api.setHandler('PATCH /account', throwNetworkError);
    await pressButton('Agree to AI analysis');

    serverData.profile.modelProviderName = 'Another Provider';
    await setAppState('background');
    await setAppState('active');

    expect(await screen.findByText(/^You have not agreed/)).toBeOnTheScreen();
  });

  test('the privacy policy opens in the browser', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderApp('/privacy');

    await pressButton('Privacy policy');

    expect(openUrl).toHaveBeenCalledWith('https://example.com/privacy');
  });
});

describe('signing out', () => {
  test('it returns to sign-in and deletes the token', async () => {
    const { services } = await openProfile();
    await pressButton('Sign out');

    await pressDialogButton('Sign out');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(await services.tokenStorage.readToken()).toBeNull();
  });

  test('it revokes the session', async () => {
    const { api } = await openProfile();
    await pressButton('Sign out');

    await pressDialogButton('Sign out');

    expect(api.listRequests('DELETE /auth/session')).toHaveLength(1);
  });

  test('the confirmation counts the drafts that stay', async () => {
    await openProfile({ drafts: [buildDraft(), buildDraft()] });

    await pressButton('Sign out');

    expect(screen.getByText(/2 drafts will stay on this phone/)).toBeOnTheScreen();
  });

  test('the confirmation counts the queued findings that stay', async () => {
    const context = await createTestContext({ isOnline: false });
    const findingStore = await loadFindingStore(USER_ID);
    await findingStore.queueFinding({
      recordId: 'record-1',
      resultId: 'result-1',
      stepIndex: 0,
      request: { kind: 'unclear' },
      createdAt: NOW,
    });
    await launchApp(context, '/profile');

    await pressButton('Sign out');

    expect(screen.getByText(/1 queued finding will stay on this phone/)).toBeOnTheScreen();
  });

  test('the confirmation names an unsent withdrawal of consent', async () => {
    await openProfile({ isOnline: false });
    await pressButton('Privacy and AI');
    await pressButton('Withdraw consent');
    await pressButton('Back');

    await pressButton('Sign out');

    expect(screen.getByText(/Your withdrawal of consent has not been sent/)).toBeOnTheScreen();
  });

  test('the confirmation names an unsent deletion', async () => {
    const draft = buildDraft({ hasStartedUpload: true });
    const context = await createTestContext({ isOnline: false, drafts: [draft] });
    const draftStore = await loadDraftStore(USER_ID, context.services.photoStorage);
    await draftStore.discardDraft(draft.id);
    await launchApp(context, '/profile');

    await pressButton('Sign out');

    expect(screen.getByText(/a deleted draft has not been erased yet/)).toBeOnTheScreen();
  });
});

describe('deleting the account', () => {
  test('the confirmation names the drafts and credits that are lost', async () => {
    await openProfile({ drafts: [buildDraft()] });

    await pressButton('Delete account');

    expect(screen.getByText(/You will also lose 1 draft and 2 credits\./)).toBeOnTheScreen();
  });

  test('cancelling deletes nothing', async () => {
    const { api } = await openProfile();
    await pressButton('Delete account');

    await pressButton('Cancel');

    expect(api.listRequests('DELETE /account')).toEqual([]);
  });

  test('confirming signs out and erases the photos on the phone', async () => {
    const { services } = await openProfile({ drafts: [buildDraft()] });
    await pressButton('Delete account');

    await pressButton('Delete everything');

    expect(screen.getByText('Your account has been deleted.')).toBeOnTheScreen();
    expect(services.photoStorage.paths.size).toBe(0);
  });

  test('a double tap sends one request', async () => {
    const { api } = await openProfile();
    await pressButton('Delete account');

    await doublePressButton('Delete everything');

    expect(api.listRequests('DELETE /account')).toHaveLength(1);
  });

  test('it says how to finish when Apple’s token could not be revoked', async () => {
    const { api } = await openProfile();
    api.setHandler('DELETE /account', () => ({ requiresManualRevocation: true }));
    await pressButton('Delete account');

    await pressButton('Delete everything');

    expect(screen.getByText(/To finish, open Settings/)).toBeOnTheScreen();
  });

  test('a failure keeps the session', async () => {
    const { api, services } = await openProfile();
    api.setHandler('DELETE /account', throwNetworkError);
    await pressButton('Delete account');

    await pressButton('Delete everything');

    expect(screen.getByText(/can’t be reached/)).toBeOnTheScreen();
    expect(await services.tokenStorage.readToken()).toBe('session-token');
  });
});
