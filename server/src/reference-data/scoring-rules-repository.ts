import { scoringRulesSchema, type ScoringRules } from '@pilas/core/scoring';
import type { Queryable } from '../database/pool.ts';

export async function getCurrentScoringRules(database: Queryable): Promise<ScoringRules> {
  const { rows } = await database.query(
    `SELECT version, seal_thresholds AS "sealThresholds", weights
     FROM scoring_rules ORDER BY version DESC LIMIT 1`,
  );
  return scoringRulesSchema.parse(rows[0]);
}

/** Stores `rules` and returns true, unless `rules.version` or a higher version exists. */
export async function insertScoringRules(database: Queryable, rules: ScoringRules): Promise<boolean> {
  const { rowCount } = await database.query(
    `INSERT INTO scoring_rules (version, seal_thresholds, weights)
     SELECT $1::integer, $2::jsonb, $3::jsonb WHERE NOT EXISTS (SELECT FROM scoring_rules WHERE version > $1)
     ON CONFLICT (version) DO NOTHING`,
    [rules.version, rules.sealThresholds, rules.weights],
  );
  return rowCount === 1;
}
