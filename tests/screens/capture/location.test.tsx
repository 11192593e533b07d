import { screen } from '@testing-library/react-native';
import { hangRequest } from '../../support/fakeApi';
import { listRequestBodies, openForm, pickPhotos } from '../../support/flows';
import { advanceTime, pressButton } from '../../support/renderApp';
import type { TestContext } from '../../support/testContext';

const ANDES_EXIF = {
  DateTimeOriginal: '2026:12:05 14:30:00',
  OffsetTimeOriginal: '-03:00',
  GPSLatitude: 33.45,
  GPSLatitudeRef: 'S',
  GPSLongitude: 70.05,
  GPSLongitudeRef: 'W',
};

async function submitForm(context: TestContext) {
  await pressButton('Submit · free');
  return listRequestBodies(context, 'POST /investigations')[0];
}

describe('a photo from the library', () => {
  test('it keeps its own time and its signed position', async () => {
    const context = await openForm();

    await pickPhotos(context, [{ exif: ANDES_EXIF }]);

    expect(await submitForm(context)).toMatchObject({
      capturedAt: '2026-12-05T17:30:00.000Z',
      lat: -33.45,
      lon: -70.05,
    });
  });

  test.each([{}, { GPSLatitude: 0, GPSLongitude: 0 }])(
    'with the EXIF data %j it gets no position, and the phone’s is not requested',
    async (exif) => {
      const context = await openForm();

      await pickPhotos(context, [{ exif }]);

      expect(await submitForm(context)).not.toHaveProperty('lat');
      expect(context.services.location.getPosition).not.toHaveBeenCalled();
    },
  );

  test('its position is labelled as the photo’s', async () => {
    await pickPhotos(await openForm(), [{ exif: ANDES_EXIF }]);

    expect(screen.getByText('33.4500° S, 70.0500° W')).toBeOnTheScreen();
    expect(screen.getByText('From the photo')).toBeOnTheScreen();
  });

  test('its position can be removed', async () => {
    const context = await openForm();
    await pickPhotos(context, [{ exif: ANDES_EXIF }]);

    await pressButton('Remove location');

    expect(await submitForm(context)).not.toHaveProperty('lat');
  });

  test('its position is removed with it', async () => {
    await pickPhotos(await openForm(), [{ exif: ANDES_EXIF }, {}]);

    await pressButton('Remove photo 1');
    await pressButton('Remove');

    expect(screen.getByRole('button', { name: 'Add current location' })).toBeOnTheScreen();
  });
});

describe('the current position', () => {
  test('it is added on request', async () => {
    const context = await openForm();
    await pressButton('Camera');

    await pressButton('Add current location');

    expect(await submitForm(context)).toMatchObject({ lat: 39.67, lon: -105.2 });
  });

  test('a denied permission links to Settings', async () => {
    const { services } = await openForm();
    services.location.requestPermission.mockResolvedValue('denied');

    await pressButton('Add current location');

    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });

  test('disabled location services are explained', async () => {
    const { services } = await openForm();
    services.location.isEnabled.mockResolvedValue(false);

    await pressButton('Add current location');

    expect(screen.getByText(/Location services are off/)).toBeOnTheScreen();
  });

  test('one that arrives after Submit does not change the queued draft', async () => {
    const { api, services } = await openForm();
    const position = { lat: 1, lon: 2, accuracyMeters: 3 };
    services.location.getPosition.mockImplementation(
      () => new Promise((resolve) => setTimeout(resolve, 10_000, position)),
    );
    await pressButton('Camera');
    await pressButton('Add current location');
    api.isReachable = false;
    await pressButton('Submit · free');

    await advanceTime(10_000);

    expect(screen.getByText('Queued')).toBeOnTheScreen();
    expect(screen.queryByText('1.0000° N, 2.0000° E')).toBeNull();
  });
});

describe('a position request that never returns', () => {
  async function startEndlessRequest() {
    const context = await openForm();
    context.services.location.getPosition.mockImplementation(hangRequest);
    await pressButton('Camera');
    await pressButton('Add current location');
    return context;
  }

  test('it times out after 20 seconds', async () => {
    await startEndlessRequest();

    await advanceTime(20_000);

    expect(await screen.findByText(/Your position could not be found/)).toBeOnTheScreen();
  });

  test('submitting does not wait for it', async () => {
    const { api } = await startEndlessRequest();

    await pressButton('Submit · free');

    expect(api.listRequests('POST /investigations/:id/submit')).toHaveLength(1);
  });

  test('saving does not wait for it', async () => {
    await startEndlessRequest();

    await pressButton('Save draft');

    expect(screen.getByText('Draft')).toBeOnTheScreen();
  });
});
