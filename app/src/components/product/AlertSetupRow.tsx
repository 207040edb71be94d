import { isProfileEmpty } from '@pilas/core/alerts';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../../hooks/useSettings';
import { useIsSubscriber } from '../../hooks/useSubscription';
import { useRootNavigation } from '../../navigation/routes';
import { ListRow } from '../ui';

/** Offers personal alerts to a user who has no profile. */
export function AlertSetupRow() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { healthProfile } = useSettings();
  const isSubscriber = useIsSubscriber();
  if (!isProfileEmpty(healthProfile)) return null;

  return (
    <ListRow
      icon="notifications-outline"
      title={t('product.alerts.setUp')}
      description={t('product.alerts.setUpDetail')}
      onPress={() =>
        isSubscriber ? navigation.navigate('Profile') : navigation.navigate('Paywall', { reason: 'alerts' })
      }
    />
  );
}
