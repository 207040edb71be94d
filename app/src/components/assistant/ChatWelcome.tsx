import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme';
import { SceneArt } from '../illustrations/SceneArt';
import { AppText } from '../ui';

/** A shorter screen has no room for both the illustration and the suggested questions. */
const minHeightForArt = 640;

export function ChatWelcome({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <View style={styles.greeting}>
        {height >= minHeightForArt && <SceneArt name="assistant" size={height * 0.2} />}
        <AppText role="heading" variant="title" isCentered>
          {t('assistant.welcomeTitle')}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {t('assistant.welcomeMessage')}
        </AppText>
      </View>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.gap,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.gap,
    paddingBottom: 4,
  },
  greeting: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 6 },
});
