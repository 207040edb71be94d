import { emptyHealthProfile, healthProfileSchema } from '@pilas/core/alerts';
import { languages } from '@pilas/core/language';
import { z } from 'zod';
import { themePreferences } from '../theme/colors';
import type { LocalDatabase, SqlExecutor } from './database';

const settingsSchema = z.object({
  installId: z.string().nullable().default(null),
  freeScansUsed: z.int().default(0),
  entitlementActive: z.boolean().default(false),
  entitlementCheckedAt: z.number().nullable().default(null),
  entitlementManagementUrl: z.string().nullable().default(null),
  disclaimerAccepted: z.boolean().default(false),
  soundOn: z.boolean().default(true),
  theme: z.enum(themePreferences).default('system'),
  language: z.enum(['system', ...languages]).default('system'),
  healthProfile: healthProfileSchema.default(emptyHealthProfile),
  photoConsentAccepted: z.boolean().default(false),
  assistantNoticeAccepted: z.boolean().default(false),
  sharesProfileWithAssistant: z.boolean().default(false),
  assistantQuota: z.object({ remainingCount: z.int(), resetsAt: z.number() }).nullable().default(null),
});
export type Settings = z.infer<typeof settingsSchema>;

export async function readSettings(executor: SqlExecutor): Promise<Settings> {
  const rows = await executor.selectRows<{ key: string; value: string }>('SELECT key, value FROM settings');
  return settingsSchema.parse(Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)])));
}

/** Call inside a transaction. Validates first, so an invalid value cannot make the settings unreadable. */
export async function writeSettings(transaction: SqlExecutor, changes: Partial<Settings>): Promise<void> {
  settingsSchema.parse(changes);
  for (const [key, value] of Object.entries(changes)) {
    await transaction.runStatement('INSERT OR REPLACE INTO settings (key, value) VALUES (?, ?)', [
      key,
      JSON.stringify(value),
    ]);
  }
}

export function ensureInstallId(database: LocalDatabase, createId: () => string): Promise<string> {
  return database.runTransaction(async (transaction) => {
    const storedId = (await readSettings(transaction)).installId;
    if (storedId) return storedId;
    const installId = createId();
    await writeSettings(transaction, { installId });
    return installId;
  });
}
