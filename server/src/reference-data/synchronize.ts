import { additives } from '@pilas/core/additives';
import { categories } from '@pilas/core/categories';
import { defaultScoringRules } from '@pilas/core/scoring';
import type pg from 'pg';
import { insertScoringRules } from './scoring-rules-repository.ts';

/** Copies the categories, additives and default scoring rules of core. `client` must be in a transaction. */
export async function synchronizeReferenceData(client: pg.PoolClient): Promise<void> {
  // The lock serializes concurrent synchronizations, and blocks no product read or write.
  await client.query('LOCK TABLE categories IN SHARE ROW EXCLUSIVE MODE');
  await client.query(
    `INSERT INTO categories (id, parent_id, name)
     SELECT * FROM json_to_recordset($1) AS category (id text, "parentId" text, name jsonb)
     ON CONFLICT (id) DO UPDATE SET parent_id = excluded.parent_id, name = excluded.name`,
    [JSON.stringify(categories)],
  );
  await client.query('DELETE FROM categories WHERE id <> ALL($1)', [categories.map(({ id }) => id)]);

  await client.query('DELETE FROM additives');
  await client.query(
    `INSERT INTO additives (code, name, risk)
     SELECT * FROM json_to_recordset($1) AS additive (code text, name jsonb, risk text)`,
    [JSON.stringify(additives)],
  );

  await insertScoringRules(client, defaultScoringRules);
}
