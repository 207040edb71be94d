import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { useSettings } from '../hooks/useSettings';
import { AboutScreen } from '../screens/AboutScreen';
import { AssistantScreen } from '../screens/AssistantScreen';
import { CompareScreen } from '../screens/CompareScreen';
import { ContributeScreen } from '../screens/ContributeScreen';
import { LegalScreen } from '../screens/LegalScreen';
import { MethodologyScreen } from '../screens/MethodologyScreen';
import { NotFoundScreen } from '../screens/NotFoundScreen';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { ProductScreen } from '../screens/ProductScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import { SummaryScreen } from '../screens/SummaryScreen';
import { useTheme } from '../theme';
import type { RootRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootRoutes>();

export function RootNavigator({ onReady }: { onReady: () => void }) {
  const { disclaimerAccepted } = useSettings();
  const { scheme, colors } = useTheme();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };

  return (
    <NavigationContainer theme={theme} onReady={onReady}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {disclaimerAccepted ? (
          <Stack.Screen name="Tabs" component={TabNavigator} options={{ animation: 'fade' }} />
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
        <Stack.Screen name="Product" component={ProductScreen} />
        <Stack.Screen name="NotFound" component={NotFoundScreen} />
        {/* On iOS 26 the back swipe covers the whole screen, and would compete with panning a zoomed photo. */}
        <Stack.Screen
          name="Contribute"
          component={ContributeScreen}
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="Assistant" component={AssistantScreen} />
        <Stack.Screen name="Compare" component={CompareScreen} />
        <Stack.Screen name="Summary" component={SummaryScreen} />
        {/* A card, not a native modal: iOS would present the screens and sheets above it as nested modals. */}
        <Stack.Screen name="Paywall" component={PaywallScreen} options={{ animation: 'slide_from_bottom' }} />
        <Stack.Screen name="Profile" component={ProfileScreen} />
        <Stack.Screen name="Methodology" component={MethodologyScreen} />
        <Stack.Screen name="Legal" component={LegalScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
