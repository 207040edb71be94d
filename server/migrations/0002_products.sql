-- Up Migration

CREATE TABLE products (
  barcode text COLLATE "C" PRIMARY KEY CHECK (length(barcode) IN (8, 13)),

  -- Label facts and their origin. NULL means unknown.
  name text,
  brand text,
  category_id text REFERENCES categories ON DELETE SET NULL,
  quantity text,
  serving_size double precision,
  image_url text,
  is_liquid boolean NOT NULL,
  preparation text NOT NULL CHECK (preparation IN ('asSold', 'prepared')),
  nutrients jsonb NOT NULL,
  ingredients_text text,
  has_unmoderated_ingredients boolean NOT NULL,
  declared_tags jsonb NOT NULL,
  source text NOT NULL CHECK (source IN ('curated', 'community')),
  attribution text,
  status text NOT NULL CHECK (status IN ('pending', 'published', 'rejected')),
  moderated_at timestamptz,

  -- Derived from the facts on every write. assessment is json, not jsonb, since it is only read whole.
  assessment json NOT NULL,
  score smallint CHECK (score BETWEEN 0 AND 100),
  analyzer_version integer NOT NULL,
  rules_version integer NOT NULL,

  created_at timestamptz NOT NULL DEFAULT now(),
  -- The last change to the facts. Rescoring does not advance it.
  updated_at timestamptz NOT NULL DEFAULT now()
);

-- Alternatives and browsing: best score first, unscored products last.
CREATE INDEX products_category_score_index ON products (category_id, coalesce(-score, 1), barcode)
  WHERE status = 'published' AND category_id IS NOT NULL;

-- Rescoring.
CREATE INDEX products_version_index ON products (analyzer_version, rules_version);
