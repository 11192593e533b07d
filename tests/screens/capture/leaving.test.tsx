import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { buildPickedPhoto } from '../../support/builders';
import { hangRequest } from '../../support/fakeApi';
import {
  killAndRelaunchApp,
  openForm,
  pickPhotos,
  pressAndroidBackButton,
} from '../../support/flows';
import { advanceTime, enterText, pressButton, pressControl } from '../../support/renderApp';

const EMPTY_HOME_TITLE = 'No investigations yet — start one';

async function openFormWithNote() {
  const context = await openForm();
  await enterText('Note', 'North wall');
  return context;
}

describe('closing the form', () => {
  test('a form without content closes at once and leaves no draft', async () => {
    await openForm();
    await pressControl('radio', 'Core');

    await pressButton('Close');

    expect(screen.getByText(EMPTY_HOME_TITLE)).toBeOnTheScreen();
  });

  test('Continue editing keeps the typed text', async () => {
    await openFormWithNote();
    await pressButton('Close');

    await pressButton('Continue editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('North wall');
  });

  test('Keep draft lists the draft on Home', async () => {
    await openFormWithNote();
    await pressButton('Close');

    await pressButton('Keep draft');

    expect(screen.getByText('Draft')).toBeOnTheScreen();
  });

  test('Discard deletes the draft and its photos', async () => {
    const { services } = await openForm();
    await pressButton('Camera');
    await pressButton('Close');

    await pressButton('Discard');

    expect(screen.getByText(EMPTY_HOME_TITLE)).toBeOnTheScreen();
    expect(services.photoStorage.paths.size).toBe(0);
  });

  test('it can be left while a photo never arrives', async () => {
    const { services } = await openFormWithNote();
    services.photoPicker.pickPhotos.mockImplementation(hangRequest);
    await pressButton('Library');

    await pressButton('Close');
    expect(screen.getByText(/A photo is still being added/)).toBeOnTheScreen();
    await pressButton('Keep draft');

    expect(screen.getByText('Draft')).toBeOnTheScreen();
  });

  test('a photo that arrives after Discard leaves no file', async () => {
    const { services } = await openForm();
    services.photoPicker.convertToJpeg.mockImplementation(
      (uri) => new Promise((resolve) => setTimeout(resolve, 10_000, { uri, width: 1, height: 1 })),
    );
    await pressButton('Camera');
    await pressButton('Close');
    await pressButton('Discard');

    await advanceTime(10_000);

    expect(services.photoStorage.paths.size).toBe(0);
  });

  test('a failed save keeps the form open, with the reason', async () => {
    await openFormWithNote();
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('SQLITE_FULL'));

    await pressButton('Save only');

    expect(screen.getByText(/Free up some storage/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('North wall');
  });

  test('it can be left when the draft cannot be deleted', async () => {
    await openFormWithNote();
    await pressButton('Close');
    jest.mocked(AsyncStorage.removeItem).mockRejectedValueOnce(new Error('SQLITE_FULL'));

    await pressButton('Discard');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    test('the back button asks before typed text is lost', async () => {
      await openFormWithNote();

      await pressAndroidBackButton();

      expect(screen.getByText('Keep this as a draft?')).toBeOnTheScreen();
    });

    test('the back button closes a sheet and not the form', async () => {
      await openForm();
      await pressButton('Camera');
      await pressButton('Add photo');
      await screen.findByRole('button', { name: 'Library' });

      await pressAndroidBackButton();

      expect(screen.queryByText('Keep this as a draft?')).toBeNull();
      expect(screen.getByRole('heading', { name: 'New investigation' })).toBeOnTheScreen();
    });
  }
});

describe('the system ends the app while the camera is open', () => {
  test('the form is back at launch, with its note and photos', async () => {
    const context = await openFormWithNote();
    await pickPhotos(context, [{}, {}]);

    await killAndRelaunchApp(context);

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('North wall');
    expect(screen.getByRole('button', { name: 'View photo 2' })).toBeOnTheScreen();
  });

  test('the pending photo is added', async () => {
    const context = await openForm();
    await pickPhotos(context, [{}, {}]);
    context.services.photoPicker.getPendingPhotos.mockResolvedValueOnce([buildPickedPhoto()]);

    await killAndRelaunchApp(context);

    expect(await screen.findByRole('button', { name: 'View photo 3' })).toBeOnTheScreen();
  });

  test('an evidence type chosen before the first photo is kept', async () => {
    const context = await openForm();
    await pressControl('radio', 'Outcrop');

    await killAndRelaunchApp(context);

    expect(screen.getByRole('radio', { name: 'Outcrop' })).toBeChecked();
  });
});
