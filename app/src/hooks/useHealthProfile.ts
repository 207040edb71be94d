import type { HealthProfile } from '@pilas/core/alerts';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { saveProfileChange, type ProfileChange } from '../storage/healthProfile';
import { settingsQueryKey } from './queryClient';
import { useAppContext } from './useAppContext';
import { useSettings } from './useSettings';

/** The stored profile, whether or not the subscription is active. */
export function useHealthProfile() {
  const { database } = useAppContext();
  const queryClient = useQueryClient();
  const { mutate: saveChange } = useMutation({
    mutationFn: (change: ProfileChange) => saveProfileChange(database, change),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: settingsQueryKey }),
  });

  function setProfileEntry<Group extends keyof HealthProfile>(
    group: Group,
    entry: HealthProfile[Group][number],
    isIncluded: boolean,
  ) {
    saveChange({ group, entry, isIncluded });
  }

  return { profile: useSettings().healthProfile, setProfileEntry };
}
