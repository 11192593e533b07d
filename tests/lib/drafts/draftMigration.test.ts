import { storedDraftSchema } from '@/src/lib/drafts/draftMigration';
import storageV1 from '../../fixtures/storageV1.json';

const QUEUED_DRAFT_V1 = Object.values(storageV1.values)[1];
const RUN_ID = '00000000-0000-4000-8000-000000000003';

function migrateDraft(fields: object) {
  return storedDraftSchema.parse(Object.assign({}, QUEUED_DRAFT_V1, fields));
}

test('a queued draft keeps its runId and its position in the queue', () => {
  expect(migrateDraft({})).toMatchObject({
    createdAt: '2027-01-08T11:02:00.000Z',
    status: { kind: 'queued', run: { id: RUN_ID } },
  });
});

test('a draft whose submit has no response stays locked, with its runId', () => {
  const { status } = migrateDraft({ queueEntry: { runId: RUN_ID, isSubmitUnanswered: true } });

  expect(status).toMatchObject({ kind: 'locked', run: { id: RUN_ID } });
});

test.each([
  [null, { kind: 'unfinished' }],
  ['insufficient_credit', { kind: 'unfinished' }],
  ['invalid_image', { kind: 'rejected', errorCode: 'invalid_image' }],
])('an unqueued draft with the error code %s is %j', (refusalCode, expectedStatus) => {
  expect(migrateDraft({ queueEntry: null, refusalCode }).status).toEqual(expectedStatus);
});

test('a photo position that the user removed counts as their choice', () => {
  expect(migrateDraft({ location: null }).isLocationChosen).toBe(true);
});
