import { fireEvent, screen, within } from '@testing-library/react-native';
import { processColor } from 'react-native';
import { buildImage, PROCESSING } from '../../support/builders';
import { throwNetworkError } from '../../support/fakeApi';
import { openRecord } from '../../support/flows';
import { advanceTime, pressButton, renderApp } from '../../support/renderApp';
import { buildTestedRecord } from '../../support/resultBuilders';

function getViewer() {
  return within(screen.getByTestId('photo-viewer'));
}

async function openViewer(buttonName: string | RegExp) {
  await pressButton(buttonName);
  const layout = { width: 390, height: 640 };
  fireEvent(screen.getByTestId('photo-viewport'), 'layout', { nativeEvent: { layout } });
  await advanceTime(0);
}

test('marks appear with the observations of a run in progress', async () => {
  await openRecord({
    ...PROCESSING,
    pendingObservations: ['Pink crystals.'],
    pendingObservationMarks: [{ photoNumber: 1, point: { x: 500, y: 500 } }],
  });

  expect(screen.getByRole('button', { name: 'Mark 1' })).toBeOnTheScreen();
});

test('all crops of a photo have one layout size, so that they share a decoded bitmap', async () => {
  await openRecord(buildTestedRecord());

  const crops = await screen.findAllByTestId('magnified-photo');

  expect(crops).toHaveLength(3);
  expect(new Set(crops.map(({ props }) => props.style.width)).size).toBe(1);
});

test('a crop shows the transparent parts of its photo as white', async () => {
  await openRecord(buildTestedRecord());
  const [crop] = await screen.findAllByTestId('magnified-photo');

  fireEvent(crop, 'load', { nativeEvent: {} });

  expect(crop).toHaveProp('backgroundColor', processColor('#FFFFFF'));
});

describe('the viewer of an observation', () => {
  test.each(['Mark 1', /^Observation 1:/, 'Show observation 1'])(
    '%s opens it with a spotlight',
    async (buttonName) => {
      await openRecord(buildTestedRecord());

      await openViewer(buttonName);

      expect(getViewer().getByText('Round cream grains show rings.')).toBeOnTheScreen();
      expect(screen.getByTestId('spotlight')).toBeOnTheScreen();
    },
  );

  test.each([
    ['Next', 'Mark 1', 'Observation 2 of 2'],
    ['Previous', 'Mark 2', 'Observation 1 of 2'],
  ])('%s moves on from %s, and is disabled at the end', async (button, mark, expectedTitle) => {
    await openRecord(buildTestedRecord());
    await openViewer(mark);

    await pressButton(button);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: button })).toBeDisabled();
  });

  test('Hide marks removes the spotlight', async () => {
    await openRecord(buildTestedRecord());
    await openViewer('Mark 1');

    await pressButton('Hide marks');

    expect(screen.queryByTestId('spotlight')).toBeNull();
  });
});

describe('several photos', () => {
  function openRecordWithThreePhotos() {
    const observationMarks = [1, 2].map((photoNumber) => ({ photoNumber, point: { x: 9, y: 9 } }));
    const images = [buildImage(), buildImage(), buildImage()];
    const result = { observationMarks, comparison: 'Photo 2 is coarser.' };
    return openRecord(buildTestedRecord({ mode: 'deep', images, result }));
  }

  test.each(['Open photo 2 of 3', 'Show photo 2'])('"%s" opens the viewer there', async (name) => {
    await openRecordWithThreePhotos();

    await openViewer(name);

    expect(getViewer().getByText('Photo 2 of 3')).toBeOnTheScreen();
  });

  test('each photo has its own marks', async () => {
    await openRecordWithThreePhotos();

    await openViewer('Open photo 2 of 3');

    expect(getViewer().getByRole('button', { name: /^Mark/ })).toHaveAccessibleName('Mark 2');
  });

  test('closing the viewer returns to the result', async () => {
    await openRecordWithThreePhotos();
    await openViewer('Open photo 1 of 3');

    await pressButton('Close');

    expect(screen.queryByTestId('photo-viewer')).toBeNull();
  });
});

describe('the preview badge', () => {
  test('is shown when only the thumbnail can be loaded', async () => {
    const { api } = await renderApp('/fieldbook', { records: [buildTestedRecord()] });
    api.setHandler('GET /images/:storageKey', throwNetworkError);
    await pressButton(/Quarry block/);

    await openViewer('Mark 1');

    expect(await screen.findByText(/^Preview\./)).toBeOnTheScreen();
  });

  test('is absent with the full-size photo', async () => {
    await openRecord(buildTestedRecord());

    await openViewer('Mark 1');

    expect(screen.queryByText(/^Preview\./)).toBeNull();
  });
});
