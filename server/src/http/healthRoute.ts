import { z } from 'zod';
import { definePublicRoute } from './route.js';

export const healthRoute = definePublicRoute(
  {
    operationId: 'getHealth',
    summary: 'Check that the server and its database answer',
    method: 'get',
    path: '/health',
    response: z.object({ status: z.literal('ok') }),
  },
  async (_input, { pool }) => {
    await pool.query('SELECT 1');
    return { status: 'ok' as const };
  },
);
