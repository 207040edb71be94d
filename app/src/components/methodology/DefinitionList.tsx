import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useProductLayout } from '../../hooks/useProductLayout';
import type { TextColor } from '../../theme';
import { AppText, Card, Divider } from '../ui';

export interface Definition {
  term: string;
  description: string;
  termColor?: TextColor;
  graphic?: ReactNode;
  /** Shown at the trailing edge of the term. */
  points?: { label: string; color: TextColor };
}

export function DefinitionList({ title, definitions }: { title?: string; definitions: Definition[] }) {
  const { hasLargeText } = useProductLayout();
  return (
    <Card>
      {title && (
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
      )}
      {definitions.map(({ term, description, termColor, graphic, points }, index) => (
        <Fragment key={term}>
          {(title !== undefined || index > 0) && <Divider />}
          <View accessible style={hasLargeText ? styles.column : styles.row}>
            {graphic && <View aria-hidden>{graphic}</View>}
            <View style={[styles.text, !hasLargeText && styles.textBesideGraphic]}>
              <View style={styles.headline}>
                <AppText variant="label" color={termColor} style={styles.term}>
                  {term}
                </AppText>
                {points && (
                  <AppText variant="label" color={points.color}>
                    {points.label}
                  </AppText>
                )}
              </View>
              <AppText variant="secondary">{description}</AppText>
            </View>
          </View>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12 },
  column: { gap: 6 },
  text: { justifyContent: 'center', gap: 2 },
  textBesideGraphic: { flex: 1 },
  headline: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12 },
  term: { flexShrink: 1 },
});
