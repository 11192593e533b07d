import type { FollowUp, Investigation } from '@/src/lib/api/generated/types.gen';
import {
  buildFollowUp,
  buildImage,
  buildRecord,
  buildResult,
  buildUserObservation,
  NOW,
  PROCESSING,
} from './builders';
import { createErrorResponse, FakeResponse, type FakeRequest, type Routes } from './fakeApi';
import type { ServerData } from './fakeServer';
import { buildMapContext } from './geoUnits';

type Context = { serverData: ServerData };

/** Returns the fields to change, or an error response. */
type Edit = (record: Investigation, request: FakeRequest) => Partial<Investigation> | FakeResponse;

export const UPLOAD_ROUTES = {
  create: 'POST /investigations',
  upload: 'POST /investigations/:id/images',
  submit: 'POST /investigations/:id/submit',
  save: 'POST /investigations/:id/save',
};

const NOT_FOUND = createErrorResponse(404, 'not_found');
const EDIT_CONFLICT = createErrorResponse(409, 'edit_conflict');
const IMAGES_MISSING = createErrorResponse(409, 'images_missing');
const BALANCE_FIELDS = { quick: 'quickScansRemaining', deep: 'creditBalance' } as const;
const BALANCE_ERRORS = { quick: 'quota_exhausted', deep: 'insufficient_credit' };

function changeRecord(record: Investigation, fields: Partial<Investigation>) {
  if (Object.keys(fields).length === 0) return record;
  const updatedAt = new Date().toISOString();
  return Object.assign(record, fields, { version: record.version + 1, updatedAt });
}

/** Changes the server's first record, as another phone or the worker would. */
export function updateServerRecord({ serverData }: Context, fields: Partial<Investigation>) {
  return changeRecord(serverData.records[0], fields);
}

/** Gives a run its result, and charges for it. */
export function completeRun({ serverData }: Context, record = serverData.records[0]) {
  serverData.profile[BALANCE_FIELDS[record.mode]] -= 1;
  const result = buildResult({ analyzedImageIds: record.analyzedImageIds });
  return changeRecord(record, { status: 'complete', result });
}

function hasImages({ images }: Investigation, imageIds: string[]) {
  return imageIds.every((imageId) => images.some(({ id }) => id === imageId));
}

function omitFinding({ findings }: Investigation, { resultId, stepIndex }: Record<string, string>) {
  return findings.filter(
    (finding) => finding.resultId !== resultId || finding.stepIndex !== Number(stepIndex),
  );
}

function omitTag({ tags }: Investigation, omittedTag: string) {
  return tags.filter((tag) => tag.toLowerCase() !== omittedTag.toLowerCase());
}

