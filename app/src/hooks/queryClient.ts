import { QueryClient } from '@tanstack/react-query';
import { StorageError } from '../storage/database';

export const settingsQueryKey = ['settings'];

/** The prefix of every query that reads `scan_records` or `thumbnails`. Invalidate it after a write. */
export const historyQueryKey = ['history'];

export function createQueryClient(): QueryClient {
  const sharedOptions = {
    // Most queries read SQLite, and API calls report their own connection errors.
    networkMode: 'always',
    throwOnError: (error: Error) => error instanceof StorageError,
  } as const;

  return new QueryClient({
    defaultOptions: {
      queries: { ...sharedOptions, retry: false, staleTime: Infinity, refetchOnWindowFocus: false },
      mutations: sharedOptions,
    },
  });
}
