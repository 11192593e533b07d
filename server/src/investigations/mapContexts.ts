import { z } from 'zod';
import { idParamsSchema, textSchema, uuidSchema } from '../commonSchemas.js';
import type { Database } from '../database/pool.js';
import { HttpError } from '../http/httpError.js';
import { defineRoute } from '../http/route.js';
import { changeInvestigation } from './records.js';
import { investigationSchema, MAX_MAP_CONTEXT_COUNT } from './schemas.js';

const mapContextRequestSchema = z
  .object({ geoUnitId: textSchema.min(1) })
  .meta({ id: 'MapContextRequest' });

const mapContextParamsSchema = z.object({ id: uuidSchema, mapContextId: uuidSchema });

/** Copies the text of each unit, current or deleted. Skips IDs that are unknown or already attached. */
async function insertMapContexts(
  transaction: Database,
  investigationId: string,
  geoUnitIds: string[],
): Promise<void> {
  await transaction.query(
    `INSERT INTO map_contexts (investigation_id, geo_unit_id, name, lithology, age_name,
       age_top_ma, age_bottom_ma, description, color, source_citation)
     SELECT $1, id, name, lithology, age_name,
       age_top_ma, age_bottom_ma, description, color, source_citation
     FROM (TABLE geo_units UNION ALL TABLE deleted_geo_units) AS units WHERE id = ANY($2)
     ON CONFLICT (investigation_id, geo_unit_id) DO NOTHING`,
    [investigationId, geoUnitIds],
  );
}

/** An attachment that `geoUnitIds` lists again keeps its row, even if its unit no longer exists. */
export async function replaceMapContexts(
  transaction: Database,
  investigationId: string,
  geoUnitIds: string[],
): Promise<void> {
  await transaction.query(
    'DELETE FROM map_contexts WHERE investigation_id = $1 AND geo_unit_id <> ALL($2)',
    [investigationId, geoUnitIds],
  );
  await insertMapContexts(transaction, investigationId, geoUnitIds);
}

async function listAttachedGeoUnitIds(
  transaction: Database,
  investigationId: string,
): Promise<string[]> {
  const { rows } = await transaction.query<{ geoUnitId: string }>(
    'SELECT geo_unit_id AS "geoUnitId" FROM map_contexts WHERE investigation_id = $1',
    [investigationId],
  );
  return rows.map(({ geoUnitId }) => geoUnitId);
}

async function deleteMapContext(
  transaction: Database,
  investigationId: string,
  mapContextId: string,
): Promise<void> {
  await transaction.query('DELETE FROM map_contexts WHERE investigation_id = $1 AND id = $2', [
    investigationId,
    mapContextId,
  ]);
}

/** Checks after the insert, so that a repeated request always succeeds. A rejection rolls it back. */
async function attachGeoUnit(
  transaction: Database,
  investigationId: string,
  geoUnitId: string,
): Promise<void> {
  await insertMapContexts(transaction, investigationId, [geoUnitId]);
  const attachedIds = await listAttachedGeoUnitIds(transaction, investigationId);
  if (!attachedIds.includes(geoUnitId)) {
    throw new HttpError(404, 'geo_unit_not_found', `GeoUnit ${geoUnitId} was not found.`);
  }
  if (attachedIds.length > MAX_MAP_CONTEXT_COUNT) {
    const message = `An investigation holds at most ${MAX_MAP_CONTEXT_COUNT} map units.`;
    throw new HttpError(409, 'map_context_limit', message);
  }
}

export const mapContextRoutes = [
  defineRoute(
    {
      operationId: 'createMapContext',
      summary: 'Attach a copy of a map unit; attaching it again changes nothing',
      method: 'post',
      path: '/investigations/:id/map-contexts',
      params: idParamsSchema,
      body: mapContextRequestSchema,
      response: investigationSchema,
      errors: { 404: '`not_found`, `geo_unit_not_found`', 409: '`map_context_limit`' },
    },
    ({ userId, params, body }, { pool }) =>
      changeInvestigation(pool, userId, params.id, (transaction) =>
        attachGeoUnit(transaction, params.id, body.geoUnitId),
      ),
  ),
  defineRoute(
    {
      operationId: 'deleteMapContext',
      summary: 'Remove an attached map unit',
      method: 'delete',
      path: '/investigations/:id/map-contexts/:mapContextId',
      params: mapContextParamsSchema,
      response: investigationSchema,
    },
    ({ userId, params }, { pool }) =>
      changeInvestigation(pool, userId, params.id, (transaction) =>
        deleteMapContext(transaction, params.id, params.mapContextId),
      ),
  ),
];
