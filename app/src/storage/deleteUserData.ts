import { emptyHealthProfile } from '@pilas/core/alerts';
import type { LocalDatabase } from './database';
import { writeSettings } from './settings';

/** `thumbnails` is emptied by its cascade from `scan_records`. */
const userDataTables = ['scan_records', 'chat_messages', 'contribution_drafts', 'own_contributions'];

/** Keeps the install id, the quotas, the entitlement and the preferences. */
export function deleteUserData(database: LocalDatabase): Promise<void> {
  return database.runTransaction(async (transaction) => {
    for (const table of userDataTables) await transaction.runStatement(`DELETE FROM ${table}`);
    await writeSettings(transaction, {
      healthProfile: emptyHealthProfile,
      photoConsentAccepted: false,
      assistantNoticeAccepted: false,
      sharesProfileWithAssistant: false,
    });
  });
}
