ALTER TABLE investigations
  -- Set for a record that was made permanent without an analysis.
  ADD saved_at timestamptz,
  ADD utc_offset_minutes integer CHECK (utc_offset_minutes BETWEEN -840 AND 840),
  ADD accuracy_meters double precision CHECK (accuracy_meters >= 0),
  ADD CHECK (accuracy_meters IS NULL OR lat IS NOT NULL);

-- The note that the interpretation request contained.
ALTER TABLE analysis_results ADD note text;

UPDATE analysis_results SET note = investigations.note
FROM investigations WHERE investigations.id = investigation_id;
