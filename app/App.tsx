import { Fredoka_600SemiBold } from '@expo-google-fonts/fredoka/600SemiBold';
import { Fredoka_700Bold } from '@expo-google-fonts/fredoka/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppContextProvider } from './src/components/AppContextProvider';
import { AppShell } from './src/components/AppShell';
import { createI18n } from './src/i18n/createI18n';
import { RecoveryScreen } from './src/screens/RecoveryScreen';
import type { AppServices } from './src/services/types';
import { ColorSchemeContext } from './src/theme';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: AppServices }) {
  const [i18n] = useState(createI18n);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [areFontsLoaded, fontError] = useFonts({ Fredoka_600SemiBold, Fredoka_700Bold, ...Ionicons.font });
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <ColorSchemeContext value={systemScheme}>
            <ErrorBoundary FallbackComponent={RecoveryScreen} onError={() => SplashScreen.hide()}>
              <AppContextProvider services={services}>
                <AppShell onReady={() => SplashScreen.hide()} />
              </AppContextProvider>
            </ErrorBoundary>
          </ColorSchemeContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
