import { readFile } from 'node:fs/promises';
import { scoringRulesSchema, type ScoringRules } from '@pilas/core/scoring';
import { CommandError } from '../command.ts';
import type { Queryable } from '../database/pool.ts';
import { getCurrentScoringRules, insertScoringRules } from './scoring-rules-repository.ts';

/** Publishes the JSON file at `filePath` as the current rules. Throws a `CommandError` if it is refused. */
export async function publishRulesFile(database: Queryable, filePath: string): Promise<ScoringRules> {
  const result = scoringRulesSchema.safeParse(await readJsonFile(filePath));
  if (!result.success) {
    const [issue] = result.error.issues;
    throw new CommandError(`${filePath} has invalid rules at "${issue?.path.join('.')}": ${issue?.message}`);
  }
  if (!(await insertScoringRules(database, result.data))) {
    const { version } = await getCurrentScoringRules(database);
    throw new CommandError(
      `The current version is ${version}. Set "version" to ${version + 1} in ${filePath}.`,
    );
  }
  return result.data;
}

async function readJsonFile(filePath: string): Promise<unknown> {
  try {
    return JSON.parse(await readFile(filePath, 'utf8'));
  } catch (cause) {
    throw new CommandError(`Cannot read ${filePath} as JSON (${String(cause)}).`, { cause });
  }
}
