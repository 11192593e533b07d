CREATE TABLE investigations (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  version integer NOT NULL DEFAULT 1,
  title text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 80),
  evidence_type text NOT NULL
    CHECK (evidence_type IN ('rock', 'outcrop', 'core', 'structure', 'map', 'field_note')),
  mode text NOT NULL CHECK (mode IN ('quick', 'deep')),
  status text NOT NULL
    CHECK (status IN ('draft', 'uploading', 'processing', 'complete', 'failed')),
  note text CHECK (char_length(note) <= 1000),
  lat double precision CHECK (lat BETWEEN -90 AND 90),
  lon double precision CHECK (lon BETWEEN -180 AND 180),
  tags text[] NOT NULL DEFAULT '{}',
  -- The run_* columns describe the latest run, and are NULL until the first accepted submit.
  run_id uuid,
  run_iso_week text,
  run_deadline_at timestamptz,
  pending_observations text[],
  failure_code text,
  hazards text[] NOT NULL DEFAULT '{}',
  captured_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  updated_at timestamptz NOT NULL DEFAULT now(),
  CHECK ((lat IS NULL) = (lon IS NULL)),
  CHECK ((run_id IS NULL) = (status IN ('draft', 'uploading'))),
  CHECK ((failure_code IS NOT NULL) = (status = 'failed'))
);
CREATE INDEX ON investigations (user_id, captured_at DESC, id) INCLUDE (version, run_id);
CREATE INDEX ON investigations (user_id) WHERE status = 'processing';
CREATE INDEX ON investigations (updated_at) WHERE run_id IS NULL;

-- The IDs of submitted investigations that were deleted. Without them, a phone that never received
-- the reply to its submit would create the investigation again, and be charged again.
CREATE TABLE investigation_tombstones (
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  id uuid NOT NULL,
  PRIMARY KEY (user_id, id)
);

-- Outlives the run, note or follow-up that a request created, so that a replay changes nothing.
CREATE TABLE accepted_requests (
  investigation_id uuid NOT NULL REFERENCES investigations ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('run', 'observation', 'follow_up')),
  id uuid NOT NULL,
  PRIMARY KEY (investigation_id, kind, id)
);

CREATE TABLE evidence_images (
  investigation_id uuid NOT NULL REFERENCES investigations ON DELETE CASCADE,
  id uuid NOT NULL,
  storage_key text NOT NULL UNIQUE,
  width integer NOT NULL,
  height integer NOT NULL,
  sort_order integer NOT NULL CHECK (sort_order BETWEEN 1 AND 6),
  is_blurred boolean NOT NULL,
  PRIMARY KEY (investigation_id, id)
);

CREATE TABLE analysis_results (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  investigation_id uuid NOT NULL UNIQUE REFERENCES investigations ON DELETE CASCADE,
  -- Matches resultContentSchema.
  content jsonb NOT NULL,
  -- The map units that the interpretation request contained.
  geo_unit_ids text[] NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE follow_ups (
  investigation_id uuid NOT NULL REFERENCES investigations ON DELETE CASCADE,
  id uuid NOT NULL,
  question text NOT NULL CHECK (char_length(question) BETWEEN 1 AND 500),
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'answered', 'failed')),
  answer text,
  failure_code text,
  deadline_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (investigation_id, id),
  CHECK ((answer IS NOT NULL) = (status = 'answered')),
  CHECK ((failure_code IS NOT NULL) = (status = 'failed'))
);
CREATE UNIQUE INDEX ON follow_ups (investigation_id) WHERE status = 'pending';

CREATE TABLE user_observations (
  investigation_id uuid NOT NULL REFERENCES investigations ON DELETE CASCADE,
  id uuid NOT NULL,
  text text NOT NULL CHECK (char_length(text) BETWEEN 1 AND 2000),
  verification_step_index integer CHECK (verification_step_index >= 0),
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (investigation_id, id)
);

-- Holds a copy of the unit's text and no foreign key, so that reloading a map changes no record.
CREATE TABLE map_contexts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  investigation_id uuid NOT NULL REFERENCES investigations ON DELETE CASCADE,
  geo_unit_id text NOT NULL,
  name text NOT NULL,
  lithology text,
  age_name text,
  age_top_ma double precision,
  age_bottom_ma double precision,
  description text,
  color text,
  source_citation text NOT NULL,
  captured_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (investigation_id, geo_unit_id)
);

CREATE TABLE output_reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  investigation_id uuid NOT NULL REFERENCES investigations ON DELETE CASCADE,
  reason text NOT NULL CHECK (char_length(reason) BETWEEN 1 AND 500),
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (investigation_id, reason)
);

-- Phones sync by comparing versions, so every change to a record or its children increments it.
CREATE FUNCTION increment_investigation_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.version := OLD.version + 1;
  NEW.updated_at := now();
  RETURN NEW;
END $$;

CREATE TRIGGER increment_version BEFORE UPDATE ON investigations
  FOR EACH ROW WHEN (OLD IS DISTINCT FROM NEW) EXECUTE FUNCTION increment_investigation_version();

CREATE FUNCTION increment_parent_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF OLD IS DISTINCT FROM NEW THEN
    UPDATE investigations SET version = version + 1
    WHERE id = coalesce(NEW.investigation_id, OLD.investigation_id);
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER increment_parent_version AFTER INSERT OR UPDATE OR DELETE ON evidence_images
  FOR EACH ROW EXECUTE FUNCTION increment_parent_version();
CREATE TRIGGER increment_parent_version AFTER INSERT OR UPDATE OR DELETE ON analysis_results
  FOR EACH ROW EXECUTE FUNCTION increment_parent_version();
CREATE TRIGGER increment_parent_version AFTER INSERT OR UPDATE OR DELETE ON follow_ups
  FOR EACH ROW EXECUTE FUNCTION increment_parent_version();
CREATE TRIGGER increment_parent_version AFTER INSERT OR UPDATE OR DELETE ON user_observations
  FOR EACH ROW EXECUTE FUNCTION increment_parent_version();
CREATE TRIGGER increment_parent_version AFTER INSERT OR UPDATE OR DELETE ON map_contexts
  FOR EACH ROW EXECUTE FUNCTION increment_parent_version();

-- Covers cascades too: the job commits with the deletion, whichever statement caused it.
CREATE FUNCTION enqueue_image_deletion() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM graphile_worker.add_job('delete_image', json_build_object('storageKey', OLD.storage_key));
  RETURN NULL;
END $$;

CREATE TRIGGER enqueue_image_deletion AFTER DELETE ON evidence_images
  FOR EACH ROW EXECUTE FUNCTION enqueue_image_deletion();
