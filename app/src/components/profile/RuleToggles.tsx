import { dietLimits, type HealthProfile } from '@pilas/core/alerts';
import { useTranslation } from 'react-i18next';
import { useHealthProfile } from '../../hooks/useHealthProfile';
import { useFormatters } from '../../hooks/useLocale';
import { Section } from '../settings/Section';
import { ToggleRow } from '../ui';

type RuleGroup = 'allergens' | 'diets' | 'conditions';
type RuleId = HealthProfile[RuleGroup][number];

interface Props {
  group: RuleGroup;
  ruleIds: readonly RuleId[];
}

const limitsByRule: Partial<Record<RuleId, { solid: number; liquid: number }>> = dietLimits;

export function RuleToggles({ group, ruleIds }: Props) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { profile, setProfileEntry } = useHealthProfile();
  const enabledIds: RuleId[] = profile[group];

  function describeRule(ruleId: RuleId): string {
    const limit = limitsByRule[ruleId];
    const values = limit && { solid: formatNumber(limit.solid), liquid: formatNumber(limit.liquid) };
    return t(`profile.triggers.${ruleId}`, { ...values });
  }

  return (
    <Section
      title={t(`profile.groups.${group}.title`)}
      description={t(`profile.groups.${group}.description`)}
    >
      {ruleIds.map((ruleId) => (
        <ToggleRow
          key={ruleId}
          title={t(`common.rules.${ruleId}`)}
          description={describeRule(ruleId)}
          isOn={enabledIds.includes(ruleId)}
          onChange={(isOn) => setProfileEntry(group, ruleId, isOn)}
        />
      ))}
    </Section>
  );
}
