import { View } from 'react-native';
import { applyOpacity, defineStyles, radii } from '../../../theme';
import { AppText } from '../../ui';

/** Has its own background, since a white label behind it would hide the text. */
export function CaptureCaption({ children }: { children: string }) {
  const styles = useStyles();
  return (
    <View aria-live="polite" style={styles.caption}>
      <AppText variant="secondary" color="text" maxFontSizeMultiplier={1.4} isCentered>
        {children}
      </AppText>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  caption: {
    alignSelf: 'center',
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: radii.row,
    backgroundColor: applyOpacity(colors.background, 0.82),
  },
}));
