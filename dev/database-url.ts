import { readEnvironment } from '@pilas/server/config';

const defaultDatabaseUrl = 'postgres://postgres:postgres@localhost:5432/pilas';

/** Returns DATABASE_URL from the environment, then from .env, then the default for development and tests. */
export function getDatabaseUrl(): string {
  return readEnvironment().DATABASE_URL ?? defaultDatabaseUrl;
}

/** Returns the URL of the database `databaseName` on the same PostgreSQL server as `databaseUrl`. */
export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}
