import { createContext, useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { applyOpacity, defineStyles, tintOpacity, type TextColor } from '../../theme';
import { AppText } from '../ui';
import { BestMark } from './BestMark';
import { getCellFontScaleLimit, tableMetrics } from './tableMetrics';

export interface DisplayedCell {
  /** Spoken by screen readers, and displayed unless `content` is set. */
  text: string;
  isBest?: boolean;
  isNumeric?: boolean;
  color?: TextColor;
  content?: ReactNode;
}

interface Props {
  label: string;
  /** For a row that its card's title already names. */
  isLabelHidden?: boolean;
  cells: DisplayedCell[];
}

/** The product name of each column, which a screen reader says before each value. */
export const ColumnNamesContext = createContext<string[]>([]);

/** The label is above the values, so that they keep the full width. */
export function ComparisonRow({ label, isLabelHidden, cells }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  const columnNames = useContext(ColumnNamesContext);
  const spokenCells = cells.map(
    ({ text, isBest }, index) => `${columnNames[index]}: ${text}${isBest ? `, ${t('compare.best')}` : ''}`,
  );

  return (
    <View accessible aria-label={[label, ...spokenCells].join('. ')} style={styles.row}>
      {!isLabelHidden && (
        <AppText variant="secondary" maxFontSizeMultiplier={1.6} style={styles.label}>
          {label}
        </AppText>
      )}
      <View style={styles.cells}>
        {cells.map(({ text, isBest, isNumeric, color, content }, index) => (
          <View key={index} style={[styles.cell, isBest && styles.bestCell]}>
            {content ?? (
              <AppText
                variant={isNumeric ? 'number' : 'secondary'}
                color={color ?? 'text'}
                isCentered
                maxFontSizeMultiplier={getCellFontScaleLimit(cells.length)}
              >
                {text}
              </AppText>
            )}
            {isBest && <BestMark style={styles.mark} />}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  row: { gap: 6 },
  label: { paddingHorizontal: 8 },
  cells: { flexDirection: 'row', gap: tableMetrics.columnGap },
  cell: {
    flex: 1,
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    paddingVertical: 6,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: colors.surfaceRaised,
  },
  bestCell: {
    borderColor: applyOpacity(colors.selected, 0.6),
    backgroundColor: applyOpacity(colors.selected, tintOpacity),
  },
  mark: { position: 'absolute', top: -8, right: -4 },
}));
