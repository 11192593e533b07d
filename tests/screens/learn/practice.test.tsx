import { screen } from '@testing-library/react-native';
import { buildAttempt, buildChallenge } from '../../support/challengeBuilders';
import {
  createLearnContext,
  findChallengeCard,
  renderLearn,
  submitAnswers,
} from '../../support/learn';
import { launchApp, pressButton } from '../../support/renderApp';

const granite = buildChallenge({ topic: 'Igneous', title: 'A quarry block' });
const basalt = buildChallenge({ topic: 'Igneous', title: 'Beside the track' });
const answeredFold = buildChallenge({ topic: 'Structures', attempt: buildAttempt() });

test('an attempt updates the topic’s progress on every screen', async () => {
  await renderLearn('/learn', { practice: [granite, basalt] });
  await pressButton('Igneous, 0 of 2 done');
  await pressButton('A quarry block, Not tried yet');
  await submitAnswers();
  expect(await screen.findByLabelText('This topic: 1 of 2 done')).toBeOnTheScreen();

  await pressButton('Close');
  expect(screen.getByRole('button', { name: 'A quarry block, Scored 2 of 3' })).toBeOnTheScreen();

  await pressButton('Back');
  expect(screen.getByRole('button', { name: 'Igneous, 1 of 2 done' })).toBeOnTheScreen();
});

test('an attempt leaves the streak unchanged', async () => {
  await renderLearn('/learn', { practice: [granite, basalt] });
  await pressButton('Igneous, 0 of 2 done');
  await pressButton('A quarry block, Not tried yet');

  await submitAnswers();
  await pressButton('Close');
  await pressButton('Back');

  expect(await findChallengeCard('Read this road cut, 3-day streak')).toBeOnTheScreen();
});

test('Next question opens an unanswered question with nothing selected', async () => {
  await renderLearn(`/practice/${granite.id}`, { practice: [granite, basalt] });
  await submitAnswers();
  await pressButton('Next question');

  expect(screen.getByRole('button', { name: /^Zoom in: Beside the track/ })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'An arch' })).not.toBeChecked();
});

test('a completed topic leads to the next topic', async () => {
  await renderLearn(`/practice/${answeredFold.id}`, { practice: [granite, answeredFold] });
  await pressButton('Next topic');

  expect(screen.getByRole('heading', { name: 'Igneous' })).toBeOnTheScreen();
});

test('Finish returns to the topic when every question is answered', async () => {
  await renderLearn('/topic?name=Structures', { practice: [answeredFold] });
  await pressButton('Read this road cut, Scored 2 of 3');
  await pressButton('Finish');

  expect(screen.getByText('1 of 1 done')).toBeOnTheScreen();
});

test('repeating a question replaces its score each time', async () => {
  await renderLearn(`/practice/${answeredFold.id}`, { practice: [answeredFold] });
  await pressButton('Try again');
  await submitAnswers('Find the way up');
  expect(await screen.findByLabelText('Scored 3 of 3')).toBeOnTheScreen();

  await pressButton('Try again');
  await submitAnswers('Use acid');
  expect(await screen.findByLabelText('Scored 2 of 3')).toBeOnTheScreen();
});

test('a topic whose name has URL characters opens', async () => {
  await renderLearn('/learn', {
    practice: [buildChallenge({ topic: 'Sand/mud & 50% clay? #1+' })],
  });
  await pressButton(/^Sand\/mud/);

  expect(screen.getByRole('heading', { name: 'Sand/mud & 50% clay? #1+' })).toBeOnTheScreen();
});

test.each([
  { url: `/practice/${granite.id}`, expected: 'This question is no longer available' },
  { url: '/topic?name=Igneous', expected: 'No questions in this topic' },
])('deleted content shows "$expected"', async ({ url, expected }) => {
  await renderLearn(url);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('a question that failed to load can be retried', async () => {
  const context = await createLearnContext({ practice: [granite] });
  context.api.isReachable = false;
  await launchApp(context, `/practice/${granite.id}`);
  await screen.findByText('This didn’t load');
  context.api.isReachable = true;
  await pressButton('Retry');

  expect(await screen.findByRole('heading', { name: 'What can you see?' })).toBeOnTheScreen();
});
