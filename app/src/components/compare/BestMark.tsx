import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { fills, radii } from '../../theme';
import { Icon } from '../ui';

/** A star, since a check mark beside an allergen would read as "safe". */
export function BestMark({ style }: { style?: StyleProp<ViewStyle> }) {
  return (
    <View style={[styles.mark, style]}>
      <Icon name="star" size={10} color={fills.onBright} />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: fills.selected,
  },
});
