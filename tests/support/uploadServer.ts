import type { Investigation } from '@/src/lib/api/generated/types.gen';
import { buildImage, buildRecord, buildResult } from './builders';
import { createErrorResponse, FakeResponse, type FakeRequest } from './fakeApi';
import type { TestContext } from './testContext';

export type UploadStep = 'create' | 'upload' | 'submit';

/** Calls `commitRequest` to let the request take effect, and returns or throws the response. */
type Interceptor = (commitRequest: () => unknown, request: FakeRequest) => unknown;

export const UPLOAD_ROUTES = {
  create: 'POST /investigations',
  upload: 'POST /investigations/:id/images',
  submit: 'POST /investigations/:id/submit',
};

/**
 * Adds the upload routes, deletion and conditional listing to the fake API. A run completes at
 * once, and every new runId is charged, so that a duplicate submit cannot go unnoticed.
 */
export function installUploadServer({ api, serverData }: TestContext) {
  const investigations = new Map<string, Investigation>();
  const acceptedRuns = new Map<string, string>();

  function createInvestigation({ body }: FakeRequest) {
    const stored = investigations.get(body.id);
    if (stored?.result) return stored;
    const images = stored?.images ?? [];
    const record = buildRecord({ ...body, status: 'uploading', result: null, images });
    investigations.set(record.id, record);
    return record;
  }

  function uploadImage({ params, body }: FakeRequest) {
    const { images } = investigations.get(params.id)!;
    const [id] = body.getAll('id');
    if (!images.some((image) => image.id === id)) images.push(buildImage({ id }));
    return images.find((image) => image.id === id);
  }

  function submitInvestigation({ params, body }: FakeRequest) {
    const record = investigations.get(params.id)!;
    const { profile } = serverData;
    const isDeep = record.mode === 'deep';
    const balanceField = isDeep ? 'creditBalance' : 'quickScansRemaining';
    if (acceptedRuns.has(body.runId)) return record;
    if (!profile.hasAiConsent) return createErrorResponse(403, 'consent_required');
    if (profile[balanceField] === 0) {
      return createErrorResponse(402, isDeep ? 'insufficient_credit' : 'quota_exhausted');
    }
    profile[balanceField] -= 1;
    acceptedRuns.set(body.runId, record.id);
    serverData.records.push(record);
    const images = record.images.filter(({ id }) => body.imageIds.includes(id));
    return Object.assign(record, { version: 2, status: 'complete', result: buildResult(), images });
  }

  const handlers = {
    create: createInvestigation,
    upload: uploadImage,
    submit: submitInvestigation,
  };

  function interceptStep(step: UploadStep, interceptor: Interceptor) {
    api.setHandler(UPLOAD_ROUTES[step], (request) =>
      interceptor(() => handlers[step](request), request),
    );
  }

  function restoreStep(step: UploadStep) {
    api.setHandler(UPLOAD_ROUTES[step], handlers[step]);
  }

  function interceptStepOnce(step: UploadStep, interceptor: Interceptor) {
    interceptStep(step, (commitRequest, request) => {
      restoreStep(step);
      return interceptor(commitRequest, request);
    });
  }

  (['create', 'upload', 'submit'] as const).forEach(restoreStep);
  api.setHandler('DELETE /investigations/:id', ({ params }) => {
    investigations.delete(params.id);
    serverData.records = serverData.records.filter(({ id }) => id !== params.id);
    return new FakeResponse(204);
  });
  api.setHandler('GET /investigations/versions', ({ headers }) => {
    const versions = serverData.records.map(({ id, version }) => ({ id, version }));
    const etag = JSON.stringify(versions);
    return headers['If-None-Match'] === etag
      ? new FakeResponse(304)
      : new FakeResponse(200, versions, { etag });
  });

  return { investigations, acceptedRuns, interceptStep, interceptStepOnce, restoreStep };
}
