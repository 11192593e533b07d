-- A report belongs to its account and holds a copy of the model's text, so that it outlives the
-- investigation.
ALTER TABLE output_reports
  ADD user_id uuid REFERENCES profiles ON DELETE CASCADE,
  ADD results jsonb,
  ADD answers text[];

UPDATE output_reports AS report SET
  user_id = (SELECT user_id FROM investigations WHERE id = report.investigation_id),
  results = to_jsonb(ARRAY(
    SELECT content - 'priorFindings' FROM analysis_results
    WHERE investigation_id = report.investigation_id
  )),
  answers = ARRAY(
    SELECT answer FROM follow_ups
    WHERE investigation_id = report.investigation_id AND answer IS NOT NULL ORDER BY created_at
  );

ALTER TABLE output_reports
  ALTER user_id SET NOT NULL,
  ALTER results SET NOT NULL,
  ALTER answers SET NOT NULL,
  DROP CONSTRAINT output_reports_investigation_id_fkey,
  DROP CONSTRAINT output_reports_investigation_id_reason_key,
  ADD UNIQUE (user_id, investigation_id, reason);
