import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { fills, radii } from '../../../theme';
import { Touchable } from '../../ui';

interface Props {
  isReady: boolean;
  isBusy: boolean;
  onPress: () => void;
}

export function ShutterButton({ isReady, isBusy, onPress }: Props) {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('contribute.capture.takePhoto')}
      aria-busy={isBusy}
      disabled={!isReady || isBusy}
      onPress={onPress}
      style={[styles.ring, !isReady && styles.disabled]}
    >
      <View style={styles.disc}>{isBusy && <ActivityIndicator color={fills.onBright} />}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 72,
    height: 72,
    padding: 4,
    borderRadius: radii.round,
    borderWidth: 3,
    borderColor: fills.onPrimary,
  },
  disc: { flex: 1, justifyContent: 'center', borderRadius: radii.round, backgroundColor: fills.onPrimary },
  disabled: { opacity: 0.4 },
});
