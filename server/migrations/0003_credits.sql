CREATE TABLE credit_ledger (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  delta integer NOT NULL,
  reason text NOT NULL CHECK (reason IN ('purchase', 'deep_used', 'refund')),
  store_transaction_id text UNIQUE,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON credit_ledger (user_id, created_at DESC);

CREATE FUNCTION apply_ledger_entry() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE profiles SET credit_balance = credit_balance + NEW.delta WHERE id = NEW.user_id;
  RETURN NULL;
END $$;

CREATE TRIGGER apply_ledger_entry AFTER INSERT ON credit_ledger
  FOR EACH ROW EXECUTE FUNCTION apply_ledger_entry();
