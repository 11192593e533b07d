import { screen } from '@testing-library/react-native';
import { AppError } from '@/src/lib/appError';
import { doublePressButton, openForm, pickPhotos, removeFormPhoto } from '../../support/flows';
import { enterText, pressButton, pressControl } from '../../support/renderApp';

const FIFTEEN_MEGABYTES = 15_728_640;

function countPhotos() {
  const thumbnails = screen.queryAllByRole('radio', { name: /^Photo/ });
  return thumbnails.length || screen.queryAllByRole('button', { name: /^View photo/ }).length;
}

test.each([
  ['Rock', 'Show a fresh surface'],
  ['Outcrop', 'Stand back, square to the face'],
  ['Core', 'Shoot from straight above'],
  ['Structure', 'Show both sides of it'],
  ['Map', 'Include the legend'],
  ['Field note', 'One page at a time'],
])('the evidence type %s has the tip "%s"', async (label, expectedTip) => {
  await openForm();

  await pressControl('radio', label);

  expect(screen.getByText(expectedTip)).toBeOnTheScreen();
});

describe('camera', () => {
  test('its photo is resized to 2048 px and added', async () => {
    const { photoPicker } = (await openForm()).services;

    await pressButton('Camera');

    expect(photoPicker.convertToJpeg).toHaveBeenCalledWith('file:///picker/photo.jpg', 2048);
    expect(countPhotos()).toBe(1);
  });

  test('a double tap opens it once', async () => {
    const { services } = await openForm();

    await doublePressButton('Camera');

    expect(services.photoPicker.takePhoto).toHaveBeenCalledTimes(1);
  });

  test('cancelling it leaves the form ready', async () => {
    const { services } = await openForm();
    services.photoPicker.takePhoto.mockResolvedValueOnce([]);

    await pressButton('Camera');

    expect(screen.getByRole('button', { name: 'Camera' })).toBeEnabled();
  });

  test('a denied permission links to Settings', async () => {
    const { services } = await openForm();
    services.photoPicker.takePhoto.mockRejectedValueOnce(new AppError('camera_denied', 'Denied.'));
    await pressButton('Camera');

    await pressButton('Open Settings');

    expect(services.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('library', () => {
  test('it is limited to the free slots', async () => {
    const context = await openForm();
    await pickPhotos(context, [{}, {}]);

    await pressButton('Add photo');
    await pressButton('Library');

    expect(context.services.photoPicker.pickPhotos).toHaveBeenLastCalledWith(4);
  });

  test('a seventh photo is rejected', async () => {
    await pickPhotos(await openForm(), Array(7).fill({}));

    expect(countPhotos()).toBe(6);
    expect(screen.getByText(/holds up to 6 photos/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add photo' })).toBeNull();
  });

  test('a HEIC photo of exactly 15 MB is accepted', async () => {
    await pickPhotos(await openForm(), [{ format: 'heic', byteCount: FIFTEEN_MEGABYTES }]);

    expect(countPhotos()).toBe(1);
  });

  test.each([
    [{ byteCount: FIFTEEN_MEGABYTES + 1 }, /larger than 15 MB/],
    [{ width: 800, height: 30_000 }, /Crop it into shorter parts first/],
    [{ format: 'gif' }, /Choose a JPEG, PNG or HEIC photo/],
    [{ format: 'webp' }, /Choose a JPEG, PNG or HEIC photo/],
  ])(
    'a file with %j is named and rejected, and the rest stays',
    async (fields, expectedMessage) => {
      const context = await openForm();
      await enterText('Note', 'North wall');

      await pickPhotos(context, [{ ...fields, fileName: 'panorama' }, {}]);

      expect(screen.getByText('panorama')).toBeOnTheScreen();
      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
      expect(countPhotos()).toBe(1);
      expect(screen.getByLabelText('Note')).toHaveDisplayValue('North wall');
    },
  );

  test('a damaged file gets a message', async () => {
    const context = await openForm();
    context.services.photoPicker.convertToJpeg.mockRejectedValueOnce(new Error('Cannot decode.'));

    await pickPhotos(context, [{}]);

    expect(screen.getByText(/could not be prepared/)).toBeOnTheScreen();
  });

  test('a full disk gets a message', async () => {
    const context = await openForm();
    context.services.photoStorage.copyPhoto.mockRejectedValueOnce(new Error('ENOSPC'));

    await pickPhotos(context, [{}]);

    expect(screen.getByText(/Free up some storage/)).toBeOnTheScreen();
  });
});

test('removing a photo deletes its file', async () => {
  const context = await openForm();
  await pickPhotos(context, [{}, {}]);
  const [, secondPath] = context.services.photoStorage.paths;

  await pressControl('radio', 'Photo 1');
  await removeFormPhoto(1);

  expect(countPhotos()).toBe(1);
  expect([...context.services.photoStorage.paths]).toEqual([secondPath]);
});

describe('the error of a rejected file', () => {
  beforeEach(async () => pickPhotos(await openForm({ creditBalance: 0 }), [{ format: 'gif' }, {}]));

  test('it is cleared by a change to the photos', async () => {
    await removeFormPhoto(1);

    expect(screen.queryByText(/format is not supported/)).toBeNull();
  });

  test('it is gone on return from another screen', async () => {
    await pressControl('link', 'Go to Store');
    await pressButton('Back');

    expect(countPhotos()).toBe(1);
    expect(screen.queryByText(/format is not supported/)).toBeNull();
  });
});
