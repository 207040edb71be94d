import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { applyOpacity, defineStyles, radii, tintOpacity } from '../../theme';
import { AppText, Card, Icon } from '../ui';

const benefits = [
  { key: 'scans', icon: 'infinite' },
  { key: 'alerts', icon: 'shield-checkmark' },
  { key: 'search', icon: 'search' },
  { key: 'assistant', icon: 'sparkles' },
] as const;

export function BenefitsCard({ isCompact }: { isCompact: boolean }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Card style={isCompact ? styles.compactCard : styles.card}>
      {benefits.map(({ key, icon }) => (
        <View key={key} style={styles.row}>
          <View style={[styles.iconCircle, isCompact && styles.compactIconCircle]}>
            <Icon name={icon} size={isCompact ? 15 : 18} color="selected" />
          </View>
          <AppText variant={isCompact ? 'secondary' : 'body'} color="text" style={styles.label}>
            {t(`paywall.benefits.${key}`)}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const useStyles = defineStyles((colors) => ({
  card: { gap: 14 },
  compactCard: { gap: 6, padding: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  iconCircle: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: applyOpacity(colors.selected, tintOpacity),
  },
  compactIconCircle: { width: 26, height: 26 },
  label: { flex: 1 },
}));
