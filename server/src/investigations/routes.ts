import { z } from 'zod';
import { idParamsSchema } from '../commonSchemas.js';
import { createConcurrencyLimit } from '../http/rateLimits.js';
import { defineRoute } from '../http/route.js';
import { deleteInvestigation } from './deletion.js';
import { saveInvestigation, storeDraft } from './drafts.js';
import { updateInvestigation } from './edits.js';
import { listVersions } from './queries.js';
import { changeInvestigation, getInvestigation, listInvestigations } from './records.js';
import {
  deletionQuerySchema,
  investigationBatchQuerySchema,
  investigationDraftSchema,
  investigationSchema,
  investigationUpdateSchema,
  investigationVersionSchema,
  saveRequestSchema,
} from './schemas.js';

/** A list can hold megabytes, and serializing many at once would stall the other accounts. */
const queueListRead = createConcurrencyLimit({
  maxActiveCount: 1,
  maxWaitingCount: 19,
  errorCode: 'rate_limited',
});

export const investigationRoutes = [
  defineRoute(
    {
      operationId: 'createInvestigation',
      summary: 'Create a draft, or replace it until it is submitted or saved',
      method: 'post',
      path: '/investigations',
      body: investigationDraftSchema,
      response: investigationSchema,
      errors: {
        404: '`not_found`',
        409: '`draft_limit`, `record_limit`',
        410: '`investigation_deleted`',
      },
    },
    ({ userId, body }, { pool }) => storeDraft(pool, userId, body),
  ),
  defineRoute(
    {
      operationId: 'saveInvestigation',
      summary: 'Make a draft a permanent record without an analysis, keeping the listed images',
      method: 'post',
      path: '/investigations/:id/save',
      params: idParamsSchema,
      body: saveRequestSchema,
      response: investigationSchema,
      errors: { 409: '`images_missing`' },
    },
    ({ userId, params, body }, { pool }) =>
      changeInvestigation(pool, userId, params.id, (transaction) =>
        saveInvestigation(transaction, params.id, body.imageIds),
      ),
  ),
  defineRoute(
    {
      operationId: 'listInvestigations',
      summary: 'Get several investigations; unknown IDs are omitted',
      method: 'get',
      path: '/investigations',
      query: investigationBatchQuerySchema,
      response: z.array(investigationSchema),
    },
    ({ userId, query }, { pool }) =>
      queueListRead(userId, () => listInvestigations(pool, userId, query.ids)),
  ),
  defineRoute(
    {
      operationId: 'listInvestigationVersions',
      summary:
        'List the versions of submitted and saved records, newest first; honours If-None-Match',
      method: 'get',
      path: '/investigations/versions',
      response: z.array(investigationVersionSchema),
    },
    ({ userId }, { pool }) => queueListRead(userId, () => listVersions(pool, userId)),
  ),
  defineRoute(
    {
      operationId: 'getInvestigation',
      summary: 'Get an investigation',
      method: 'get',
      path: '/investigations/:id',
      params: idParamsSchema,
      response: investigationSchema,
    },
    ({ userId, params }, { pool }) => getInvestigation(pool, userId, params.id),
  ),
  defineRoute(
    {
      operationId: 'updateInvestigation',
      summary: 'Change the title, determination, note, position or capture time',
      method: 'patch',
      path: '/investigations/:id',
      params: idParamsSchema,
      body: investigationUpdateSchema,
      response: investigationSchema,
      errors: { 409: '`edit_conflict`: a stored value is neither the expected nor the new one' },
    },
    ({ userId, params, body }, { pool }) =>
      changeInvestigation(pool, userId, params.id, (transaction, investigation) =>
        updateInvestigation(transaction, investigation, body),
      ),
  ),
  defineRoute(
    {
      operationId: 'deleteInvestigation',
      summary: 'Delete an investigation and its images; its ID cannot be created again',
      method: 'delete',
      path: '/investigations/:id',
      params: idParamsSchema,
      query: deletionQuerySchema,
    },
    ({ userId, params, query }, { pool }) => deleteInvestigation(pool, userId, params.id, query),
  ),
];
