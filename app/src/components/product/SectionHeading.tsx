import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../ui';

interface Props {
  title: string;
  /** The basis of the amounts below, such as "per 100 g". */
  note?: string;
  /** A control at the trailing edge. */
  children?: ReactNode;
}

export function SectionHeading({ title, note, children }: Props) {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      {note && (
        <AppText variant="chip" color="textSecondary">
          {note}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  title: { flexShrink: 1 },
});
