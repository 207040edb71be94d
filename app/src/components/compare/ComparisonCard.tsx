import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Card } from '../ui';
import { tableMetrics } from './tableMetrics';

interface Props {
  title: string;
  note?: string;
  children: ReactNode;
}

export function ComparisonCard({ title, note, children }: Props) {
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="heading" style={styles.text}>
        {title}
      </AppText>
      {note && (
        <AppText variant="secondary" style={[styles.text, styles.note]}>
          {note}
        </AppText>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: tableMetrics.cardPadding, paddingTop: 14 },
  text: { paddingHorizontal: 8 },
  note: { marginTop: -8 },
});
