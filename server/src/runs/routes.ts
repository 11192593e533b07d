import { idParamsSchema } from '../commonSchemas.js';
import { defineRoute } from '../http/route.js';
import { investigationSchema } from '../investigations/schemas.js';
import { submitFollowUp } from './followUpAdmission.js';
import { submitInvestigation } from './runAdmission.js';
import {
  followUpRequestSchema,
  reassessmentRequestSchema,
  submitRequestSchema,
} from './schemas.js';

/** A reassessment is listed among the follow-ups, each of which has a question. */
export const REASSESSMENT_QUESTION = 'Reassess with my findings';

const MODEL_USE_ERRORS = {
  403: '`consent_required`',
  429: '`rate_limited`, `uncharged_run_limit`',
  503: '`model_busy`: not accepted; repeat it after Retry-After',
};

const FOLLOW_UP_ERRORS = {
  ...MODEL_USE_ERRORS,
  409: '`follow_up_limit`, `follow_up_pending`, `follow_up_unavailable`',
};

export const runRoutes = [
  defineRoute(
    {
      operationId: 'submitInvestigation',
      summary: 'Start a run; Retry sends a new runId, and a repeated runId starts nothing',
      method: 'post',
      path: '/investigations/:id/submit',
      params: idParamsSchema,
      body: submitRequestSchema,
      response: investigationSchema,
      errors: {
        ...MODEL_USE_ERRORS,
        402: '`insufficient_credit`, `quota_exhausted`, or the temporary `balance_reserved`',
        409: '`images_missing`',
      },
    },
    ({ userId, params, body }, dependencies) =>
      submitInvestigation(dependencies, { userId, investigationId: params.id, ...body }),
  ),
  defineRoute(
    {
      operationId: 'createFollowUp',
      summary: 'Ask a follow-up question; poll the investigation for the answer',
      method: 'post',
      path: '/investigations/:id/followups',
      params: idParamsSchema,
      body: followUpRequestSchema,
      response: investigationSchema,
      errors: FOLLOW_UP_ERRORS,
    },
    ({ userId, params, body }, dependencies) =>
      submitFollowUp(dependencies, userId, params.id, { ...body, kind: 'question' }),
  ),
  defineRoute(
    {
      operationId: 'createReassessment',
      summary: 'Use a follow-up to interpret again with the findings; poll for the new result',
      method: 'post',
      path: '/investigations/:id/reassessments',
      params: idParamsSchema,
      body: reassessmentRequestSchema,
      response: investigationSchema,
      errors: FOLLOW_UP_ERRORS,
    },
    ({ userId, params, body }, dependencies) =>
      submitFollowUp(dependencies, userId, params.id, {
        ...body,
        kind: 'reassessment',
        question: REASSESSMENT_QUESTION,
      }),
  ),
];
