import { reloadAppAsync } from 'expo';
import { useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { purchaseOutcomes, type FakeBilling, type FakeStoreState } from '../../test/fakes/fake-billing.ts';

const optionGroups: { title: string; options: { label: string; changes: Partial<FakeStoreState> }[] }[] = [
  {
    title: 'Next purchase',
    options: purchaseOutcomes.map((purchaseOutcome) => ({
      label: purchaseOutcome,
      changes: { purchaseOutcome },
    })),
  },
  {
    title: 'Subscription (read on launch)',
    options: [
      { label: 'active', changes: { isSubscribed: true } },
      { label: 'none or expired', changes: { isSubscribed: false } },
    ],
  },
  {
    title: 'Store',
    options: [
      { label: 'reachable', changes: { isReachable: true } },
      { label: 'unreachable', changes: { isReachable: false } },
    ],
  },
];

/** A handle at the screen's edge that opens the settings of the fake store. */
export function BillingControl({ billing }: { billing: FakeBilling }) {
  /** Null while the panel is closed. */
  const [state, setState] = useState<FakeStoreState | null>(null);

  function applyChanges(changes: Partial<FakeStoreState>) {
    billing.updateState(changes);
    setState(billing.getState());
  }

  if (!state) {
    return (
      <Pressable
        role="button"
        aria-label="Fake store"
        hitSlop={12}
        onPress={() => applyChanges({})}
        style={styles.handle}
      >
        <Text style={styles.text}>$</Text>
      </Pressable>
    );
  }

  return (
    <View style={styles.panel}>
      {optionGroups.map(({ title, options }) => (
        <View key={title} style={styles.group}>
          <Text style={styles.text}>{title}</Text>
          <View style={styles.row}>
            {options.map(({ label, changes }) => (
              <Option
                key={label}
                label={label}
                isSelected={isApplied(changes, state)}
                onPress={() => applyChanges(changes)}
              />
            ))}
          </View>
        </View>
      ))}
      <View style={styles.row}>
        <Option label="Relaunch the app" onPress={() => void reloadAppAsync()} />
        <Option label="Close" onPress={() => setState(null)} />
      </View>
    </View>
  );
}

function isApplied(changes: Partial<FakeStoreState>, state: FakeStoreState): boolean {
  return Object.entries(changes).every(([key, value]) => state[key as keyof FakeStoreState] === value);
}

function Option({
  label,
  isSelected,
  onPress,
}: {
  label: string;
  isSelected?: boolean;
  onPress: () => void;
}) {
  return (
    <Pressable
      role="button"
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <Text style={styles.text}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '30%',
    right: 0,
    width: 20,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: 10,
    borderBottomLeftRadius: 10,
    backgroundColor: '#444c',
  },
  panel: {
    position: 'absolute',
    top: '15%',
    left: 8,
    right: 8,
    gap: 16,
    padding: 12,
    borderRadius: 12,
    backgroundColor: '#222',
  },
  group: { gap: 6 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  option: {
    minHeight: 44,
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: 8,
    backgroundColor: '#444',
  },
  selectedOption: { backgroundColor: '#08745b' },
  text: { color: '#fff', fontSize: 14 },
});
