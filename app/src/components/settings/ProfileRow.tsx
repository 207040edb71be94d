import { useTranslation } from 'react-i18next';
import { useSettings } from '../../hooks/useSettings';
import { useIsSubscriber } from '../../hooks/useSubscription';
import { useRootNavigation } from '../../navigation/routes';
import { Icon, ListRow } from '../ui';

export function ProfileRow() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isSubscriber = useIsSubscriber();
  const ruleCount = Object.values(useSettings().healthProfile).flat().length;

  function describeProfile(): string {
    if (ruleCount === 0) return t('settings.profile.empty');
    return isSubscriber ? t('settings.profile.active', { count: ruleCount }) : t('profile.inactive.title');
  }

  return (
    <ListRow
      icon="heart-outline"
      title={t('profile.title')}
      description={describeProfile()}
      accessory={
        isSubscriber ? undefined : <Icon name="lock-closed-outline" size={18} color="textSecondary" />
      }
      onPress={() => navigation.navigate('Profile')}
    />
  );
}
