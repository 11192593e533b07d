CREATE TABLE profiles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- '<provider>:<subject>'
  auth_subject text NOT NULL UNIQUE,
  email text,
  display_name text CHECK (char_length(display_name) BETWEEN 1 AND 80),
  has_ai_consent boolean NOT NULL DEFAULT false,
  encrypted_apple_refresh_token text,
  credit_balance integer NOT NULL DEFAULT 0 CHECK (credit_balance >= 0),
  streak integer NOT NULL DEFAULT 0 CHECK (streak >= 0),
  last_challenge_date date,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  last_used_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE scan_usage (
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  iso_week text NOT NULL,
  quick_used integer NOT NULL CHECK (quick_used >= 0),
  PRIMARY KEY (user_id, iso_week)
);

-- Outlives an account until iso_week ends, so that signing up again does not reset the quota.
CREATE TABLE deleted_account_scan_usage (
  auth_subject_hash bytea NOT NULL,
  iso_week text NOT NULL,
  quick_used integer NOT NULL,
  PRIMARY KEY (auth_subject_hash, iso_week)
);

-- The column layout is defined by rate-limiter-flexible; expire is in Unix milliseconds.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
