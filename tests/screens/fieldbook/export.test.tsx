import { act, screen } from '@testing-library/react-native';
import { parse } from 'papaparse';
import { buildImage, buildRecord, NOW } from '../../support/builders';
import { hangRequest, throwNetworkError } from '../../support/fakeApi';
import {
  advanceTime,
  enterText,
  launchApp,
  pressButton,
  pressControl,
  renderApp,
} from '../../support/renderApp';
import { createTestContext, type TestContext } from '../../support/testContext';
import {
  buildQueuedDraft,
  createDeferred,
  createUploadContext,
  launchSession,
} from '../../support/uploadContext';

const ENCODED_PHOTO = { base64: 'AAAA', format: 'jpeg', width: 1200, height: 900 };

function buildStops() {
  return [5, 6, 7].map((day) =>
    buildRecord({
      title: `Stop ${day}`,
      capturedAt: `2027-01-0${day}T23:59:00Z`,
      lat: 50.5,
      lon: 1,
    }),
  );
}

async function openExportSheet(options = {}) {
  const context = await renderApp('/fieldbook', { records: buildStops(), ...options });
  await pressButton('Export the Fieldbook');
  return context;
}

async function exportCsvColumn({ services }: TestContext, column: string) {
  await pressControl('radio', /CSV/);
  await pressButton('Export');
  const [, csv] = services.sharing.shareFile.mock.lastCall;
  return parse(csv, { header: true, skipEmptyLines: true }).data.map((row) => row[column]);
}

/** Starts a PDF export and holds it at its first photo. */
async function startHeldExport() {
  const { sharing } = (await openExportSheet()).services;
  const encoding = createDeferred<typeof ENCODED_PHOTO>();
  sharing.encodePhoto.mockReturnValueOnce(encoding.promise);
  await pressButton('Export');
  async function releaseExport() {
    encoding.resolve(ENCODED_PHOTO);
    await advanceTime(0);
  }
  return { sharing, releaseExport };
}

describe('the exported records', () => {
  test('include a queued stop, oldest first, without a connection', async () => {
    const context = await createTestContext({
      records: buildStops(),
      drafts: [buildQueuedDraft({ title: 'Stop 9' })],
    });
    context.api.setHandler('POST /investigations', throwNetworkError);
    await launchApp(context, '/fieldbook');
    act(() => context.setOnline(false));
    await pressButton('Export the Fieldbook');

    expect(await exportCsvColumn(context, 'title')).toEqual([
      'Stop 5',
      'Stop 6',
      'Stop 7',
      'Stop 9',
    ]);
  });

  test('include a finding that is still queued after a restart', async () => {
    const record = buildRecord();
    const context = await createUploadContext({ records: [record] });
    const { findingStore, sessionStore } = await launchSession(context);
    context.setOnline(false);
    await findingStore.queueFinding({
      recordId: record.id,
      resultId: record.result.id,
      stepIndex: 0,
      request: { kind: 'other', text: 'It crumbles' },
      createdAt: NOW,
    });
    sessionStore.stopSession();
    await launchApp(context, '/fieldbook');
    await pressButton('Export the Fieldbook');

    expect(await exportCsvColumn(context, 'findings')).toEqual(['Scratch hardness: It crumbles']);
  });

  test('are those that the search shows', async () => {
    const context = await renderApp('/fieldbook', { records: buildStops() });
    await enterText('Search the Fieldbook', 'stop 6');
    await pressButton('Export the Fieldbook');

    expect(await exportCsvColumn(context, 'title')).toEqual(['Stop 6']);
  });

  test('include the whole of the last day of the range', async () => {
    const context = await openExportSheet();
    await pressButton('Dates: 5 Jan – 7 Jan 2027');

    await enterText('To', '2027-01-06');

    expect(await exportCsvColumn(context, 'title')).toEqual(['Stop 5', 'Stop 6']);
  });

  test('have their positions by default', async () => {
    const context = await openExportSheet();

    expect(await exportCsvColumn(context, 'latitude')).toEqual(['50.5', '50.5', '50.5']);
  });

  test('have no positions when the switch is off', async () => {
    const context = await openExportSheet();

    await pressControl('switch', 'Include locations');

    expect(await exportCsvColumn(context, 'latitude')).toEqual(['', '', '']);
  });
});

