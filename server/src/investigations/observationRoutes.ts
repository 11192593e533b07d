import { defineRoute } from '../http/route.js';
import { idParamsSchema } from '../http/schemas.js';
import { deleteObservation, updateObservation } from './observationQueries.js';
import { addObservation } from './observations.js';
import { changeInvestigation } from './records.js';
import {
  investigationSchema,
  observationParamsSchema,
  observationRequestSchema,
  observationUpdateSchema,
} from './schemas.js';

export const observationRoutes = [
  defineRoute(
    {
      operationId: 'createObservation',
      summary: 'Add an observation note, or the outcome of a verification step',
      method: 'post',
      path: '/investigations/:id/observations',
      params: idParamsSchema,
      body: observationRequestSchema,
      response: investigationSchema,
    },
    ({ userId, params, body }, { pool }) =>
      changeInvestigation(pool, userId, params.id, (transaction) =>
        addObservation(transaction, params.id, body),
      ),
  ),
  defineRoute(
    {
      operationId: 'updateObservation',
      summary: 'Change the text of an observation note',
      method: 'patch',
      path: '/investigations/:id/observations/:observationId',
      params: observationParamsSchema,
      body: observationUpdateSchema,
      response: investigationSchema,
    },
    ({ userId, params, body }, { pool }) =>
      changeInvestigation(pool, userId, params.id, (transaction) =>
        updateObservation(transaction, params.id, params.observationId, body.text),
      ),
  ),
  defineRoute(
    {
      operationId: 'deleteObservation',
      summary: 'Delete an observation note',
      method: 'delete',
      path: '/investigations/:id/observations/:observationId',
      params: observationParamsSchema,
      response: investigationSchema,
    },
    ({ userId, params }, { pool }) =>
      changeInvestigation(pool, userId, params.id, (transaction) =>
        deleteObservation(transaction, params.id, params.observationId),
      ),
  ),
];
