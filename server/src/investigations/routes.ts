import { z } from 'zod';
import { defineRoute } from '../http/route.js';
import { idParamsSchema } from '../http/schemas.js';
import { deleteInvestigation } from './deletion.js';
import { saveDraft } from './drafts.js';
import { insertReport, listVersions, updateInvestigation } from './queries.js';
import { changeInvestigation, getInvestigation, listInvestigations } from './records.js';
import {
  investigationBatchQuerySchema,
  investigationDraftSchema,
  investigationSchema,
  investigationUpdateSchema,
  investigationVersionSchema,
  reportRequestSchema,
} from './schemas.js';

export const investigationRoutes = [
  defineRoute(
    {
      operationId: 'createInvestigation',
      summary: 'Create an investigation, or update it while it is unsubmitted',
      method: 'post',
      path: '/investigations',
      body: investigationDraftSchema,
      response: investigationSchema,
      errors: { 404: '`not_found`', 410: '`investigation_deleted`' },
    },
    ({ userId, body }, { pool }) => saveDraft(pool, userId, body),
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
    ({ userId, query }, { pool }) => listInvestigations(pool, userId, query.ids),
  ),
  defineRoute(
    {
      operationId: 'listInvestigationVersions',
      summary: 'List the versions of submitted investigations, newest first; honours If-None-Match',
      method: 'get',
      path: '/investigations/versions',
      response: z.array(investigationVersionSchema),
    },
    ({ userId }, { pool }) => listVersions(pool, userId),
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
      summary: 'Change the title or the tags',
      method: 'patch',
      path: '/investigations/:id',
      params: idParamsSchema,
      body: investigationUpdateSchema,
      response: investigationSchema,
    },
    ({ userId, params, body }, { pool }) =>
      changeInvestigation(pool, userId, params.id, (transaction) =>
        updateInvestigation(transaction, params.id, body),
      ),
  ),
  defineRoute(
    {
      operationId: 'deleteInvestigation',
      summary: 'Delete an investigation and its images',
      method: 'delete',
      path: '/investigations/:id',
      params: idParamsSchema,
    },
    ({ userId, params }, { pool }) => deleteInvestigation(pool, userId, params.id),
  ),
  defineRoute(
    {
      operationId: 'createReport',
      summary: 'Flag wrong or offensive model output for the operator',
      method: 'post',
      path: '/investigations/:id/reports',
      params: idParamsSchema,
      body: reportRequestSchema,
    },
    async ({ userId, params, body }, { pool }) => {
      await changeInvestigation(pool, userId, params.id, (transaction) =>
        insertReport(transaction, params.id, body.reason),
      );
    },
  ),
];
