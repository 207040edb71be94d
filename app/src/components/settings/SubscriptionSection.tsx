import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useBillingAction } from '../../hooks/useBilling';
import { useOpenExternalPage } from '../../hooks/useOpenExternalPage';
import { useSettings } from '../../hooks/useSettings';
import { useTheme } from '../../theme';
import { Icon, ListRow, useSnackbar } from '../ui';
import { Section } from './Section';
import { SubscriptionCard } from './SubscriptionCard';

export function SubscriptionSection() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { entitlementManagementUrl } = useSettings();
  const showSnackbar = useSnackbar();
  const openExternalPage = useOpenExternalPage();
  const { mutate: startBillingAction, isPending: isRestoring } = useBillingAction();

  function restorePurchases() {
    startBillingAction(
      { type: 'restore' },
      { onSuccess: ({ status }) => showSnackbar({ message: t(`paywall.outcomes.${status}`) }) },
    );
  }

  return (
    <Section title={t('settings.sections.subscription')}>
      <SubscriptionCard />
      {entitlementManagementUrl && (
        <ListRow
          role="link"
          icon="card-outline"
          title={t('settings.manageSubscription')}
          accessory={<Icon name="open-outline" size={18} color="textSecondary" />}
          onPress={() => openExternalPage(entitlementManagementUrl)}
        />
      )}
      <ListRow
        icon="refresh"
        title={t('paywall.restore')}
        accessory={isRestoring ? <ActivityIndicator color={colors.textSecondary} /> : null}
        disabled={isRestoring}
        onPress={restorePurchases}
      />
    </Section>
  );
}