const RECORD_EDITS: Record<string, Edit> = {
  'PATCH /investigations/:id'(record, { body: { expected = {}, ...fields } }) {
    const hasConflict = Object.entries(record).some(
      ([key, value]) => key in expected && value !== expected[key] && value !== fields[key],
    );
    return hasConflict ? EDIT_CONFLICT : fields;
  },
  'POST /investigations/:id/tags'(record, { body: { tag } }) {
    if (omitTag(record, tag).length < record.tags.length) return {};
    if (record.tags.length === 20) return createErrorResponse(409, 'tag_limit');
    return { tags: [...record.tags, tag] };
  },
  'DELETE /investigations/:id/tags': (record, { query }) => ({ tags: omitTag(record, query.tag) }),
  'POST /investigations/:id/observations'({ userObservations, result }, { body }) {
    if (userObservations.some(({ id }) => id === body.id)) return {};
    const resultId = body.verificationStepIndex === undefined ? null : result?.id;
    return { userObservations: [...userObservations, buildUserObservation({ ...body, resultId })] };
  },
  'PATCH /investigations/:id/observations/:noteId'({ userObservations }, { params, body }) {
    const stored = userObservations.find(({ id }) => id === params.noteId);
    if (!stored) return NOT_FOUND;
    const { text, expectedText = stored.text } = body;
    if (stored.text !== expectedText && stored.text !== text) return EDIT_CONFLICT;
    return {
      userObservations: userObservations.map((note) =>
        note === stored ? { ...note, text } : note,
      ),
    };
  },
  'DELETE /investigations/:id/observations/:noteId': ({ userObservations }, { params }) => ({
    userObservations: userObservations.filter(({ id }) => id !== params.noteId),
  }),
  'DELETE /investigations/:id/map-contexts/:contextId': ({ mapContexts }, { params }) => ({
    mapContexts: mapContexts.filter(({ id }) => id !== params.contextId),
  }),
  'PUT /investigations/:id/results/:resultId/findings/:stepIndex'(record, { params, body }) {
    const stepIndex = Number(params.stepIndex);
    const result = [record.result, ...record.previousResults].find(
      (candidate) => candidate?.id === params.resultId,
    );
    if (!result) return NOT_FOUND;
    const { name, outcomes } = result.verificationTests[stepIndex];
    const finding = {
      resultId: result.id,
      stepIndex,
      testName: name,
      instruction: result.verificationSteps[stepIndex],
      outcomeIndex: null,
      text: outcomes[body.outcomeIndex]?.text ?? null,
      createdAt: NOW,
      ...body,
    };
    return { findings: [...omitFinding(record, params), finding] };
  },
  'DELETE /investigations/:id/results/:resultId/findings/:stepIndex': (record, { params }) => ({
    findings: omitFinding(record, params),
  }),
};

