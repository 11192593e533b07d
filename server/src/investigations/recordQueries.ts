import type { AnalysisResult, Hazard } from '../analysis/schemas.js';
import type { Database } from '../database/pool.js';
import { EVIDENCE_IMAGE_COLUMNS } from '../images/queries.js';
import type { Investigation } from './schemas.js';

export type InvestigationRow = Omit<
  Investigation,
  'hazardNotices' | 'followUpCount' | 'result' | 'previousResults'
> & {
  /** Newest first. */
  results: AnalysisResult[];
  storedHazards: Hazard[];
};

// One statement reads one snapshot, so the children always match the version.
const SELECT_INVESTIGATIONS = `
  SELECT i.id, i.user_id AS "userId", i.version, i.title, i.evidence_type AS "evidenceType",
    i.mode, i.status, i.note, i.lat, i.lon, i.tags, i.hazards AS "storedHazards", i.determination,
    i.accuracy_meters AS "accuracyMeters", i.utc_offset_minutes AS "utcOffsetMinutes",
    i.source_investigation_id AS "sourceInvestigationId", to_json(i.saved_at) AS "savedAt",
    i.analyzed_image_ids AS "analyzedImageIds",
    i.pending_observation_marks AS "pendingObservationMarks",
    r.id IS NOT NULL AND r.note IS DISTINCT FROM i.note AS "isNoteChangedAfterAnalysis",
    i.pending_observations AS "pendingObservations", i.failure_code AS "failureCode",
    to_json(i.captured_at) AS "capturedAt", to_json(i.created_at) AS "createdAt",
    to_json(i.updated_at) AS "updatedAt",

    (SELECT coalesce(json_agg(
      content || jsonb_build_object('id', id, 'investigationId', i.id, 'createdAt', created_at)
      ORDER BY revision DESC
    ), '[]') FROM analysis_results WHERE investigation_id = i.id) AS results,

    (SELECT coalesce(json_agg(finding ORDER BY "createdAt", "stepIndex"), '[]') FROM (
      SELECT result_id AS "resultId", step_index AS "stepIndex", test_name AS "testName",
        instruction, kind, outcome_index AS "outcomeIndex", text, created_at AS "createdAt"
      FROM findings WHERE investigation_id = i.id
    ) finding) AS findings,

    (SELECT coalesce(json_agg(image ORDER BY "order", id), '[]') FROM (
      SELECT ${EVIDENCE_IMAGE_COLUMNS} FROM evidence_images WHERE investigation_id = i.id
    ) image) AS images,

    (SELECT coalesce(json_agg(observation ORDER BY "createdAt", id), '[]') FROM (
      SELECT id, investigation_id AS "investigationId", text, result_id AS "resultId",
        verification_step_index AS "verificationStepIndex", created_at AS "createdAt"
      FROM user_observations WHERE investigation_id = i.id
    ) observation) AS "userObservations",

    (SELECT coalesce(json_agg(follow_up ORDER BY "createdAt", id), '[]') FROM (
      SELECT id, investigation_id AS "investigationId", kind, question, answer, status,
        failure_code AS "failureCode", created_at AS "createdAt"
      FROM follow_ups WHERE investigation_id = i.id
    ) follow_up) AS "followUps",

    (SELECT coalesce(json_agg(map_context ORDER BY "capturedAt", name), '[]') FROM (
      SELECT id, investigation_id AS "investigationId", geo_unit_id AS "geoUnitId", name, lithology,
        age_name AS "ageName", age_top_ma AS "ageTop_Ma", age_bottom_ma AS "ageBottom_Ma",
        description, color, source_citation AS "sourceCitation", captured_at AS "capturedAt",
        coalesce(geo_unit_id <> ALL(r.geo_unit_ids), false) AS "isAddedAfterAnalysis"
      FROM map_contexts WHERE investigation_id = i.id
    ) map_context) AS "mapContexts"

  FROM investigations i LEFT JOIN LATERAL (
    SELECT id, note, geo_unit_ids FROM analysis_results
    WHERE investigation_id = i.id ORDER BY revision DESC LIMIT 1
  ) r ON true
  WHERE i.user_id = $1 AND i.id = ANY($2)
  ORDER BY i.captured_at DESC, i.id`;

export async function selectInvestigationRows(
  database: Database,
  userId: string,
  investigationIds: string[],
): Promise<InvestigationRow[]> {
  // Prepared, because phones poll this statement and planning it costs more than executing it.
  const { rows } = await database.query<InvestigationRow>({
    name: 'select_investigations',
    text: SELECT_INVESTIGATIONS,
    values: [userId, investigationIds],
  });
  return rows;
}
