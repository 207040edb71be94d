import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type AccessibilityActionEvent } from 'react-native';
import { useFormatters } from '../../hooks/useLocale';
import { getProductName } from '../../i18n/describeProduct';
import { useRootNavigation } from '../../navigation/routes';
import type { HistoryEntry } from '../../storage/historyList';
import { defineStyles, radii } from '../../theme';
import { ProductRow } from '../summary';
import { Icon, Touchable } from '../ui';
import { FavoriteMark } from './FavoriteMark';
import { SwipeToDelete } from './SwipeToDelete';
import { UnreadableRow } from './UnreadableRow';

interface Props {
  entry: HistoryEntry;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onToggle: (barcode: string) => void;
  onOpenMenu: (entry: HistoryEntry) => void;
  onDelete: (barcodes: string[]) => void;
}

/** On a narrower screen, the scan time would be truncated after the brand. */
const minWidthForTime = 360;

export const HistoryRow = memo(function HistoryRow({
  entry,
  isSelected,
  onToggle,
  onOpenMenu,
  onDelete,
}: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const navigation = useRootNavigation();
  const { width, fontScale } = useWindowDimensions();
  const { barcode, product } = entry;
  const isSelecting = isSelected !== undefined;
  const toggleEntry = () => onToggle(barcode);
  const deleteEntry = () => onDelete([barcode]);

  const modeProps = isSelecting
    ? ({ role: 'checkbox', 'aria-checked': isSelected, onPress: toggleEntry } as const)
    : {
        accessibilityActions: [{ name: 'delete', label: t('history.actions.delete') }],
        onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) => {
          if (nativeEvent.actionName === 'delete') deleteEntry();
        },
      };
  const rowProps = {
    accessibilityHint: entry.isFavorite ? t('history.favorite') : undefined,
    onLongPress: toggleEntry,
    style: [styles.row, isSelected && styles.selectedRow],
    ...modeProps,
  };

  return (
    <SwipeToDelete isEnabled={!isSelecting} onDelete={deleteEntry}>
      {/* The opaque background keeps the delete action from showing through a pressed row. */}
      <View style={styles.background}>
        {product ? (
          <ProductRow
            product={product}
            detail={width / fontScale >= minWidthForTime ? formatTime(entry.scannedAt) : null}
            thumbnailOverlay={entry.isFavorite && <FavoriteMark />}
            onPress={() => navigation.navigate('Product', { origin: 'history', barcode })}
            {...rowProps}
          />
        ) : (
          <UnreadableRow entry={entry} {...rowProps} />
        )}
        {isSelecting ? (
          <View style={[styles.accessory, styles.checkbox]}>
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              size={22}
              color={isSelected ? 'selected' : 'textSecondary'}
            />
          </View>
        ) : (
          <Touchable
            aria-label={t('history.actions.openMenu', { name: getProductName(t, entry) })}
            onPress={() => onOpenMenu(entry)}
            style={styles.accessory}
          >
            <Icon name="ellipsis-vertical" size={18} color="textSecondary" />
          </Touchable>
        )}
      </View>
    </SwipeToDelete>
  );
});

const useStyles = defineStyles((colors) => ({
  background: { borderRadius: radii.row, backgroundColor: colors.background },
  row: { gap: 10, paddingRight: 32 },
  selectedRow: { borderColor: colors.selected },
  accessory: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: 7,
  },
  checkbox: { pointerEvents: 'none' },
}));
