import { countRemainingFreeScans } from '@pilas/core/subscription';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSettings } from '../../hooks/useSettings';
import { useIsSubscriber } from '../../hooks/useSubscription';
import { useRootNavigation } from '../../navigation/routes';
import type { Settings } from '../../storage/settings';
import { fills, useTheme } from '../../theme';
import { BrandMark } from '../illustrations/BrandMark';
import { AppText, Button, Card } from '../ui';

function getStatus(isSubscriber: boolean, { entitlementActive, freeScansUsed }: Settings) {
  if (isSubscriber) return 'active';
  // The last successful check found a subscription, and that result has expired.
  if (entitlementActive) return 'unconfirmed';
  return countRemainingFreeScans(freeScansUsed) > 0 ? 'freeScanLeft' : 'freeScanUsed';
}

export function SubscriptionCard() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useRootNavigation();
  const isSubscriber = useIsSubscriber();
  const status = getStatus(isSubscriber, useSettings());

  return (
    <Card style={[styles.card, { borderColor: isSubscriber ? colors.selected : fills.highlight }]}>
      <View style={styles.summary}>
        <BrandMark size={48} />
        <View style={styles.text}>
          <AppText variant="heading" maxFontSizeMultiplier={1.6}>
            {t(`settings.subscription.${status}.title`)}
          </AppText>
          <AppText variant="secondary">{t(`settings.subscription.${status}.message`)}</AppText>
        </View>
      </View>
      {(status === 'freeScanLeft' || status === 'freeScanUsed') && (
        <Button
          variant="highlight"
          label={t('paywall.seePlans')}
          onPress={() => navigation.navigate('Paywall', { reason: 'upgrade' })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14, borderWidth: 1.5 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1, gap: 2 },
});
