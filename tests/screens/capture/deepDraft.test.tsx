import { screen } from '@testing-library/react-native';
import { buildImage } from '../../support/builders';
import { listRequestBodies, openRecord } from '../../support/flows';
import { pressButton } from '../../support/renderApp';

test('it is created with its source, and the title, note, time and position of that', async () => {
  const fields = {
    note: 'Fresh face.',
    lat: -33.9,
    lon: 18.4,
    accuracyMeters: 6,
    capturedAt: '2026-12-20T14:05:00.000Z',
    utcOffsetMinutes: 120,
  };
  const context = await openRecord(fields);

  await pressButton('Run a Deep Analysis');
  await pressButton('Submit · 1 credit');

  expect(listRequestBodies(context, 'POST /investigations')).toMatchObject([
    {
      ...fields,
      title: 'Quarry block',
      mode: 'deep',
      sourceInvestigationId: context.serverData.records[0].id,
    },
  ]);
});

test('the form says what it inherits', async () => {
  await openRecord({});

  await pressButton('Run a Deep Analysis');

  expect(
    await screen.findByText('Includes your Quick Scan’s findings and notes.'),
  ).toBeOnTheScreen();
});

test('the scanned photo becomes its first', async () => {
  const images = [
    buildImage({ storageKey: 'other.jpg' }),
    buildImage({ storageKey: 'scanned.jpg' }),
  ];
  const { services } = await openRecord({ images, analyzedImageIds: [images[1].id] });

  await pressButton('Run a Deep Analysis');

  const copiedNames = services.photoStorage.copyPhoto.mock.calls.map(([uri]) =>
    uri.split('/').at(-1),
  );
  expect(copiedNames).toEqual(['scanned.jpg', 'other.jpg']);
});

test('with possible ordnance, the form shows the warning instead of inviting a photo', async () => {
  await openRecord({
    hazardNotices: [
      { hazard: 'possible_ordnance', title: 'Possible ordnance', message: 'Do not touch it.' },
    ],
  });

  await pressButton('Run a Deep Analysis');

  await screen.findByRole('heading', { name: 'New investigation' });
  expect(screen.getByText('Do not touch it.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add photo' })).toBeNull();
});
