import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BrandMark } from '../components/illustrations/BrandMark';
import { BenefitsCard } from '../components/paywall/BenefitsCard';
import { IncompleteProductOffer } from '../components/paywall/IncompleteProductOffer';
import { LegalRow } from '../components/paywall/LegalRow';
import { OutcomeMessage } from '../components/paywall/OutcomeMessage';
import { PlanPicker } from '../components/paywall/PlanPicker';
import { PurchaseButton } from '../components/paywall/PurchaseButton';
import { AppText, IconButton, Screen } from '../components/ui';
import { usePaywall } from '../hooks/usePaywall';
import type { ScreenProps } from '../navigation/routes';
import { minTouchSize, spacing } from '../theme';

const compactMaxHeight = 740;

/** Above this font scale, pinned plans would leave no room for the content, so they scroll with it. */
const pinnedPlansMaxFontScale = 1.3;

export function PaywallScreen({ navigation, route: { params } }: ScreenProps<'Paywall'>) {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const paywall = usePaywall(params);
  const isIncomplete = params.reason === 'quota' && params.isIncomplete;
  const isCompact = height <= compactMaxHeight;
  const hasLargeMark = !isCompact && !isIncomplete;
  const arePlansPinned = fontScale <= pinnedPlansMaxFontScale;
  const planPicker = <PlanPicker paywall={paywall} isStacked={!arePlansPinned} isCompact={isCompact} />;

  return (
    <Screen
      header={
        <View style={styles.header}>
          <View style={styles.headerMark}>{!hasLargeMark && <BrandMark size={minTouchSize} />}</View>
          <IconButton icon="close" label={t('common.close')} onPress={navigation.goBack} />
        </View>
      }
      footer={
        <>
          {paywall.outcome && <OutcomeMessage status={paywall.outcome.status} />}
          {arePlansPinned && planPicker}
          <PurchaseButton paywall={paywall} />
          <LegalRow
            isDisabled={paywall.pendingAction !== null}
            onRestore={() => paywall.startAction({ type: 'restore' })}
          />
        </>
      }
    >
      {hasLargeMark && (
        <View style={styles.largeMark}>
          <BrandMark size={84} />
        </View>
      )}
      <View style={styles.introduction}>
        <AppText
          role="heading"
          variant={isCompact ? 'title' : 'display'}
          maxFontSizeMultiplier={1.4}
          isCentered
        >
          {t(`paywall.reasons.${params.reason}.title`)}
        </AppText>
        <AppText
          variant={isCompact ? 'secondary' : 'body'}
          color="textSecondary"
          maxFontSizeMultiplier={1.4}
          isCentered
        >
          {t(`paywall.reasons.${params.reason}.message`)}
        </AppText>
      </View>
      {isIncomplete && (
        <IncompleteProductOffer
          onAccept={() => navigation.replace('Contribute', { barcode: params.barcode, mode: 'complete' })}
        />
      )}
      {!arePlansPinned && planPicker}
      <BenefitsCard isCompact={isCompact} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', paddingHorizontal: spacing.screen, paddingVertical: 4 },
  headerMark: { flex: 1, alignItems: 'center', marginLeft: minTouchSize },
  largeMark: { alignItems: 'center' },
  introduction: { gap: 4 },
});
