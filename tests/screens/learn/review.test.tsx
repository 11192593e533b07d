import { screen, within } from '@testing-library/react-native';
import { buildAttempt, buildTodayChallenge } from '../../support/challengeBuilders';
import { doublePressButton } from '../../support/flows';
import { ATTEMPT_ROUTE, renderLearn, submitAnswers } from '../../support/learn';
import { pressButton } from '../../support/renderApp';

test('an attempt shows the score and the new streak', async () => {
  await renderLearn('/challenge');
  await submitAnswers();

  expect(await screen.findByLabelText('Scored 2 of 3')).toBeOnTheScreen();
  expect(screen.getByLabelText('Streak: 4 days')).toBeOnTheScreen();
});

test('a wrong step shows the selected option, the correct one and the explanation', async () => {
  await renderLearn('/challenge', { today: buildTodayChallenge({ attempt: buildAttempt() }) });

  const card = within(await screen.findByTestId('verification-explanation'));
  expect(card.getByText('Not quite')).toBeOnTheScreen();
  expect(card.getByText('You chose: Use acid')).toBeOnTheScreen();
  expect(card.getByText('Answer: Find the way up')).toBeOnTheScreen();
  expect(card.getByText('Graded beds show the way up.')).toBeOnTheScreen();
});

test('a finished challenge shows the steps that were scored, not later edits', async () => {
  const today = buildTodayChallenge({ attempt: buildAttempt() });
  today.steps[0] = { stage: 'observation', prompt: 'Edited prompt', options: ['One', 'Two'] };
  await renderLearn('/challenge', { today });

  const card = within(await screen.findByTestId('observation-explanation'));
  expect(card.getByText('Correct')).toBeOnTheScreen();
  expect(card.getByText('What can you see?')).toBeOnTheScreen();
  expect(card.getByText('An arch')).toBeOnTheScreen();
});

test('a late attempt is scored and says that it did not count', async () => {
  const { api } = await renderLearn('/challenge');
  api.setHandler(ATTEMPT_ROUTE, () => ({ ...buildAttempt({ isLate: true }), streak: 0 }));
  await submitAnswers();

  expect(await screen.findByText(/didn’t count towards your streak/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Scored 2 of 3')).toBeOnTheScreen();
  expect(screen.getByLabelText('Streak: 0 days')).toBeOnTheScreen();
});

test('Keep practising opens Learn, where today is marked as done', async () => {
  await renderLearn('/');
  await pressButton(/^Today’s challenge/);
  await submitAnswers();
  await doublePressButton('Keep practising');

  expect(await screen.findByLabelText('Saturday, today, done')).toBeOnTheScreen();
});
