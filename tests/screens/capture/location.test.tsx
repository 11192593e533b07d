import { screen, waitFor } from '@testing-library/react-native';
import { hangRequest } from '../../support/fakeApi';
import { listRequestBodies, openForm, pickPhotos, removeFormPhoto } from '../../support/flows';
import { advanceTime, launchApp, pressButton, pressControl } from '../../support/renderApp';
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

async function removeLocation() {
  await pressButton('Edit time and position');
  await pressButton('Remove location');
  await pressButton('Save');
}

describe('a photo from the library', () => {
  test('it keeps its own time and its signed position', async () => {
    const context = await openForm();

    await pickPhotos(context, [{ exif: ANDES_EXIF }]);

    expect(await submitForm(context)).toMatchObject({
      capturedAt: '2026-12-05T17:30:00.000Z',
      utcOffsetMinutes: -180,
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
    expect(screen.getByText('From the photo · 5 Dec 2026, 14:30 UTC−3')).toBeOnTheScreen();
  });

  test('a removed position does not come back with another photo', async () => {
    const context = await openForm();
    await pickPhotos(context, [{ exif: ANDES_EXIF }]);

    await removeLocation();
    await pressButton('Add photo');
    await pickPhotos(context, [{ exif: ANDES_EXIF }]);
    await pressButton('Save only');

    expect(context.serverData.records).toMatchObject([{ lat: null }]);
  });

  test('removed at once, it takes its time and position with it', async () => {
    await pickPhotos(await openForm(), [{ exif: ANDES_EXIF }]);

    await removeFormPhoto(1);

    expect(screen.getByRole('button', { name: 'Add current location' })).toHaveTextContent(
      /9 Jan 2027, 09:38/,
    );
  });

  test('dated 2038, it gets the current time and the form says so', async () => {
    await pickPhotos(await openForm(), [{ exif: { DateTimeOriginal: '2038:01:19 03:14:07' } }]);

    expect(screen.getByText('9 Jan 2027, 09:38')).toBeOnTheScreen();
    expect(screen.getByText(/^The photo has no usable date/)).toBeOnTheScreen();
  });
});

describe('the form after an outcrop was saved with its location', () => {
  async function openSecondForm() {
    const context = await openForm();
    await pressControl('radio', 'Outcrop');
    await pressButton('Add current location');
    await screen.findByText('39.6700° N, 105.2000° W');
    await pressButton('Save only');
    screen.unmount();
    await launchApp(context);
    await pressButton('Capture evidence');
    await screen.findByText('39.6700° N, 105.2000° W');
    return context;
  }

  test('Camera and Save only record another outcrop with its location', async () => {
    const { serverData } = await openSecondForm();

    await pressButton('Camera');
    await pressButton('Save only');

    expect(serverData.records[1]).toMatchObject({
      evidenceType: 'outcrop',
      lat: 39.67,
      accuracyMeters: 6,
    });
  });

  test('a first photo two hours after it opened gets the position of that time', async () => {
    const { services, serverData } = await openSecondForm();
    jest.setSystemTime(Date.now() + 2 * 3_600_000);
    services.location.getPosition.mockResolvedValue({ lat: 39.7, lon: -105.25, accuracyMeters: 5 });

    await pressButton('Camera');
    await screen.findByText('39.7000° N, 105.2500° W');
    await pressButton('Save only');

    expect(serverData.records[1]).toMatchObject({ lat: 39.7, lon: -105.25 });
  });

  test('untouched, it closes without a dialog', async () => {
    await openSecondForm();

    await pressButton('Close');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  test.each([
    [ANDES_EXIF, -33.45],
    [{ DateTimeOriginal: '2026:12:05 14:30:00' }, null],
  ])('an old photo with %j gives the latitude %s, not the phone’s', async (exif, lat) => {
    const context = await openSecondForm();

    await pickPhotos(context, [{ exif }]);
    await pressButton('Save only');

    expect(context.serverData.records[1]).toMatchObject({ lat });
  });

  test('after its location is removed, the next form adds none', async () => {
    await openSecondForm();
    await removeLocation();
    await pressButton('Close');

    await pressButton('Capture evidence');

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

  test('a request that failed is repeated after a photo is taken', async () => {
    const { services } = await openForm();
    services.location.getPosition.mockRejectedValueOnce(new Error('No fix.'));
    await pressButton('Add current location');
    await screen.findByText(/Your position could not be found/);

    await pressButton('Camera');

    expect(await screen.findByText('39.6700° N, 105.2000° W')).toBeOnTheScreen();
  });

  test('a request times out after 20 seconds', async () => {
    const { services } = await openForm();
    services.location.getPosition.mockImplementation(hangRequest);
    await pressButton('Add current location');

    await advanceTime(20_000);

    expect(await screen.findByText(/Your position could not be found/)).toBeOnTheScreen();
  });
});

describe.each(['Submit · free', 'Save only'])(
  '"%s" while the position is being found',
  (buttonName) => {
    async function pressDuringRequest() {
      const context = await openForm();
      context.services.location.getPosition.mockImplementation(
        () =>
          new Promise((resolve) =>
            setTimeout(resolve, 10_000, { lat: 1, lon: 2, accuracyMeters: 3 }),
          ),
      );
      await pressButton('Camera');
      await pressButton('Add current location');
      await screen.findByText('Finding your position…');
      await pressButton(buttonName);
      return context;
    }

    test('waiting sends it with the position', async () => {
      const { serverData } = await pressDuringRequest();

      await advanceTime(10_000);

      await waitFor(() => expect(serverData.records).toMatchObject([{ lat: 1, lon: 2 }]));
    });

    test('"Go without location" sends it at once', async () => {
      const { serverData } = await pressDuringRequest();

      await pressButton('Go without location');

      expect(serverData.records).toMatchObject([{ lat: null }]);
    });
  },
);
