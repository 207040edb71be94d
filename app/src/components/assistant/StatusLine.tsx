import { StyleSheet, View } from 'react-native';
import type { TextColor } from '../../theme';
import { AppText, Icon, type IconName } from '../ui';

interface Props {
  icon: IconName;
  color: TextColor;
  text: string;
}

/** One compact sentence above the composer. */
export function StatusLine({ icon, color, text }: Props) {
  return (
    <View aria-live="polite" style={styles.line}>
      <Icon name={icon} size={16} color={color} />
      <AppText variant="secondary" color={color} maxFontSizeMultiplier={1.3} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 6 },
  text: { flex: 1 },
});
