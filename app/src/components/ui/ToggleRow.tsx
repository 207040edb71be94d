import { Switch, View } from 'react-native';
import { applyOpacity, fills, useTheme } from '../../theme';
import { ListRow, type ListRowProps } from './ListRow';

interface Props extends Pick<ListRowProps, 'title' | 'description' | 'icon' | 'disabled'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control, so the switch itself takes no touches and is hidden from screen readers. */
export function ToggleRow({ isOn, onChange, ...rowProps }: Props) {
  const { colors } = useTheme();
  const trackColor = { true: fills.selected, false: applyOpacity(colors.textSecondary, 0.45) };
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      accessory={
        <View aria-hidden style={{ pointerEvents: 'none' }}>
          <Switch value={isOn} trackColor={trackColor} thumbColor={fills.onPrimary} />
        </View>
      }
    />
  );
}
