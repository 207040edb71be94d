import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Scanner: undefined;
  History: undefined;
  Search: undefined;
  Settings: undefined;
};

export type ProductParams =
  /** A scan: looks `keys` up and applies the quota. */
  | { origin: 'scan'; keys: [string, ...string[]] }
  /** Opens the History row of `barcode` without a request. */
  | { origin: 'history' | 'contribution'; barcode: string; initialSection?: 'alternatives' };

/** Why the Paywall opened, which also decides where a purchase leads. */
export type PaywallParams =
  | { reason: 'quota'; barcode: string; isIncomplete: boolean }
  | { reason: 'comparison'; barcodes: string[] }
  | { reason: 'assistant'; barcode: string }
  | { reason: 'alerts' | 'search' | 'upgrade' };

export type RootRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Product: ProductParams;
  NotFound: { barcode: string };
  /** `complete` adds to a product that the catalog already has. */
  Contribute: { barcode: string; mode: 'add' | 'complete' };
  Assistant: { barcode: string };
  /** A barcode that is not in History counts as a scan. */
  Compare: { barcodes: string[] };
  Summary: undefined;
  Paywall: PaywallParams;
  Profile: undefined;
  Methodology: { section?: 'score' | 'seals' | 'additives' } | undefined;
  Legal: { document: 'privacy' | 'terms' | 'disclaimer' };
  About: undefined;
};

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

/** Stack actions that a tab screen dispatches bubble up to the root stack. */
export function useRootNavigation() {
  return useNavigation<NativeStackNavigationProp<RootRoutes>>();
}
