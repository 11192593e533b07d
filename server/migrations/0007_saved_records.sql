ALTER TABLE investigations
  -- Set for a record that was made permanent without an analysis.
  ADD saved_at timestamptz,
  ADD utc_offset_minutes integer CHECK (utc_offset_minutes BETWEEN -840 AND 840),
  ADD accuracy_meters double precision CHECK (accuracy_meters >= 0),
  ADD CHECK (accuracy_meters IS NULL OR lat IS NOT NULL);

-- The clean-up of unfinished drafts skips saved records.
DROP INDEX investigations_updated_at_idx;
CREATE INDEX ON investigations (updated_at) WHERE run_id IS NULL AND saved_at IS NULL;

-- Outside these years, a UTC offset can give a time that ISO 8601 parsers reject.
UPDATE investigations SET captured_at = created_at
WHERE extract(year FROM captured_at AT TIME ZONE 'UTC') NOT BETWEEN 1000 AND 9998;

-- The note that the interpretation request contained.
ALTER TABLE analysis_results ADD note text;

UPDATE analysis_results SET note = investigations.note
FROM investigations WHERE investigations.id = investigation_id;
