import { randomUUID } from 'node:crypto';
import type { FollowUp, Investigation, UserObservation } from '@/src/lib/api/generated/types.gen';
import { buildImage, buildRecord, NOW } from './builders';
import { FakeResponse, type FakeRequest } from './fakeApi';
import type { TestContext } from './testContext';

export const PROCESSING = { status: 'processing', result: null, failureCode: null } as const;

/** An answered follow-up. */
export function buildFollowUp(fields: Partial<FollowUp> = {}): FollowUp {
  return {
    id: randomUUID(),
    investigationId: randomUUID(),
    kind: 'question',
    question: 'Is the grey mineral quartz?',
    answer: 'Its glassy lustre favours quartz.',
    status: 'answered',
    failureCode: null,
    createdAt: NOW,
    ...fields,
  };
}

export function buildUserObservation(fields: Partial<UserObservation> = {}): UserObservation {
  return {
    id: randomUUID(),
    investigationId: randomUUID(),
    text: 'Feels gritty.',
    resultId: null,
    verificationStepIndex: null,
    createdAt: NOW,
    ...fields,
  };
}

/** Changes the server's newest record, and raises its version. */
export function updateServerRecord({ serverData }: TestContext, fields: Partial<Investigation>) {
  const [record] = serverData.records;
  return Object.assign(record, fields, { version: record.version + 1 });
}

/** Adds the routes that create an investigation, and that change or delete the newest one. */
export function installRecordRoutes(context: TestContext) {
  const { api, serverData } = context;

  function setUpdateHandler(
    pattern: string,
    buildFields: (request: FakeRequest, record: Investigation) => Partial<Investigation>,
  ) {
    api.setHandler(pattern, (request) =>
      updateServerRecord(context, buildFields(request, serverData.records[0])),
    );
  }

  api.setHandler('POST /investigations', ({ body }) => {
    const unsubmitted = { status: 'uploading', images: [], result: null, note: body.note || null };
    serverData.records.unshift(buildRecord({ ...body, ...unsubmitted }));
    return serverData.records[0];
  });
  api.setHandler('POST /investigations/:id/images', () => buildImage());
  setUpdateHandler('POST /investigations/:id/submit', ({ body }) => ({
    ...PROCESSING,
    images: body.imageIds.map((id: string) => buildImage({ id })),
  }));
  setUpdateHandler('PATCH /investigations/:id', ({ body }) => body);
  setUpdateHandler('POST /investigations/:id/followups', ({ body }, { followUps }) => ({
    followUps: [
      ...followUps.filter(({ status }) => status !== 'failed'),
      buildFollowUp({ ...body, status: 'pending', answer: null }),
    ],
  }));
  setUpdateHandler('POST /investigations/:id/observations', ({ body }, { userObservations }) =>
    userObservations.some(({ id }) => id === body.id)
      ? {}
      : { userObservations: [...userObservations, buildUserObservation(body)] },
  );
  setUpdateHandler('PATCH /investigations/:id/observations/:noteId', (request, record) => ({
    userObservations: record.userObservations.map((note) =>
      note.id === request.params.noteId ? { ...note, ...request.body } : note,
    ),
  }));
  setUpdateHandler('DELETE /investigations/:id/observations/:noteId', ({ params }, record) => ({
    userObservations: record.userObservations.filter(({ id }) => id !== params.noteId),
  }));
  api.setHandler('POST /investigations/:id/reports', () => new FakeResponse(204));
  api.setHandler('DELETE /investigations/:id', () => {
    serverData.records.shift();
    return new FakeResponse(204);
  });
}
