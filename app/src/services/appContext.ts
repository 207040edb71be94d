import { openLocalDatabase, type LocalDatabase } from '../storage/database';
import { migrateDatabase } from '../storage/migrations';
import { ensureInstallId } from '../storage/settings';
import { createApiClient, type ApiClient } from './apiClient';
import type { AppServices } from './types';

export interface AppContext {
  services: AppServices;
  database: LocalDatabase;
  api: ApiClient;
}

export async function createAppContext(services: AppServices): Promise<AppContext> {
  const database = await openLocalDatabase(services.openDatabase);
  await migrateDatabase(database);
  const installId = await ensureInstallId(database, services.createId);
  return { services, database, api: createApiClient(services, installId) };
}
