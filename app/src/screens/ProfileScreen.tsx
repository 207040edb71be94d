import { conditions, diets, isProfileEmpty } from '@pilas/core/alerts';
import { allergens } from '@pilas/core/ingredients';
import { useTranslation } from 'react-i18next';
import { AvoidedIngredients } from '../components/profile/AvoidedIngredients';
import { InactiveProfile } from '../components/profile/InactiveProfile';
import { RuleToggles } from '../components/profile/RuleToggles';
import { AppText, Button, Notice, Screen, ScreenHeader, StateView } from '../components/ui';
import { useHealthProfile } from '../hooks/useHealthProfile';
import { useIsSubscriber } from '../hooks/useSubscription';
import type { ScreenProps } from '../navigation/routes';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>) {
  const { t } = useTranslation();
  const isSubscriber = useIsSubscriber();
  const { profile } = useHealthProfile();
  const header = <ScreenHeader title={t('profile.title')} />;
  const openPaywall = () => navigation.navigate('Paywall', { reason: 'alerts' });

  if (isSubscriber) {
    return (
      <Screen header={header}>
        <AppText color="textSecondary">{t('profile.introduction')}</AppText>
        <Notice icon="eye-outline" color="warning" message={t('profile.caution')} />
        <RuleToggles group="allergens" ruleIds={allergens} />
        <RuleToggles group="diets" ruleIds={diets} />
        <RuleToggles group="conditions" ruleIds={conditions} />
        <AvoidedIngredients />
      </Screen>
    );
  }
  if (isProfileEmpty(profile)) {
    return (
      <Screen header={header}>
        <StateView scene="disclaimer" title={t('profile.locked.title')} message={t('profile.locked.message')}>
          <Button variant="highlight" label={t('paywall.seePlans')} onPress={openPaywall} />
        </StateView>
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={<Button variant="highlight" label={t('profile.inactive.action')} onPress={openPaywall} />}
    >
      <InactiveProfile profile={profile} />
    </Screen>
  );
}
