import { fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { buildImage, buildResult, PROCESSING } from '../../support/builders';
import { updateServerRecord } from '../../support/fakeInvestigations';
import { DISCLAIMER_PATTERN, listHeadings, openRecord } from '../../support/flows';
import { advanceTime, pressButton } from '../../support/renderApp';

const RESULT_HEADINGS = [
  'Observations',
  'Interpretation',
  'Alternatives',
  'Limitations',
  'Suggested verification steps',
];

describe('a run in progress', () => {
  test('it starts at the observation stage, with the disclaimer', async () => {
    await openRecord(PROCESSING);

    expect(screen.getByRole('progressbar', { name: 'Step 1 of 3: Observation' })).toBeOnTheScreen();
    expect(screen.getByText(DISCLAIMER_PATTERN)).toBeOnTheScreen();
  });

  test('observations appear while the interpretation is pending', async () => {
    const context = await openRecord(PROCESSING);

    updateServerRecord(context, { pendingObservations: ['Pink and grey crystals.'] });
    await advanceTime(1000);

    expect(screen.getByText('Pink and grey crystals.')).toBeOnTheScreen();
    expect(screen.getByRole('progressbar', { name: /^Step 2 of 3/ })).toBeOnTheScreen();
  });

  test('the result replaces the progress and is announced', async () => {
    const context = await openRecord(PROCESSING);

    updateServerRecord(context, { status: 'complete', result: buildResult() });
    await advanceTime(1000);

    expect(screen.getByText('Granite')).toBeOnTheScreen();
    expect(screen.queryByRole('progressbar')).toBeNull();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Your result is ready.',
    );
  });
});

describe('a complete run', () => {
  test('a Quick Scan has the five sections in order, and no follow-up box', async () => {
    await openRecord();

    expect(listHeadings().slice(0, 5)).toEqual(RESULT_HEADINGS);
    expect(screen.queryByLabelText('Follow-up question')).toBeNull();
  });

  test('a Deep Analysis adds the comparison after them', async () => {
    const result = buildResult({ comparison: 'Photo 2 is coarser.' });

    await openRecord({ mode: 'deep', images: [buildImage(), buildImage()], result });

    expect(listHeadings().slice(0, 6)).toEqual([...RESULT_HEADINGS, 'Comparison']);
    expect(screen.getByText('Photo 2 is coarser.')).toBeOnTheScreen();
  });

  test('each candidate has its confidence in words', async () => {
    await openRecord();

    const meters = screen.getAllByLabelText(/confidence$/);
    expect(meters[0]).toHaveAccessibleName('Medium confidence');
    expect(meters[1]).toHaveAccessibleName('Low confidence');
  });

  test.each([
    ['why confidence is capped', 'At most Medium: there is only one photo.'],
    ['its limitations', 'Hardness is unknown.'],
    ['the safety note of a test', 'Point the blade away from you.'],
    ['the name of the model', 'AI model: example-vision'],
    ['the disclaimer', DISCLAIMER_PATTERN],
  ])('it shows %s', async (_description, expectedText) => {
    await openRecord();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('a hazard comes before the observations', async () => {
    await openRecord({
      hazardNotices: [{ hazard: 'unstable_face', title: 'Unstable face', message: 'Stay back.' }],
    });

    const [firstMatch] = screen.getAllByText(/^(Stay back\.|Observations)$/);
    expect(firstMatch).toHaveTextContent('Stay back.');
  });

  test('tapping a citation shows its observation', async () => {
    await openRecord();

    await pressButton('Show observation 2');

    expect(screen.getByTestId('cited-observation')).toHaveTextContent(
      'Grey glassy grains fill the gaps.',
    );
  });

  test('a Quick Scan can be continued as a Deep Analysis with its photo and note', async () => {
    await openRecord({ note: 'North wall' });

    await pressButton('Run a Deep Analysis');

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('North wall');
    expect(screen.getByText('1 / 6')).toBeOnTheScreen();
  });
});

describe('photos', () => {
  function openRecordWithThreePhotos() {
    return openRecord({ mode: 'deep', images: [buildImage(), buildImage(), buildImage()] });
  }

  test('swiping updates the photo counter', async () => {
    await openRecordWithThreePhotos();

    fireEvent.scroll(screen.getByTestId('photo-pager'), {
      nativeEvent: { contentOffset: { x: 780 }, layoutMeasurement: { width: 390 } },
    });

    expect(screen.getByText('3 / 3')).toBeOnTheScreen();
  });

  test('tapping a photo opens the viewer at that photo', async () => {
    await openRecordWithThreePhotos();

    await pressButton('Open photo 2 of 3');

    expect(within(screen.getByTestId('photo-viewer')).getByText('2 / 3')).toBeOnTheScreen();
  });

  test('closing the viewer returns to the result', async () => {
    await openRecordWithThreePhotos();
    await pressButton('Open photo 1 of 3');

    await pressButton('Close');

    expect(screen.queryByTestId('photo-viewer')).toBeNull();
    expect(screen.getByText('Best fit')).toBeOnTheScreen();
  });
});
