import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { BrandMark } from '../components/illustrations/BrandMark';
import { OnboardingPage, onboardingPages } from '../components/onboarding/OnboardingPage';
import { PageDots } from '../components/onboarding/PageDots';
import { AppText, Button, Screen, TextButton } from '../components/ui';
import { useUpdateSettings } from '../hooks/useSettings';
import { spacing } from '../theme';

const lastPageIndex = onboardingPages.length - 1;

export function OnboardingScreen() {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const pagerRef = useRef<ScrollView>(null);
  const [pageIndex, setPageIndex] = useState(0);
  const isLastPage = pageIndex === lastPageIndex;

  function scrollToPage(index: number) {
    pagerRef.current?.scrollTo({ x: index * width, animated: !isMotionReduced });
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <View style={styles.header}>
          <BrandMark size={32} />
          <AppText variant="title" style={styles.appName}>
            {t('common.appName')}
          </AppText>
          {!isLastPage && (
            <TextButton
              label={t('onboarding.skip')}
              color="textSecondary"
              onPress={() => scrollToPage(lastPageIndex)}
            />
          )}
        </View>
      }
      footer={
        <>
          <PageDots pageCount={onboardingPages.length} pageIndex={pageIndex} />
          {isLastPage ? (
            <Button
              variant="highlight"
              label={t('onboarding.accept')}
              onPress={() => updateSettings({ disclaimerAccepted: true })}
            />
          ) : (
            <Button label={t('onboarding.next')} onPress={() => scrollToPage(pageIndex + 1)} />
          )}
        </>
      }
    >
      <ScrollView
        ref={pagerRef}
        testID="onboarding-pager"
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => {
          const nearestIndex = Math.round(nativeEvent.contentOffset.x / width);
          setPageIndex(Math.max(0, Math.min(lastPageIndex, nearestIndex)));
        }}
      >
        {onboardingPages.map((page, index) => (
          <OnboardingPage key={page} page={page} width={width} isCurrent={index === pageIndex} />
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: spacing.screen,
  },
  appName: { flex: 1 },
});
