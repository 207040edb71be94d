import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { applyOpacity, defineStyles, fills } from '../../theme';

export function PageDots({ pageCount, pageIndex }: { pageCount: number; pageIndex: number }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('onboarding.progress', { page: pageIndex + 1, pageCount })}
      style={styles.row}
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <View key={index} style={[styles.dot, index === pageIndex && styles.currentDot]} />
      ))}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  row: { flexDirection: 'row', justifyContent: 'center', gap: 8, paddingBottom: 14 },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: applyOpacity(colors.textSecondary, 0.35) },
  currentDot: { width: 24, backgroundColor: fills.decoration },
}));
