import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useRootNavigation } from '../../navigation/routes';
import { minTouchSize, spacing } from '../../theme';
import { SceneArt } from '../illustrations/SceneArt';
import { AppText, TextButton } from '../ui';

export const onboardingPages = ['scan', 'score', 'privacy', 'disclaimer'] as const;

interface Props {
  page: (typeof onboardingPages)[number];
  width: number;
  isCurrent: boolean;
}

export function OnboardingPage({ page, width, isCurrent }: Props) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { height } = useWindowDimensions();

  return (
    <ScrollView aria-hidden={!isCurrent} style={{ width }} contentContainerStyle={styles.page}>
      <SceneArt name={page} size={Math.min(280, height * 0.3)} />
      <AppText role="heading" variant="display" isCentered>
        {t(`onboarding.pages.${page}.title`)}
      </AppText>
      <AppText color="textSecondary" isCentered style={styles.message}>
        {t(`onboarding.pages.${page}.message`)}
      </AppText>
      <View style={styles.link}>
        {page === 'score' && (
          <TextButton label={t('common.howWeCalculate')} onPress={() => navigation.navigate('Methodology')} />
        )}
        {page === 'privacy' && (
          <TextButton
            label={t('onboarding.readPrivacy')}
            onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
          />
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    paddingHorizontal: spacing.screen,
  },
  message: { maxWidth: 330 },
  link: { minHeight: minTouchSize },
});
