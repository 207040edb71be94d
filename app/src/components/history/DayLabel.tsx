import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useLocale';
import { useTodayStart } from '../../hooks/useTodayStart';
import { getDayStart } from '../../services/localDays';
import { SectionLabel } from '../ui';

export function DayLabel({ dayStart }: { dayStart: number }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const todayStart = useTodayStart();

  function describeDay(): string {
    if (dayStart === todayStart) return t('history.today');
    if (dayStart === getDayStart(todayStart, -1)) return t('history.yesterday');
    return formatDate(dayStart);
  }

  return (
    <View style={styles.label}>
      <SectionLabel>{describeDay()}</SectionLabel>
    </View>
  );
}

const styles = StyleSheet.create({ label: { paddingTop: 6, paddingBottom: 8 } });
