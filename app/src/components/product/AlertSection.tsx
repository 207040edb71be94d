import { isAlertTriggered, isProfileEmpty, type Alert } from '@pilas/core/alerts';
import type { Product } from '@pilas/core/api';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppContext } from '../../hooks/useAppContext';
import { useSettings } from '../../hooks/useSettings';
import { useIsSubscriber } from '../../hooks/useSubscription';
import { useRootNavigation } from '../../navigation/routes';
import { Notice, TextButton } from '../ui';
import { AlertBanner } from './AlertBanner';

/** With a stored profile it always says something, so that silence is never read as safe. */
export function AlertSection({ product, alerts }: { product: Product; alerts: Alert[] }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { services } = useAppContext();
  const { healthProfile } = useSettings();
  const isSubscriber = useIsSubscriber();

  const hasTriggeredAlert = alerts.some(isAlertTriggered);
  useEffect(() => {
    if (hasTriggeredAlert) services.vibrate('warning');
  }, [hasTriggeredAlert, services]);

  if (isProfileEmpty(healthProfile)) return null;
  if (!isSubscriber) {
    return (
      <Notice
        icon="notifications-off"
        color="warning"
        title={t('product.alerts.offTitle')}
        message={t('product.alerts.offMessage')}
      >
        <TextButton
          label={t('product.alerts.turnOn')}
          onPress={() => navigation.navigate('Paywall', { reason: 'alerts' })}
          style={styles.action}
        />
      </Notice>
    );
  }
  if (alerts.every(({ status }) => status === 'noMatch')) {
    return <Notice icon="search" color="textSecondary" message={t('product.alerts.noMatch')} />;
  }
  return <AlertBanner alerts={alerts} isLiquid={product.isLiquid} />;
}

const styles = StyleSheet.create({ action: { alignSelf: 'flex-start', marginBottom: -10 } });
