ALTER TABLE investigations
  ADD determination text CHECK (char_length(determination) BETWEEN 1 AND 80),
  -- No foreign key: a record outlives the Quick Scan that it was derived from.
  ADD source_investigation_id uuid,
  -- The photos of the latest run, in the order of their photo numbers.
  ADD analyzed_image_ids uuid[] NOT NULL DEFAULT '{}',
  ADD pending_observation_marks jsonb;

UPDATE investigations SET analyzed_image_ids = ARRAY(
  SELECT id FROM evidence_images WHERE investigation_id = investigations.id ORDER BY sort_order, id
) WHERE run_id IS NOT NULL;

-- A Deep Analysis that was queued offline inherits these even if its source is deleted first.
ALTER TABLE investigation_tombstones ADD hazards text[] NOT NULL DEFAULT '{}';

-- A reassessment adds a result. The one with the highest revision is current.
ALTER TABLE analysis_results
  ADD revision integer NOT NULL DEFAULT 1,
  DROP CONSTRAINT analysis_results_investigation_id_key,
  ADD UNIQUE (investigation_id, revision);

ALTER TABLE follow_ups
  ADD kind text NOT NULL DEFAULT 'question' CHECK (kind IN ('question', 'reassessment'));

-- The result whose step verification_step_index refers to.
ALTER TABLE user_observations ADD result_id uuid;

UPDATE user_observations SET result_id = analysis_results.id
FROM analysis_results
WHERE analysis_results.investigation_id = user_observations.investigation_id
  AND verification_step_index IS NOT NULL;

-- Holds a copy of its step's text and no foreign key to the result, because an inherited finding
-- belongs to a result of the source investigation.
CREATE TABLE findings (
  investigation_id uuid NOT NULL REFERENCES investigations ON DELETE CASCADE,
  result_id uuid NOT NULL,
  step_index integer NOT NULL CHECK (step_index >= 0),
  test_name text NOT NULL,
  instruction text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('outcome', 'other', 'unclear')),
  outcome_index integer CHECK (outcome_index >= 0),
  text text,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (investigation_id, result_id, step_index),
  CHECK ((outcome_index IS NOT NULL) = (kind = 'outcome')),
  CHECK ((text IS NULL) = (kind = 'unclear'))
);

CREATE TRIGGER increment_parent_version AFTER INSERT OR UPDATE OR DELETE ON findings
  FOR EACH ROW EXECUTE FUNCTION increment_parent_version();

-- Stored results get empty values, and the catalogue key that each test's name stood for.
UPDATE analysis_results SET content = content || jsonb_build_object(
  'analyzedImageIds', (SELECT analyzed_image_ids FROM investigations WHERE id = investigation_id),
  'observationMarks', (
    SELECT coalesce(jsonb_agg('{"photoNumber": 1, "point": null}'::jsonb), '[]')
    FROM jsonb_array_elements(content -> 'observations')
  ),
  'isSameSubject', true,
  'noteAnswer', NULL,
  'priorFindings', '[]'::jsonb,
  'primary', content -> 'primary' || jsonb_build_object(
    'description', NULL,
    'isRareClaim', content -> 'confidenceCapReasons' @> '[{"code": "rare_claim"}]'
  ),
  'alternatives', (
    SELECT coalesce(jsonb_agg(value || '{"description": null, "isRareClaim": false}' ORDER BY ordinality), '[]')
    FROM jsonb_array_elements(content -> 'alternatives') WITH ORDINALITY
  ),
  'verificationTests', (
    SELECT coalesce(jsonb_agg(value || jsonb_build_object(
      'outcomes', '[]'::jsonb,
      'householdMethod', NULL,
      'fieldTest', CASE value ->> 'name'
        WHEN 'Wet the surface' THEN 'wet_surface'
        WHEN 'Trace the contact' THEN 'trace_contact'
        WHEN 'Measure the core' THEN 'measure_core'
        WHEN 'Take another photo' THEN 'retake_photo'
        WHEN 'Check the source' THEN 'check_source_document'
        WHEN 'Ask a specialist' THEN 'consult_specialist'
        ELSE translate(lower(value ->> 'name'), ' -', '__')
      END
    ) ORDER BY ordinality), '[]')
    FROM jsonb_array_elements(content -> 'verificationTests') WITH ORDINALITY
  )
);
