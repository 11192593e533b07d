import { queueSave } from '@/src/lib/drafts/draftTransitions';
import { describeQueueShortfall } from '@/src/lib/drafts/queueCost';
import { buildDraft, buildProfile, buildRecord } from '../../support/builders';
import { buildQueuedDraft, buildQueuedStops } from '../../support/uploadContext';

function indexById<Item extends { id: string }>(items: Item[]) {
  return new Map(items.map((item) => [item.id, item]));
}

const profile = buildProfile({ quickScansRemaining: 2, creditBalance: 0 });

test('a queue that the scans cover gives no warning', () => {
  const drafts = indexById([
    ...buildQueuedStops(2),
    buildDraft(),
    queueSave(buildDraft()),
    buildQueuedDraft({ mode: 'deep' }),
  ]);

  expect(describeQueueShortfall(drafts, new Map(), profile, 'quick')).toBeNull();
});

test('a run in progress has already taken one of the scans', () => {
  const records = indexById([buildRecord({ status: 'processing', result: null })]);

  expect(describeQueueShortfall(indexById(buildQueuedStops(3)), records, profile, 'quick')).toBe(
    'Your queue needs 3 free scans and you have 1 left, so 2 stops will be saved without an analysis.',
  );
});

test('without consent the queue costs nothing', () => {
  const drafts = indexById(buildQueuedStops(9));

  expect(
    describeQueueShortfall(drafts, new Map(), { ...profile, hasAiConsent: false }, 'quick'),
  ).toBeNull();
});

test('Deep drafts are counted against credits', () => {
  const drafts = indexById([buildQueuedDraft({ mode: 'deep' })]);

  expect(describeQueueShortfall(drafts, new Map(), profile, 'deep')).toBe(
    'Your queue needs 1 credit and you have none left, so 1 stop will be saved without an analysis.',
  );
});

test('the weekly reset counts although the profile has not been reloaded', () => {
  jest.setSystemTime(new Date('2027-01-11T00:00:00Z'));

  expect(
    describeQueueShortfall(indexById(buildQueuedStops(5)), new Map(), profile, 'quick'),
  ).toBeNull();
});
