import { useMutation, useQueryClient, useSuspenseQuery } from '@tanstack/react-query';
import { readSettings, writeSettings, type Settings } from '../storage/settings';
import { settingsQueryKey } from './queryClient';
import { useAppContext } from './useAppContext';

export function useSettings(): Settings {
  const { database } = useAppContext();
  return useSuspenseQuery({ queryKey: settingsQueryKey, queryFn: () => readSettings(database) }).data;
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  return useSettingsMutation().mutate;
}

/** Applies the changes on screen at once and then stores them. */
export function useSettingsMutation() {
  const { database } = useAppContext();
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: settingsQueryKey,
    onMutate: async (changes: Partial<Settings>) => {
      // A read that is in flight would overwrite the changes.
      await queryClient.cancelQueries({ queryKey: settingsQueryKey });
      queryClient.setQueryData<Settings>(
        settingsQueryKey,
        (settings) => settings && { ...settings, ...changes },
      );
    },
    mutationFn: (changes) => database.runTransaction((transaction) => writeSettings(transaction, changes)),
    onSettled: () => {
      // Reading after an earlier write would revert a later change on screen until it is stored.
      const isLastWrite = queryClient.isMutating({ mutationKey: settingsQueryKey }) === 1;
      if (isLastWrite) void queryClient.invalidateQueries({ queryKey: settingsQueryKey });
    },
  });
}
