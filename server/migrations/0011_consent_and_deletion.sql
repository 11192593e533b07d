-- has_ai_consent named no provider, so every user is asked again.
ALTER TABLE profiles
  DROP has_ai_consent,
  -- The model provider that the user agreed to, or NULL.
  ADD consent_provider_name text,
  -- Incremented by each withdrawal, so that an agreement made before it is rejected.
  ADD consent_version integer NOT NULL DEFAULT 0,
  -- True until the erase_account job deletes the row.
  ADD is_deleted boolean NOT NULL DEFAULT false;

-- Queued work would now fail with consent_withdrawn, which version 1.0 of the app cannot parse.
UPDATE investigations SET status = 'failed', failure_code = 'timeout', pending_observations = NULL
WHERE status = 'processing';

UPDATE follow_ups SET status = 'failed', failure_code = 'timeout' WHERE status = 'pending';

-- A session outlives its account with a NULL user_id, so that its phone learns of the deletion.
ALTER TABLE sessions
  ALTER user_id DROP NOT NULL,
  DROP CONSTRAINT sessions_user_id_fkey,
  ADD FOREIGN KEY (user_id) REFERENCES profiles ON DELETE SET NULL;
