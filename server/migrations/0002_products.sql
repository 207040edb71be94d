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
  -- Ascends from the best score to the unscored products.
  score_rank smallint GENERATED ALWAYS AS (coalesce(100 - score, 101)) STORED,
  search_vector tsvector NOT NULL,
  analyzer_version integer NOT NULL,
  rules_version integer NOT NULL,

  created_at timestamptz NOT NULL DEFAULT now(),
  -- The last change to the facts. Rescoring does not advance it.
  updated_at timestamptz NOT NULL DEFAULT now()
);

-- Alternatives and browsing.
CREATE INDEX products_category_score_index ON products (category_id, score_rank, barcode)
  WHERE status = 'published' AND category_id IS NOT NULL;

-- Rescoring.
CREATE INDEX products_version_index ON products (analyzer_version, rules_version);

-- Search. A pending list would be scanned once for each step of a search, so fastupdate is off.
CREATE INDEX products_search_index ON products USING gin (search_vector) WITH (fastupdate = off)
  WHERE status = 'published';