test('the file is named by its dates', async () => {
  const { services } = await openExportSheet();
  await pressControl('radio', /GeoJSON/);

  await pressButton('Export');

  expect(services.sharing.shareFile).toHaveBeenCalledWith(
    'Fieldbook 2027-01-05 to 2027-01-07.geojson',
    expect.stringContaining('"FeatureCollection"'),
    'application/geo+json',
  );
});

test('a first day after the last one moves the last day', async () => {
  await openExportSheet();
  await pressButton(/^Dates/);

  await enterText('From', '2027-01-08');

  expect(screen.getByLabelText('To')).toHaveDisplayValue('2027-01-08');
});

test('a range without records cannot be exported', async () => {
  await openExportSheet();
  await pressButton(/^Dates/);

  await enterText('From', '2027-01-08');

  expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
});

test('the sheet says when the first sync has not finished', async () => {
  const context = await createTestContext({ records: buildStops(), drafts: [buildQueuedDraft()] });
  context.api.setHandler('GET /investigations', hangRequest);
  await launchApp(context, '/fieldbook');

  await pressButton('Export the Fieldbook');

  expect(await screen.findByText(/hasn’t finished syncing/)).toBeOnTheScreen();
});

describe('a PDF', () => {
  test.each([
    [200, false],
    [201, true],
  ])('of %i photos is declined: %s', async (photoCount, isDeclined) => {
    const images = Array.from({ length: photoCount }, () => buildImage());

    await openExportSheet({ records: [buildRecord({ images })] });

    expect(
      await screen.findByRole('button', { name: 'Export', disabled: isDeclined }),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/Narrow the dates/) !== null).toBe(isDeclined);
  });

  test('embeds full-size photos at 1,200 px', async () => {
    const { services } = await openExportSheet({ records: [buildRecord()] });

    await pressButton('Export');

    expect(services.sharing.encodePhoto.mock.calls).toEqual([
      [expect.stringMatching(/^file:\/\/\/cache\//), 1200, 0.7],
    ]);
  });

  test('shows its progress', async () => {
    await startHeldExport();

    expect(screen.getByText('Preparing photo 1 of 3')).toBeOnTheScreen();
  });

  test.each(['Cancel', 'Close sheet'])('is not printed after "%s"', async (buttonName) => {
    const { sharing, releaseExport } = await startHeldExport();

    await pressButton(buttonName);
    await releaseExport();

    expect(sharing.encodePhoto).toHaveBeenCalledTimes(1);
    expect(sharing.sharePdf).not.toHaveBeenCalled();
  });

  test('asks before it uses previews', async () => {
    const { services, setOnline } = await openExportSheet();
    act(() => setOnline(false));

    await pressButton('Export');

    expect(screen.getByText(/only a small preview of 3 photos/)).toBeOnTheScreen();
    expect(services.sharing.sharePdf).not.toHaveBeenCalled();
  });

  test('is printed with previews after "Continue anyway"', async () => {
    const { services, setOnline } = await openExportSheet();
    act(() => setOnline(false));
    await pressButton('Export');

    await pressButton('Continue anyway');

    expect(services.sharing.sharePdf.mock.lastCall[1].match(/Preview:/g)).toHaveLength(3);
  });

  test('is not blocked by a photo that cannot be decoded', async () => {
    const { services } = await openExportSheet();
    services.sharing.encodePhoto.mockRejectedValueOnce(new Error('The image is corrupt.'));
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});

    await pressButton('Export');

    expect(screen.getByText(/^1 photo will be missing/)).toBeOnTheScreen();
  });

  test('requests no more photos after one download got no response', async () => {
    const { api } = await openExportSheet();
    const handler = jest.fn(throwNetworkError);
    api.setHandler('GET /images/:key', handler);

    await pressButton('Export');

    expect(handler).toHaveBeenCalledTimes(1);
  });
});
