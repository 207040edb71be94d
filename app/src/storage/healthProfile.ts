import type { HealthProfile } from '@pilas/core/alerts';
import type { LocalDatabase } from './database';
import { readSettings, writeSettings } from './settings';

export interface ProfileChange {
  group: keyof HealthProfile;
  entry: string;
  isIncluded: boolean;
}

/** Reads and writes in one transaction, so that a change cannot overwrite one that is still being stored. */
export function saveProfileChange(
  database: LocalDatabase,
  { group, entry, isIncluded }: ProfileChange,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const { healthProfile } = await readSettings(transaction);
    const otherEntries = healthProfile[group].filter((candidate) => candidate !== entry);
    await writeSettings(transaction, {
      healthProfile: { ...healthProfile, [group]: isIncluded ? [...otherEntries, entry] : otherEntries },
    });
  });
}
