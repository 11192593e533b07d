import type { AxiosRequestConfig } from 'axios';
import { z } from 'zod';
import { AppError, getErrorCode } from '../appError';
import { parseItems, parseResponseBody, type ApiClient } from './client';
import type {
  Finding,
  FindingRequest,
  Investigation,
  InvestigationDraft,
  SaveRequest,
  SubmitRequest,
} from './generated/types.gen';
import { zInvestigation, zInvestigationVersion } from './generated/zod.gen';

export const MAX_BATCH_SIZE = 50;

const unparsedRecordsSchema = z.array(z.looseObject({ id: z.string() }));

export const versionListingSchema = z.object({
  /** A listing that version 1 of the app stored has no `updatedAt`. */
  versions: z.array(zInvestigationVersion.extend({ updatedAt: z.string().optional() })),
  etag: z.string().optional(),
});
export type VersionListing = z.infer<typeof versionListingSchema>;

const receivedJsonByRecord = new WeakMap<Investigation, unknown>();

const receivedRecordSchema = z.unknown().transform((json, context) => {
  const { data: record, error } = zInvestigation.safeParse(json);
  if (error) {
    context.addIssue(error.message);
    return z.NEVER;
  }
  receivedJsonByRecord.set(record, json);
  return record;
});

/**
 * Returns the JSON from which `record` was parsed. Parsing drops unknown fields and enum values, so
 * this is what to store for a later version of the app.
 */
export function getReceivedJson(record: Investigation): unknown {
  return receivedJsonByRecord.get(record) ?? record;
}

export type WriteMethod = 'POST' | 'PATCH' | 'DELETE';

/** `path` is relative to /investigations. Every write there responds with the whole record. */
export function requestInvestigation(
  api: ApiClient,
  method: WriteMethod,
  path: string,
  data?: object,
): Promise<Investigation> {
  // A DELETE has no body.
  const input = method === 'DELETE' ? { params: data } : { data };
  return api.requestJson(receivedRecordSchema, { method, url: `/investigations${path}`, ...input });
}

/** Requires 204, because a captive portal responds with 200 to any request. */
async function requestNoContent(api: ApiClient, config: AxiosRequestConfig): Promise<void> {
  const { status } = await api.sendRequest(config);
  if (status !== 204) throw new AppError('unreachable', `Expected status 204, received ${status}.`);
}

export function createInvestigation(
  api: ApiClient,
  draft: InvestigationDraft,
): Promise<Investigation> {
  return requestInvestigation(api, 'POST', '', draft);
}

export function saveInvestigation(
  api: ApiClient,
  id: string,
  request: SaveRequest,
): Promise<Investigation> {
  return requestInvestigation(api, 'POST', `/${id}/save`, request);
}

export function submitInvestigation(
  api: ApiClient,
  id: string,
  request: SubmitRequest,
): Promise<Investigation> {
  return requestInvestigation(api, 'POST', `/${id}/submit`, request);
}

export function deleteInvestigation(
  api: ApiClient,
  id: string,
  params?: { isDraftOnly: boolean },
): Promise<void> {
  return requestNoContent(api, { method: 'DELETE', url: `/investigations/${id}`, params }).catch(
    (error: unknown) => {
      // "not_found" means that it never arrived, or has already been deleted.
      if (getErrorCode(error) !== 'not_found') throw error;
    },
  );
}

/** Takes up to MAX_BATCH_SIZE IDs. A record that cannot be parsed is only in `existingIds`. */
export async function listInvestigations(
  api: ApiClient,
  ids: string[],
): Promise<{ records: Investigation[]; existingIds: string[] }> {
  const params = { ids: ids.join(',') };
  const items = await api.requestJson(unparsedRecordsSchema, { url: '/investigations', params });
  return {
    records: parseItems(receivedRecordSchema, items),
    existingIds: items.map(({ id }) => id),
  };
}

/** Resolves to `knownListing` itself when the server's list has not changed. */
export async function listInvestigationVersions(
  api: ApiClient,
  knownListing: VersionListing | undefined,
): Promise<VersionListing> {
  const { status, data, headers } = await api.sendRequest({
    url: '/investigations/versions',
    // Without a Cache-Control header, the Fetch standard adds "no-cache" to a conditional
    // request, and Express never answers that with 304.
    headers: { 'If-None-Match': knownListing?.etag, 'Cache-Control': 'max-age=0' },
  });
  if (status === 304 && knownListing) return knownListing;
  const versions = parseResponseBody(versionListingSchema.shape.versions, data);
  return { versions, etag: headers.etag?.toString() };
}

/** A null `request` clears the finding. */
export function setFinding(
  api: ApiClient,
  id: string,
  { resultId, stepIndex }: Pick<Finding, 'resultId' | 'stepIndex'>,
  request: FindingRequest | null,
  expectedText: string,
): Promise<Investigation> {
  return api.requestJson(receivedRecordSchema, {
    method: request ? 'PUT' : 'DELETE',
    url: `/investigations/${id}/results/${resultId}/findings/${stepIndex}`,
    params: { expectedText },
    data: request ?? undefined,
  });
}

export function createReport(api: ApiClient, id: string, reason: string): Promise<void> {
  return requestNoContent(api, {
    method: 'POST',
    url: `/investigations/${id}/reports`,
    data: { reason },
  });
}
