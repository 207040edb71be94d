import { prepareAnalyzer } from '@pilas/core/ingredients';
import { useLocales } from 'expo-localization';
import { useEffect, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppContext } from '../hooks/useAppContext';
import { useSettings } from '../hooks/useSettings';
import { useEntitlementRefresh } from '../hooks/useSubscription';
import { selectLanguage } from '../i18n/createI18n';
import { RootNavigator } from '../navigation/RootNavigator';
import { ColorSchemeContext, useTheme } from '../theme';
import { DraftSender } from './contribute/DraftSender';
import { SnackbarProvider } from './ui';

const analyzerWarmUpDelayMs = 500;

/** Applies the stored theme and language around the navigator. */
export function AppShell({ onReady }: { onReady: () => void }) {
  const { services } = useAppContext();
  const { i18n } = useTranslation();
  const settings = useSettings();
  const systemScheme = useTheme().scheme;
  const systemLanguage = selectLanguage(useLocales());
  const language = settings.language === 'system' ? systemLanguage : settings.language;
  useEntitlementRefresh();

  // Building the analyzer's lexicon after the first frame keeps that cost out of the first scan.
  useEffect(() => {
    const timeoutId = setTimeout(prepareAnalyzer, analyzerWarmUpDelayMs);
    return () => clearTimeout(timeoutId);
  }, []);

  useLayoutEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [i18n, language]);

  useLayoutEffect(() => {
    services.setNativeTheme(settings.theme);
  }, [services, settings.theme]);

  return (
    <ColorSchemeContext value={settings.theme === 'system' ? systemScheme : settings.theme}>
      <SnackbarProvider>
        <DraftSender />
        <RootNavigator onReady={onReady} />
      </SnackbarProvider>
    </ColorSchemeContext>
  );
}