export function createInvestigationRoutes(serverData: ServerData): Routes {
  const { acceptedRequests, deletedIds } = serverData;

  function findInvestigation(id: string) {
    return [...serverData.records, ...serverData.uploads].find((record) => record.id === id);
  }

  function createEditHandler(edit: Edit) {
    return (request: FakeRequest) => {
      const record = findInvestigation(request.params.id);
      if (!record) return NOT_FOUND;
      const outcome = edit(record, request);
      return outcome instanceof FakeResponse ? outcome : changeRecord(record, outcome);
    };
  }

  /** Makes an upload a record, with only the images of `imageIds`. */
  function finishUpload(record: Investigation, imageIds: string[]) {
    if (!serverData.uploads.includes(record)) return;
    record.images = imageIds.flatMap((imageId) => record.images.filter(({ id }) => id === imageId));
    serverData.uploads = serverData.uploads.filter((upload) => upload !== record);
    serverData.records.push(record);
  }

  function admitFollowUp(record: Investigation, fields: Partial<FollowUp> & { id: string }) {
    const followUps = record.followUps.filter(({ status }) => status !== 'failed');
    if (acceptedRequests.has(fields.id)) return {};
    if (record.followUpCount === 5) return createErrorResponse(409, 'follow_up_limit');
    if (followUps.some(({ status }) => status === 'pending')) {
      return createErrorResponse(409, 'follow_up_pending');
    }
    if (!serverData.profile.hasAiConsent) return createErrorResponse(403, 'consent_required');
    acceptedRequests.set(fields.id, record.id);
    return {
      followUps: [...followUps, buildFollowUp({ ...fields, status: 'pending', answer: null })],
    };
  }

  return {
    ...Object.fromEntries(
      Object.entries(RECORD_EDITS).map(([pattern, edit]) => [pattern, createEditHandler(edit)]),
    ),
    'GET /investigations/versions'({ headers }) {
      const versions = serverData.records.map(({ id, version, updatedAt }) => ({
        id,
        version,
        updatedAt,
      }));
      const etag = JSON.stringify(versions);
      if (headers['If-None-Match'] === etag) return new FakeResponse(304);
      return new FakeResponse(200, versions, { etag });
    },
    'GET /investigations': ({ query }) =>
      serverData.records.filter(({ id }) => query.ids.includes(id)),
    [UPLOAD_ROUTES.create]({ body }) {
      if (deletedIds.has(body.id)) return createErrorResponse(410, 'investigation_deleted');
      if (!findInvestigation(body.id)) {
        serverData.uploads.push(
          buildRecord({ id: body.id, status: 'uploading', result: null, images: [] }),
        );
      }
      const record = findInvestigation(body.id)!;
      if (record.status !== 'uploading') return record;
      return changeRecord(record, { lat: null, lon: null, ...body, note: body.note || null });
    },
    [UPLOAD_ROUTES.upload]({ params, body }) {
      const record = findInvestigation(params.id);
      if (!record) return NOT_FOUND;
      const [id] = body.getAll('id');
      if (!hasImages(record, [id])) {
        if (record.status !== 'uploading') return createErrorResponse(409, 'already_submitted');
        record.images.push(buildImage({ id }));
      }
      return record.images.find((image) => image.id === id);
    },
    [UPLOAD_ROUTES.save]: createEditHandler((record, { body }) => {
      if (record.status !== 'uploading') return {};
      if (!hasImages(record, body.imageIds)) return IMAGES_MISSING;
      finishUpload(record, body.imageIds);
      return { status: 'draft', savedAt: NOW };
    }),
    [UPLOAD_ROUTES.submit]: createEditHandler((record, { body }) => {
      const mode: Investigation['mode'] = body.mode ?? record.mode;
      if (acceptedRequests.has(body.runId)) return {};
      if (record.status === 'processing' || record.status === 'complete') return {};
      if (!serverData.profile.hasAiConsent) return createErrorResponse(403, 'consent_required');
      if (mode === 'quick' && body.imageIds.length > 1) {
        return createErrorResponse(400, 'invalid_request');
      }
      if (!hasImages(record, body.imageIds)) return IMAGES_MISSING;
      const balance = serverData.profile[BALANCE_FIELDS[mode]];
      if (balance === 0) return createErrorResponse(402, BALANCE_ERRORS[mode]);
      const reservations = serverData.records.filter(
        (other) => other.mode === mode && other.status === 'processing',
      );
      if (balance <= reservations.length) return createErrorResponse(402, 'balance_reserved');
      acceptedRequests.set(body.runId, record.id);
      finishUpload(record, body.imageIds);
      Object.assign(record, { ...PROCESSING, mode, analyzedImageIds: body.imageIds });
      return serverData.hasInstantRuns ? completeRun({ serverData }, record) : record;
    }),
    'POST /investigations/:id/followups': createEditHandler((record, { body }) =>
      admitFollowUp(record, body),
    ),
    'POST /investigations/:id/reassessments': createEditHandler((record, { body }) =>
      admitFollowUp(record, { id: body.id, kind: 'reassessment' }),
    ),
    'POST /investigations/:id/map-contexts': createEditHandler(({ mapContexts }, { body }) => {
      const unit = serverData.geoUnits.find(({ id }) => id === body.geoUnitId);
      if (!unit) return createErrorResponse(404, 'geo_unit_not_found');
      if (mapContexts.some(({ geoUnitId }) => geoUnitId === unit.id)) return {};
      return { mapContexts: [...mapContexts, buildMapContext(unit)] };
    }),
    'POST /investigations/:id/reports': ({ params }) =>
      findInvestigation(params.id) ? new FakeResponse(204) : NOT_FOUND,
    'DELETE /investigations/:id'({ params, query }) {
      const isRecord = serverData.records.some(({ id }) => id === params.id);
      if (query.isDraftOnly && isRecord) return NOT_FOUND;
      const response = findInvestigation(params.id) ? new FakeResponse(204) : NOT_FOUND;
      deletedIds.add(params.id);
      serverData.records = serverData.records.filter(({ id }) => id !== params.id);
      serverData.uploads = serverData.uploads.filter(({ id }) => id !== params.id);
      return response;
    },
  };
}
