import type { HealthProfile } from '@pilas/core/alerts';
import { useSettings, useUpdateSettings } from './useSettings';

/** The stored profile, whether or not the subscription is active. */
export function useHealthProfile() {
  const { healthProfile: profile } = useSettings();
  const updateSettings = useUpdateSettings();

  function setProfileEntry<Group extends keyof HealthProfile>(
    group: Group,
    entry: HealthProfile[Group][number],
    isIncluded: boolean,
  ) {
    const otherEntries = profile[group].filter((candidate) => candidate !== entry);
    updateSettings({
      healthProfile: { ...profile, [group]: isIncluded ? [...otherEntries, entry] : otherEntries },
    });
  }

  return { profile, setProfileEntry };
}
