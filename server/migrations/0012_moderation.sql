-- Up Migration

-- A report has no install id or IP address, since either would reveal who looked up the barcode.
CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  kind text NOT NULL CHECK (kind IN ('product', 'assistantReply')),
  barcode text COLLATE "C" NOT NULL,
  reason text NOT NULL,
  note text,
  reply text,
  created_at timestamptz NOT NULL DEFAULT now(),
  resolved_at timestamptz
);

CREATE INDEX reports_open_index ON reports (created_at) WHERE resolved_at IS NULL;
CREATE INDEX reports_barcode_index ON reports (barcode) WHERE resolved_at IS NULL;

CREATE TABLE moderator_sessions (
  token_hash text PRIMARY KEY,
  expires_at timestamptz NOT NULL
);

-- The addresses from which a moderator has recently signed in.
CREATE TABLE moderator_addresses (
  ip_address text PRIMARY KEY,
  signed_in_at timestamptz NOT NULL DEFAULT now()
);

-- Sign-in attempts of the current window that have not succeeded.
CREATE TABLE moderator_login_attempts (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  ip_address text NOT NULL,
  attempted_at timestamptz NOT NULL DEFAULT now()
);
