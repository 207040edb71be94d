import { View } from 'react-native';
import { applyOpacity, defineStyles, radii, tintOpacity } from '../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedPicker<Value extends string>({ label, options, value, onChange }: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <AppText
              variant="chip"
              color={isSelected ? 'selected' : 'textSecondary'}
              maxFontSizeMultiplier={1.4}
              isCentered
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  track: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  segment: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selectedSegment: {
    borderColor: applyOpacity(colors.selected, 0.5),
    backgroundColor: applyOpacity(colors.selected, tintOpacity),
  },
}));
