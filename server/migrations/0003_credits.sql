CREATE TABLE store_transactions (
  -- 'apple:<environment>:<transactionId>' or 'google:<purchaseToken>'
  id text PRIMARY KEY,
  -- NULL for a purchase that Google voided before it was credited: a void names no account.
  user_id uuid REFERENCES profiles ON DELETE CASCADE,
  status text NOT NULL CHECK (status IN ('purchased', 'refunded')),
  -- The store's timestamp of the latest refund or reversal, which orders their notices.
  status_changed_at timestamptz,
  -- These three are set when the purchase is credited. The last two are the first reply.
  is_sandbox boolean,
  credits_added integer CHECK (credits_added > 0),
  credit_balance integer,
  CHECK (num_nulls(is_sandbox, credits_added, credit_balance) IN (0, 3))
);
CREATE INDEX ON store_transactions (user_id);

CREATE TABLE credit_ledger (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  delta integer NOT NULL,
  -- The reversal of a refund is a 'refund' row with the opposite delta.
  reason text NOT NULL CHECK (reason IN ('purchase', 'deep_used', 'refund')),
  store_transaction_id text UNIQUE REFERENCES store_transactions,
  refunded_transaction_id text REFERENCES credit_ledger (store_transaction_id),
  -- now() would be the start of the transaction, before it waited for the profile lock.
  created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  CHECK ((reason = 'purchase') = (store_transaction_id IS NOT NULL)),
  CHECK (reason = 'refund' OR refunded_transaction_id IS NULL),
  CONSTRAINT delta_matches_reason CHECK (
    CASE reason
      WHEN 'purchase' THEN delta > 0
      WHEN 'deep_used' THEN delta = -1
      -- A debit needs no transaction, so that an operator can enter a refund that was missed.
      WHEN 'refund' THEN delta <= 0 OR refunded_transaction_id IS NOT NULL
    END
  )
);
CREATE INDEX ON credit_ledger (user_id, created_at DESC)
  INCLUDE (id, delta, reason, store_transaction_id);
CREATE INDEX ON credit_ledger (refunded_transaction_id) WHERE refunded_transaction_id IS NOT NULL;

-- The triggers below keep profiles.credit_balance equal to the sum of the profile's ledger rows.
-- The CHECK on that column then rejects any row that would make the sum negative.

CREATE FUNCTION apply_ledger_entries() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE profiles SET credit_balance = credit_balance + totals.delta
  FROM (SELECT user_id, sum(delta) AS delta FROM inserted_entries GROUP BY user_id) AS totals
  WHERE profiles.id = totals.user_id;
  RETURN NULL;
END $$;

CREATE TRIGGER apply_ledger_entries AFTER INSERT ON credit_ledger
  REFERENCING NEW TABLE AS inserted_entries
  FOR EACH STATEMENT EXECUTE FUNCTION apply_ledger_entries();

CREATE FUNCTION check_credit_balance() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  ledger_sum bigint := (SELECT coalesce(sum(delta), 0) FROM credit_ledger WHERE user_id = NEW.id);
BEGIN
  IF NEW.credit_balance <> ledger_sum THEN
    RAISE 'credit_balance % differs from the ledger sum %', NEW.credit_balance, ledger_sum
      USING ERRCODE = 'check_violation';
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER check_credit_balance AFTER INSERT OR UPDATE OF credit_balance ON profiles
  FOR EACH ROW EXECUTE FUNCTION check_credit_balance();

CREATE FUNCTION reject_ledger_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- The cascade of an account deletion runs after its profile row is gone.
  IF TG_OP = 'DELETE' AND NOT EXISTS (SELECT FROM profiles WHERE id = OLD.user_id) THEN
    RETURN OLD;
  END IF;
  RAISE 'credit_ledger is append-only: % is not allowed', TG_OP
    USING ERRCODE = 'restrict_violation';
END $$;

CREATE TRIGGER reject_ledger_change BEFORE UPDATE OR DELETE ON credit_ledger
  FOR EACH ROW EXECUTE FUNCTION reject_ledger_change();

CREATE TRIGGER reject_ledger_truncation BEFORE TRUNCATE ON credit_ledger
  FOR EACH STATEMENT EXECUTE FUNCTION reject_ledger_change();
