import type { HealthProfile } from '@pilas/core/alerts';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Badge, Card, Notice } from '../ui';

/** The profile that an expired subscription keeps, read-only. */
export function InactiveProfile({ profile }: { profile: HealthProfile }) {
  const { t } = useTranslation();
  const ruleGroups = (['allergens', 'diets', 'conditions'] as const).map((group) => ({
    group,
    labels: profile[group].map((ruleId) => t(`common.rules.${ruleId}`)),
  }));
  const groups = [
    ...ruleGroups,
    { group: 'avoidedIngredients', labels: profile.avoidedIngredients } as const,
  ];

  return (
    <>
      <Notice
        icon="notifications-off-outline"
        color="warning"
        title={t('profile.inactive.title')}
        message={t('profile.inactive.message')}
      />
      {groups
        .filter(({ labels }) => labels.length > 0)
        .map(({ group, labels }) => (
          <Card key={group}>
            <AppText role="heading" variant="label">
              {t(`profile.groups.${group}.title`)}
            </AppText>
            <View style={styles.badges}>
              {labels.map((label) => (
                <Badge key={label} label={label} color="textSecondary" />
              ))}
            </View>
          </Card>
        ))}
    </>
  );
}

const styles = StyleSheet.create({ badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 } });
