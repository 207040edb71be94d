import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, SectionLabel } from '../ui';

interface Props {
  title: string;
  description?: string;
  children: ReactNode;
}

/** A labelled group of rows. */
export function Section({ title, description, children }: Props) {
  return (
    <View style={styles.section}>
      <SectionLabel>{title}</SectionLabel>
      {description && <AppText variant="secondary">{description}</AppText>}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: 8, marginTop: 8 } });
