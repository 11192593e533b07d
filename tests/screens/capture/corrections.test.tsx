import { screen } from '@testing-library/react-native';
import { buildRecord } from '../../support/builders';
import { updateServerRecord } from '../../support/fakeInvestigations';
import { openForm, openRecord } from '../../support/flows';
import { advanceTime, enterText, pressButton, renderApp } from '../../support/renderApp';
import { createDeferred } from '../../support/uploadContext';

const AUCKLAND_STOP = {
  capturedAt: '2027-01-04T21:00:42.000Z',
  utcOffsetMinutes: 720,
  lat: -36.848461,
  lon: 174.763336,
  accuracyMeters: 6,
};

async function openEditor(fields = {}) {
  const context = await openRecord({ ...AUCKLAND_STOP, ...fields });
  await pressButton('Edit time and position');
  return context;
}

test('a record shows its time as captured, with its offset and accuracy', async () => {
  await openRecord(AUCKLAND_STOP);

  expect(screen.getByText('±6 m · 5 Jan 2027, 09:00 UTC+12')).toBeOnTheScreen();
});

test('typed coordinates are shown as they were read', async () => {
  await openEditor();

  await enterText('Coordinates', '50°37’30”N 115°15’W');

  expect(screen.getByText('Read as 50.6250° N, 115.2500° W')).toBeOnTheScreen();
});

test('a corrected position loses its accuracy and leaves the time unchanged', async () => {
  const { serverData } = await openEditor();

  await enterText('Coordinates', '50,625 −115,25');
  await pressButton('Save');

  expect(serverData.records).toMatchObject([
    { ...AUCKLAND_STOP, lat: 50.625, lon: -115.25, accuracyMeters: null },
  ]);
});

test('a corrected time is read at the capture offset and leaves the position unchanged', async () => {
  const { serverData } = await openEditor();

  await enterText('Time', '23:30');
  await pressButton('Save');

  expect(serverData.records).toMatchObject([
    { ...AUCKLAND_STOP, capturedAt: '2027-01-05T11:30:00.000Z' },
  ]);
});

test.each([
  ['Rock, 5 Jan, 09:00', 'Rock, 6 Jan, 09:00'],
  ['Stop 7', 'Stop 7'],
])('a corrected date turns the title "%s" into "%s"', async (title, expectedTitle) => {
  const record = buildRecord({ ...AUCKLAND_STOP, title });
  const { serverData } = await renderApp(`/investigation/${record.id}`, { records: [record] });
  await pressButton('Edit time and position');

  await enterText('Date', '2027-01-06');
  await pressButton('Save');

  expect(serverData.records).toMatchObject([{ title: expectedTitle }]);
});

test.each([
  ['Coordinates', '50.625', /^Type latitude, then longitude/],
  ['Date', '2038-01-19', 'This time is in the future.'],
  ['Date', '0027-01-05', 'This date is too long ago.'],
  ['Time zone', 'NZST', /^Type the time zone like/],
])('%s "%s" is explained and cannot be saved', async (label, text, expectedMessage) => {
  await openEditor();

  await enterText(label, text);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('Cancel asks before typed coordinates are lost', async () => {
  await openEditor();
  await enterText('Coordinates', '50.625, -115.25');

  await pressButton('Cancel');

  expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
});

describe('while the current position is being found', () => {
  const MEASURED_POSITION = { lat: 39.7, lon: -105.25, accuracyMeters: 5 };

  async function startLocating() {
    const context = await openEditor();
    const position = createDeferred<typeof MEASURED_POSITION>();
    context.services.location.getPosition.mockReturnValue(position.promise);
    await pressButton('Use current location');

    async function resolvePosition() {
      position.resolve(MEASURED_POSITION);
      await advanceTime(0);
    }

    return { ...context, resolvePosition };
  }

  test('Save waits, and then saves the position', async () => {
    const { serverData, resolvePosition } = await startLocating();
    await pressButton('Save');

    await resolvePosition();

    expect(serverData.records).toMatchObject([MEASURED_POSITION]);
  });

  test('the time can be saved without waiting', async () => {
    const { serverData } = await startLocating();
    await enterText('Time', '23:30');
    await pressButton('Save');

    await pressButton('Save without waiting');

    expect(serverData.records).toMatchObject([
      { ...AUCKLAND_STOP, capturedAt: '2027-01-05T11:30:00.000Z' },
    ]);
  });

  test('Continue editing cancels the save', async () => {
    const { serverData, resolvePosition } = await startLocating();
    await pressButton('Save');
    await pressButton('Continue editing');

    await resolvePosition();

    expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue('39.7000° N, 105.2500° W');
    expect(serverData.records).toMatchObject([AUCKLAND_STOP]);
  });

  test('a timeout during the wait returns to the editor', async () => {
    await startLocating();
    await pressButton('Save');

    await advanceTime(20_000);

    expect(await screen.findByRole('button', { name: 'Use current location' })).toBeEnabled();
  });

  test('typed coordinates are not replaced by the late position', async () => {
    const { resolvePosition } = await startLocating();
    await enterText('Coordinates', '50.625, -115.25');

    await resolvePosition();

    expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue('50.625, -115.25');
  });

  test('a removed location is not restored by the late position', async () => {
    const { resolvePosition } = await startLocating();
    await pressButton('Remove location');

    await resolvePosition();

    expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue('');
  });
});

describe('a position that another phone changed meanwhile', () => {
  async function saveOverChange() {
    const context = await openEditor();
    updateServerRecord(context, { lat: 1, lon: 2 });
    await enterText('Coordinates', '50.625, -115.25');
    await pressButton('Save');
    return context;
  }

  test('it is shown beside the typed one', async () => {
    await saveOverChange();

    expect(await screen.findByText(/^It now says: “1.0000° N, 2.0000° E/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue('50.625, -115.25');
  });

  test('it can be replaced', async () => {
    const { serverData } = await saveOverChange();

    await pressButton('Replace with mine');

    expect(serverData.records).toMatchObject([{ lat: 50.625, lon: -115.25 }]);
  });
});

test('the note of a record can be corrected', async () => {
  const { serverData } = await openRecord({ note: 'Bedding 152/83 SW' });
  await pressButton('Edit note');

  await enterText('Note', 'Bedding 152/38 SW');
  await pressButton('Save');

  expect(serverData.records).toMatchObject([{ note: 'Bedding 152/38 SW' }]);
});

test('a note that was changed after the analysis says so', async () => {
  await openRecord({ note: 'Bedding 152/38 SW', isNoteChangedAfterAnalysis: true });

  expect(screen.getByText('Changed after the analysis')).toBeOnTheScreen();
});

test('a time that is corrected in the form is not moved by a later photo', async () => {
  const { serverData } = await openForm();
  await pressButton('Edit time and position');
  await enterText('Date', '2027-01-05');
  await enterText('Time zone', '+12');
  await pressButton('Save');

  await pressButton('Camera');
  await pressButton('Save only');

  expect(serverData.records).toMatchObject([
    { capturedAt: '2027-01-04T21:38:00.000Z', utcOffsetMinutes: 720 },
  ]);
});
