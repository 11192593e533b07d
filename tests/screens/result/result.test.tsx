import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, ScrollView } from 'react-native';
import storageV1 from '../../fixtures/storageV1.json';
import {
  buildImage,
  buildRecord,
  buildResult,
  buildUserObservation,
  NOW,
  PROCESSING,
} from '../../support/builders';
import { updateServerRecord } from '../../support/fakeInvestigations';
import { DISCLAIMER_PATTERN, listHeadings, openRecord } from '../../support/flows';
import {
  advanceTime,
  enterText,
  launchApp,
  pressButton,
  pressControl,
  renderApp,
} from '../../support/renderApp';
import { createTestContext } from '../../support/testContext';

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

    expect(screen.getByRole('heading', { name: 'Granite' })).toBeOnTheScreen();
    expect(screen.queryByRole('progressbar')).toBeNull();
    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
      'Your result is ready.',
      { priority: 'high' },
    );
  });
});

describe('a complete run', () => {
  test('a Quick Scan has the answer, then the five sections in order, and no follow-up box', async () => {
    await openRecord();

    expect(listHeadings().slice(0, 6)).toEqual(['Granite', ...RESULT_HEADINGS]);
    expect(screen.queryByLabelText('Follow-up question')).toBeNull();
  });

  test('a Deep Analysis adds the comparison after them', async () => {
    const result = buildResult({ comparison: 'Photo 2 is coarser.' });

    await openRecord({ mode: 'deep', images: [buildImage(), buildImage()], result });

    expect(listHeadings().slice(1, 8)).toEqual([
      ...RESULT_HEADINGS,
      'Your determination',
      'Comparison',
    ]);
    expect(screen.getByText('Photo 2 is coarser.')).toBeOnTheScreen();
  });

  test('each candidate has its confidence in words', async () => {
    await openRecord();

    const [, primaryMeter, alternativeMeter] = screen.getAllByLabelText(/confidence$/);
    expect(primaryMeter).toHaveAccessibleName('Medium confidence');
    expect(alternativeMeter).toHaveAccessibleName('Low confidence');
  });

  test.each([
    ['its limitations', 'Hardness is unknown.'],
    ['the name of the model', /AI model: example-vision$/],
    ['the disclaimer', DISCLAIMER_PATTERN],
  ])('it shows %s', async (_description, expectedText) => {
    await openRecord();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('a hazard comes before the summary', async () => {
    await openRecord({
      hazardNotices: [{ hazard: 'unstable_face', title: 'Unstable face', message: 'Stay back.' }],
    });

    const [firstMatch] = screen.getAllByText(/^(Stay back\.|Granite)$/);
    expect(firstMatch).toHaveTextContent('Stay back.');
  });

  test('the observations after the fifth are shown on request', async () => {
    const observations = ['One.', 'Two.', 'Three.', 'Four.', 'Five.', 'Six.'];
    await openRecord({ result: buildResult({ observations }) });
    expect(screen.queryByText('Six.')).toBeNull();

    await pressButton('Show all 6 observations');

    expect(screen.getByText('Six.')).toBeOnTheScreen();
  });

  test('the long list of limitations of a Deep Analysis is shown on request', async () => {
    await openRecord({
      mode: 'deep',
      result: buildResult({ limitations: ['One.', 'Two.', 'Three.', 'Four.'] }),
    });

    await pressButton('Show all 4');

    expect(screen.getByText('Four.')).toBeOnTheScreen();
  });

  test('the reasoning of an alternative opens on a tap', async () => {
    await openRecord();
    expect(screen.queryByText('It may lack quartz.')).toBeNull();

    await pressButton(/^Syenite/);

    expect(screen.getByText('It may lack quartz.')).toBeOnTheScreen();
  });

  test('it shows the answer to the note', async () => {
    await openRecord({ result: buildResult({ noteAnswer: 'It is not gold.' }) });

    expect(screen.getByText('On your note: It is not gold.')).toBeOnTheScreen();
  });

  test('the summary says when the photos show different subjects', async () => {
    await openRecord({ result: buildResult({ isSameSubject: false }) });

    expect(screen.getByTestId('summary')).toHaveTextContent(
      /different things\. This is for photo 1/,
    );
  });

  test('the name replaces a generated title in the header', async () => {
    const record = buildRecord({ title: 'Rock, 9 Jan, 09:38' });

    await renderApp(`/investigation/${record.id}`, { records: [record] });

    expect(screen.getByRole('button', { name: 'Granite. Edit title' })).toBeOnTheScreen();
  });

  test('nothing invites another photo of possible ordnance', async () => {
    await openRecord({
      hazardNotices: [{ hazard: 'possible_ordnance', title: 'Ordnance', message: 'Move away.' }],
    });

    expect(screen.queryByText(/(more|another|new|six) photo/)).toBeNull();
  });
});

describe('a result without marks, descriptions or outcomes', () => {
  const result = buildResult();
  const userObservations = [
    buildUserObservation({
      text: 'It scratches glass.',
      resultId: result.id,
      verificationStepIndex: 0,
    }),
  ];

  test('a note stays under its step', async () => {
    await openRecord({ result, userObservations });

    expect(screen.getByTestId('verification-step')).toHaveTextContent(
      /Scratch a grey grain\..*You found.*It scratches glass\./,
    );
  });

  test('the note of a step can be edited', async () => {
    await openRecord({ result, userObservations });
    await pressButton('Edit observation note');

    await enterText('What you saw or measured', 'It does not.');
    await pressButton('Save');

    expect(screen.getByTestId('verification-step')).toHaveTextContent(/It does not\./);
  });
});

test('a result in version 1 storage opens offline, with its note under its step', async () => {
  const context = await createTestContext({ isOnline: false });
  for (const [key, value] of Object.entries(storageV1.values))
    await AsyncStorage.setItem(key, JSON.stringify(value));

  await launchApp(context, '/investigation/00000000-0000-4000-8000-000000000005');

  expect(screen.getByTestId('summary')).toHaveTextContent(
    /Cross-bedded sandstone.*oolitic limestone/,
  );
  expect(screen.getAllByTestId('verification-step')[0]).toHaveTextContent(/You found.*No fizz\./);
});

describe('a saved record without photos', () => {
  test('has a determination and notes, and no result section', async () => {
    await openRecord({ status: 'draft', savedAt: NOW, result: null, images: [] });

    expect(listHeadings().slice(-2)).toEqual(['Your determination', 'Your notes']);
    expect(screen.queryByText('Observations')).toBeNull();
  });
});

describe('the stage bar', () => {
  async function openLaidOutRecord() {
    await openRecord();
    const layout = { width: 390, height: 500 };
    for (const name of ['Granite', 'Observations', 'Alternatives']) {
      fireEvent(screen.getByRole('heading', { name }), 'layout', { nativeEvent: { layout } });
    }
  }

  test('a tab scrolls to its stage', async () => {
    await openLaidOutRecord();

    await pressControl('tab', 'Verification');

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 1500, animated: true });
  });

  test.each([
    [1100, 'Interpretation'],
    [1300, 'Verification'],
  ])('scrolling to %i of 1300 selects %s', async (y, expectedStage) => {
    await openLaidOutRecord();

    fireEvent.scroll(screen.getByTestId('record-scroll-view'), {
      nativeEvent: {
        contentOffset: { y },
        contentSize: { height: 2000 },
        layoutMeasurement: { height: 700 },
      },
    });

    expect(screen.getByRole('tab', { name: expectedStage })).toBeSelected();
  });
});
