-- One row for each run or follow-up that is in progress, or that used the model without a charge.
-- No foreign keys: deleting a record or an account must not reset the limits that count these rows.
CREATE TABLE model_uses (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  auth_subject_hash bytea NOT NULL,
  status text NOT NULL DEFAULT 'waiting' CHECK (status IN ('waiting', 'running', 'uncharged')),
  -- These two are erased when the use ends. request_id is the ID of the run or follow-up.
  investigation_id uuid,
  request_id uuid,
  deadline_at timestamptz NOT NULL,
  CHECK (num_nulls(investigation_id, request_id) = CASE status WHEN 'uncharged' THEN 2 ELSE 0 END)
);
CREATE INDEX ON model_uses (auth_subject_hash);
CREATE INDEX ON model_uses (request_id);
CREATE INDEX ON model_uses (deadline_at);
