import { act, screen, within } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import { openRecord } from '../../support/flows';
import { advanceTime, enterText, pressButton, pressControl } from '../../support/renderApp';
import { buildCandidate, buildTest, buildTestedRecord } from '../../support/resultBuilders';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));

function openTestedRecord(fields?: Parameters<typeof buildTestedRecord>[0]) {
  return openRecord(buildTestedRecord(fields));
}

async function saveOutcome(testButton: string | RegExp, outcome: string) {
  await pressButton(testButton);
  await pressControl('radio', outcome);
  await pressButton('Save finding');
}

function getSummary() {
  return within(screen.getByTestId('summary'));
}

test('an untested summary has the name, confidence, alternatives and next test', async () => {
  await openTestedRecord();

  expect(screen.getByTestId('summary')).toHaveTextContent(
    /^Best fit · not tested.*Medium confidence.*Limestone.*An interpretation\. Could also be chert or dolostone\..*Check it: dilute acid$/,
  );
});

describe('the test sheet', () => {
  test.each(['Put one drop on it.', 'Vinegar works slowly.', 'Wear goggles.'])(
    'shows "%s"',
    async (expectedText) => {
      await openTestedRecord();

      await pressButton('Check it: dilute acid');

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    },
  );

  test('names no candidate', async () => {
    await openTestedRecord();

    await pressButton('Check it: dilute acid');

    expect(await screen.findByTestId('sheet')).not.toHaveTextContent(/Limestone|Chert|Dolostone/);
  });

  test('cannot be saved without a choice', async () => {
    await openTestedRecord();

    await pressButton('Check it: dilute acid');

    expect(await screen.findByRole('button', { name: 'Save finding' })).toBeDisabled();
  });

  test('of a disabled step has the hazard in place of the instruction and outcomes', async () => {
    const verificationTests = [buildTest('Dilute acid', { Fizz: [1] }, { isDisabled: true })];
    await openTestedRecord({
      result: { verificationTests },
      hazardNotices: [{ hazard: 'possible_toxic_mineral', title: 'Toxic', message: 'No acid.' }],
    });

    await pressButton(/Not safe here/);

    const sheet = await screen.findByTestId('sheet');
    expect(sheet).toHaveTextContent(/No acid\./);
    expect(sheet).not.toHaveTextContent(/Put one drop|Fizz/);
  });
});

describe('an outcome that overturns the best fit', () => {
  beforeEach(async () => {
    await openTestedRecord();
    await saveOutcome('Check it: dilute acid', 'No fizz');
  });

  test('changes the summary after three taps', () => {
    expect(screen.getByTestId('summary')).toHaveTextContent(
      /^Your tests favour.*Fits 1 of 1 test.*Chert.*The photo alone suggested limestone\./,
    );
  });

  test('is announced', () => {
    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
      'Your tests favour: Chert.',
      { priority: 'high' },
    );
  });

  test('plays one haptic', () => {
    expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
  });

  test('ranks the candidates in the table', () => {
    expect(screen.getAllByTestId('findings-row').map((row) => row.props['aria-label'])).toEqual([
      'Chert: Dilute acid fits, Scratch hardness says nothing, Hand lens says nothing',
      'Limestone: Dilute acid counts against, Scratch hardness says nothing, Hand lens says nothing',
      'Dolostone: Dilute acid counts against, Scratch hardness says nothing, Hand lens says nothing',
    ]);
  });
});

test('"I couldn’t tell" keeps the answer, without a haptic, and offers the next test', async () => {
  await openTestedRecord();

  await saveOutcome('Check it: dilute acid', 'I couldn’t tell');

  expect(screen.getByTestId('summary')).toHaveTextContent(/Limestone.*Check it: scratch hardness/);
  expect(Haptics.notificationAsync).not.toHaveBeenCalled();
});

test('"Something else" takes text, and counts against every candidate', async () => {
  const { serverData } = await openTestedRecord();
  await pressButton('Check it: dilute acid');
  await pressControl('radio', 'Something else');

  await enterText('What you saw or measured', 'It turned green.');
  await pressButton('Save');

  expect(getSummary().getByText('None of these fits')).toBeOnTheScreen();
  expect(serverData.records[0].findings).toMatchObject([
    { kind: 'other', text: 'It turned green.' },
  ]);
});

test('a step without outcomes takes a note that does not rank', async () => {
  await openRecord();
  await pressButton('Check it: scratch hardness');
  await pressButton('Note what you found');

  await enterText('What you saw or measured', 'It scratches glass.');
  await pressButton('Save');

  expect(screen.getByTestId('verification-step')).toHaveTextContent(/It scratches glass\./);
  expect(getSummary().getByText('Granite')).toBeOnTheScreen();
});

test('a finding can be changed', async () => {
  await openTestedRecord({ choices: { 0: 2 } });

  await saveOutcome(/Dilute acid/, 'Only the powder fizzes');

  expect(getSummary().getByText('Dolostone')).toBeOnTheScreen();
});

test('a finding can be cleared', async () => {
  await openTestedRecord({ choices: { 0: 2 } });
  await pressButton(/Dilute acid/);

  await pressButton('Clear finding');

  expect(getSummary().getByText('Best fit · not tested')).toBeOnTheScreen();
});

describe('a finding recorded offline', () => {
  async function saveOffline() {
    const context = await openTestedRecord();
    act(() => context.setOnline(false));
    await saveOutcome('Check it: dilute acid', 'No fizz');
    return context;
  }

  test('counts at once and shows "Queued"', async () => {
    await saveOffline();

    expect(screen.getByTestId('summary')).toHaveTextContent(/Your tests favour.*Chert.*Queued/);
  });

  test('is no longer queued after reconnecting', async () => {
    const { setOnline } = await saveOffline();

    act(() => setOnline(true));
    await advanceTime(0);

    expect(screen.queryByText('Queued')).toBeNull();
  });
});

test('several fitting candidates come with a test that separates them', async () => {
  await openTestedRecord({ choices: { 1: 0 } });

  expect(screen.getByTestId('summary')).toHaveTextContent(
    /^Still possible.*Limestone or dolostone.*Check it: dilute acid$/,
  );
});

test('a favoured rare claim shows Low confidence and its referral', async () => {
  const alternatives = [buildCandidate('Meteorite', { isRareClaim: true })];

  await openTestedRecord({ result: { alternatives }, choices: { 0: 2 } });

  expect(screen.getByTestId('summary')).toHaveTextContent(/Low confidence.*Meteorite.*a museum/);
});

test('a Quick Scan that no candidate fits leads to a Deep Analysis', async () => {
  await openTestedRecord({ note: 'North wall', choices: { 0: 0, 1: 1 } });

  await pressButton('Run a Deep Analysis · 1 credit');

  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('North wall');
});
