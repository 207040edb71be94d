-- Up Migration

-- The photo keys derive from id. A row exists only once its photos are stored.
CREATE TABLE contributions (
  id uuid PRIMARY KEY,
  barcode text COLLATE "C" NOT NULL,
  install_id uuid NOT NULL,
  photos_hash text NOT NULL,
  status text NOT NULL CHECK (status IN ('processing', 'review', 'published', 'rejected')),
  extraction jsonb,
  empty_draft_reason text,
  rejection_reason text,
  submitted_draft jsonb,
  user_edited boolean,
  has_pending_correction boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now(),
  submitted_at timestamptz,
  moderated_at timestamptz
);

CREATE INDEX contributions_barcode_index ON contributions (barcode);
CREATE INDEX contributions_install_index ON contributions (install_id);
CREATE INDEX contributions_unsubmitted_index ON contributions (created_at) WHERE submitted_at IS NULL;
CREATE INDEX contributions_pending_index ON contributions (submitted_at)
  WHERE status = 'published' AND moderated_at IS NULL;

-- Photos that nothing needs. An upload lists its photos here before it writes them, so a crash leaves no orphan.
CREATE TABLE photo_deletions (
  contribution_id uuid PRIMARY KEY,
  delete_after timestamptz NOT NULL
);

-- Append-only: every state of a product that a contributor or a moderator has touched.
CREATE TABLE product_revisions (
  id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  barcode text COLLATE "C" NOT NULL,
  cause text NOT NULL,
  record jsonb NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX product_revisions_barcode_index ON product_revisions (barcode, id);

CREATE TABLE blocked_installs (
  install_id uuid PRIMARY KEY,
  blocked_at timestamptz NOT NULL DEFAULT now()
);
