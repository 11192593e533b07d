import { fireEvent, screen, within } from '@testing-library/react-native';
import { hangRequest } from '../../support/fakeApi';
import {
  DISCLAIMER_PATTERN,
  doublePressButton,
  listRequestBodies,
  openForm,
  pickPhotos,
} from '../../support/flows';
import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
  renderApp,
} from '../../support/renderApp';
import { buildQueuedStops } from '../../support/uploadContext';

describe('modes', () => {
  test('each mode shows its cost', async () => {
    await openForm({ quickScansRemaining: 4, creditBalance: 2 });

    expect(screen.getByRole('radio', { name: 'Quick Scan, Free · 4 left' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Deep Analysis, 1 credit · 2 left' })).toBeEnabled();
  });

  test('without scans, Quick is disabled and shows the reset date', async () => {
    await openForm({ quickScansRemaining: 0 });

    expect(screen.getByRole('radio', { name: /^Quick Scan.*Resets Mon 11 Jan$/ })).toBeDisabled();
  });

  test('without credits, Deep is disabled and links to the Store', async () => {
    await openForm({ creditBalance: 0 });

    expect(screen.getByRole('radio', { name: /^Deep Analysis/ })).toBeDisabled();
    expect(screen.getByRole('link', { name: 'Go to Store' })).toBeOnTheScreen();
  });

  test('without scans or credits, the form can only be saved', async () => {
    await openForm({ quickScansRemaining: 0, creditBalance: 0 });

    await pressButton('Camera');

    expect(screen.getByRole('button', { name: /^Submit/ })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Save only' })).toBeEnabled();
  });

  test('without scans, the local time of the reset is given', async () => {
    await openForm({ quickScansRemaining: 0 });

    expect(screen.getByText(/^Free scans return Mon 00:00, your time/)).toBeOnTheScreen();
  });

  test('without scans, Deep is not preselected', async () => {
    await openForm({ quickScansRemaining: 0, creditBalance: 2 });

    expect(screen.getByRole('radio', { name: /^Deep Analysis/ })).not.toBeChecked();
  });

  test('several photos do not select Deep', async () => {
    await pickPhotos(await openForm(), [{}, {}]);

    expect(screen.getByRole('button', { name: 'Submit · free' })).toBeEnabled();
  });

  test('Quick asks which photo to scan', async () => {
    const context = await openForm();
    await pickPhotos(context, [{}, {}, {}]);

    await pressButton('Submit · free');
    await pressButton('Scan photo 2');

    const [{ images, analyzedImageIds }] = context.serverData.records;
    expect(analyzedImageIds).toEqual([images[1].id]);
  });

  test.each([
    [3, /^Deep Analysis/],
    [0, /^Quick Scan/],
  ])(
    'returning from the locked Deep card with %i credits selects %s',
    async (creditBalance, name) => {
      const { serverData } = await openForm({ creditBalance: 0 });
      await pressControl('link', 'Go to Store');
      serverData.profile.creditBalance = creditBalance;

      await pressButton('Back');

      expect(await screen.findByRole('radio', { name, checked: true })).toBeOnTheScreen();
    },
  );

  test.each([
    [2, 'Free · 3 left'],
    [5, /^Queued or running analyses will use your last free scan/],
  ])('with 5 scans left and %i queued, the form says %s', async (queuedCount, expectedText) => {
    await renderApp('/capture', {
      drafts: buildQueuedStops(queuedCount),
      profile: { quickScansRemaining: 5 },
      isOnline: false,
    });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('submitting', () => {
  test('Submit is disabled without a photo', async () => {
    await openForm();

    expect(screen.getByRole('button', { name: 'Submit · free' })).toBeDisabled();
  });

  test.each([
    ['Title', 82],
    ['Note', 1002],
  ])('a %s of %i characters is kept, explained and not submitted', async (label, length) => {
    await openForm();
    await pressButton('Camera');

    await enterText(label, 'a'.repeat(length));

    expect(screen.getByLabelText(label)).toHaveDisplayValue('a'.repeat(length));
    expect(screen.getByRole('alert')).toHaveTextContent('Too long by 2 characters.');
    expect(screen.getByRole('button', { name: 'Submit · free' })).toBeDisabled();
  });

  test('the request holds the fields of the form, and a title from its type and time', async () => {
    const context = await openForm();
    await pressControl('radio', 'Field note');
    await pressButton('Camera');
    await enterText('Note', 'Page 12');
    await pressControl('radio', /^Deep Analysis/);

    await pressButton('Submit · 1 credit');

    expect(listRequestBodies(context, 'POST /investigations')).toMatchObject([
      {
        title: 'Field note, 9 Jan, 09:38',
        evidenceType: 'field_note',
        mode: 'deep',
        note: 'Page 12',
      },
    ]);
  });

  test('the upload shows its progress and the disclaimer', async () => {
    const { api } = await openForm();
    api.setHandler('POST /investigations/:id/images', hangRequest);
    await pressButton('Camera');

    await pressButton('Submit · free');

    expect(screen.getByRole('progressbar', { name: 'Upload' })).toBeOnTheScreen();
    expect(screen.getByText(DISCLAIMER_PATTERN)).toBeOnTheScreen();
  });

  test('the Result opens once the photos are stored', async () => {
    await openForm();
    await pressButton('Camera');

    await pressButton('Submit · free');

    expect(screen.getByRole('progressbar', { name: 'Step 1 of 3: Observation' })).toBeOnTheScreen();
  });

  test('a double tap creates one investigation', async () => {
    const { api } = await openForm();
    await pressButton('Camera');

    await doublePressButton('Submit · free');

    expect(api.listRequests('POST /investigations')).toHaveLength(1);
  });
});

describe('consent', () => {
  async function submitWithoutConsent() {
    const context = await openForm({ hasAiConsent: false });
    await pressButton('Camera');
    await pressButton('Submit · free');
    return context;
  }

  test('the first submit names the model provider before anything is sent', async () => {
    const { api } = await submitWithoutConsent();

    expect(await screen.findByText(/run by Example Provider/)).toBeOnTheScreen();
    expect(api.listRequests('POST /investigations')).toEqual([]);
  });

  test('agreeing sends the consent before the investigation', async () => {
    const context = await submitWithoutConsent();

    await pressButton('Agree and submit');

    expect(listRequestBodies(context, '(PATCH /account|POST /investigations)')).toMatchObject([
      { hasAiConsent: true, modelProviderName: 'Example Provider', consentVersion: 0 },
      { mode: 'quick' },
    ]);
  });

  test('declining with Save only saves it without an analysis', async () => {
    const { serverData } = await submitWithoutConsent();

    fireEvent.press(
      within(await screen.findByTestId('sheet')).getByRole('button', { name: 'Save only' }),
    );
    await advanceTime(0);

    expect(serverData.records).toMatchObject([{ status: 'draft' }]);
  });
});
