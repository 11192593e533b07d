import type { Database } from '../database/pool.js';

/** Copies the text of each unit, current or deleted. Skips IDs that are unknown or already attached. */
export async function insertMapContexts(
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

export async function listAttachedGeoUnitIds(
  transaction: Database,
  investigationId: string,
): Promise<string[]> {
  const { rows } = await transaction.query<{ geoUnitId: string }>(
    'SELECT geo_unit_id AS "geoUnitId" FROM map_contexts WHERE investigation_id = $1',
    [investigationId],
  );
  return rows.map(({ geoUnitId }) => geoUnitId);
}

export async function deleteMapContext(
  transaction: Database,
  investigationId: string,
  mapContextId: string,
): Promise<void> {
  await transaction.query('DELETE FROM map_contexts WHERE investigation_id = $1 AND id = $2', [
    investigationId,
    mapContextId,
  ]);
}
