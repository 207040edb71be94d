import { View } from 'react-native';
import { defineStyles, fills, radii } from '../../theme';
import { Icon } from '../ui';

/** The heart at the corner of a favorite's thumbnail. The row's accessibility hint states it. */
export function FavoriteMark() {
  const styles = useStyles();
  return (
    <View style={styles.mark}>
      <Icon name="heart" size={11} color={fills.onPrimary} />
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  mark: {
    position: 'absolute',
    top: -6,
    left: -10,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: fills.primary,
  },
}));
