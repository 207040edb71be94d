import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme';
import { AppText, Card, Icon } from '../ui';

interface Props {
  labels: string[];
  activeIndex: number;
}

export function ProgressSteps({ labels, activeIndex }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Card>
      {labels.map((label, index) => (
        <View
          key={label}
          accessible
          aria-busy={index === activeIndex}
          aria-label={index < activeIndex ? t('contribute.progress.done', { step: label }) : label}
          style={styles.step}
        >
          <View style={styles.marker}>
            {index < activeIndex && <Icon name="checkmark-circle" size={24} color="selected" />}
            {index === activeIndex && <ActivityIndicator color={colors.primary} />}
            {index > activeIndex && <Icon name="ellipse-outline" size={24} color="textSecondary" />}
          </View>
          <AppText
            variant="label"
            color={index > activeIndex ? 'textSecondary' : 'text'}
            style={styles.label}
          >
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  marker: { minWidth: 26, minHeight: 26, alignItems: 'center', justifyContent: 'center' },
  label: { flex: 1 },
});
