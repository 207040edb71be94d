-- Up Migration

-- categories and additives mirror the tables in core; every migration run synchronizes them.
CREATE TABLE categories (
  id text PRIMARY KEY,
  parent_id text REFERENCES categories,
  name jsonb NOT NULL
);

CREATE TABLE additives (
  code text PRIMARY KEY,
  name jsonb NOT NULL,
  risk text NOT NULL CHECK (risk IN ('notAssessed', 'none', 'limited', 'moderate', 'high'))
);

-- Append-only. The highest version is the current one.
CREATE TABLE scoring_rules (
  version integer PRIMARY KEY CHECK (version > 0),
  seal_thresholds jsonb NOT NULL,
  weights jsonb NOT NULL,
  published_at timestamptz NOT NULL DEFAULT now()
);
