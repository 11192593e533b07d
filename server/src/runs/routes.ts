import { defineRoute } from '../http/route.js';
import { idParamsSchema } from '../http/schemas.js';
import { investigationSchema } from '../investigations/schemas.js';
import { submitFollowUp } from './followUpAdmission.js';
import { submitInvestigation } from './runAdmission.js';
import { followUpRequestSchema, submitRequestSchema } from './schemas.js';

export const analysisRoutes = [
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
        402: '`insufficient_credit`, `quota_exhausted`, or the temporary `balance_reserved`',
        403: '`consent_required`',
        409: '`images_missing`',
        429: '`rate_limited`',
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
      errors: {
        403: '`consent_required`',
        409: '`follow_up_limit`, `follow_up_pending`, `follow_up_unavailable`',
        429: '`rate_limited`',
      },
    },
    ({ userId, params, body }, dependencies) =>
      submitFollowUp(dependencies, userId, params.id, body),
  ),
];
