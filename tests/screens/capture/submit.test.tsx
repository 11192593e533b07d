import { screen } from '@testing-library/react-native';
import { hangRequest } from '../../support/fakeApi';
import {
  DISCLAIMER_PATTERN,
  doublePressButton,
  listRequestBodies,
  openForm,
  pickPhotos,
} from '../../support/flows';
import { enterText, pressButton, pressControl } from '../../support/renderApp';

describe('modes', () => {
  test('each mode shows its cost', async () => {
    await openForm({ quickScansRemaining: 4, creditBalance: 2 });

    expect(screen.getByRole('radio', { name: 'Quick Scan, 1 photo, Free · 4 left' })).toBeChecked();
    expect(
      screen.getByRole('radio', { name: 'Deep Analysis, Up to 6 photos, 1 credit · you have 2' }),
    ).toBeEnabled();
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

    expect(screen.queryByRole('button', { name: /^Submit/ })).toBeNull();
    expect(screen.getAllByRole('button', { name: 'Save draft' }).at(-1)).toBeEnabled();
  });

  test('several photos select Deep and show its cost on Submit', async () => {
    await pickPhotos(await openForm(), [{}, {}]);

    expect(screen.getByRole('button', { name: 'Submit · 1 credit' })).toBeEnabled();
  });

  test('several photos without a credit explain how to go on', async () => {
    await pickPhotos(await openForm({ creditBalance: 0 }), [{}, {}]);

    expect(screen.getByText(/Choose Quick Scan to send one photo for free/)).toBeOnTheScreen();
  });

  test('switching to Quick sends only the chosen photo', async () => {
    const context = await openForm();
    await pickPhotos(context, [{}, {}, {}]);
    const [, secondPath] = context.services.photoStorage.paths;

    await pressControl('radio', /^Quick Scan/);
    await pressButton('Use photo 2');
    await pressButton('Submit · free');

    const uploads = listRequestBodies(context, 'POST /investigations/:id/images');
    expect(uploads.flatMap((formData) => formData.getAll('file'))).toEqual([secondPath]);
  });

  test('declining to choose a photo keeps Deep and every photo', async () => {
    await pickPhotos(await openForm(), [{}, {}, {}]);

    await pressControl('radio', /^Quick Scan/);
    await pressButton('Keep all photos');

    expect(screen.getByText('3 / 6')).toBeOnTheScreen();
  });
});

describe('submitting', () => {
  test('Submit is disabled without a photo', async () => {
    await openForm();

    expect(screen.getByRole('button', { name: 'Submit · free' })).toBeDisabled();
  });

  test('a note over 1,000 characters is kept, explained and not submitted', async () => {
    await openForm();
    await pressButton('Camera');

    await enterText('Note', 'a'.repeat(1002));

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('a'.repeat(1002));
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
      { hasAiConsent: true },
      { mode: 'quick' },
    ]);
  });

  test('declining keeps a draft and sends nothing', async () => {
    const { api } = await submitWithoutConsent();

    await pressButton('Keep draft');

    expect(screen.getByText('Draft')).toBeOnTheScreen();
    expect(api.listRequests('(PATCH|POST) .*')).toEqual([]);
  });
});
