import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SealCount } from '../../storage/historySummary';
import { defineStyles, radii } from '../../theme';
import { SealGraphic } from '../product/SealGraphic';
import { AppText, Card } from '../ui';

interface Props {
  sealCounts: SealCount[];
  productCount: number;
}

export function FrequentSealsCard({ sealCounts, productCount }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Card>
      <AppText role="heading" variant="heading">
        {t('history.summary.sealsTitle')}
      </AppText>
      {sealCounts.length === 0 && <AppText color="textSecondary">{t('history.summary.noSeals')}</AppText>}
      {sealCounts.map(({ seal, count }) => {
        const name = t(`common.seals.${seal}`);
        const share = t('history.summary.sealShare', { count, total: productCount });
        return (
          <View key={seal} accessible aria-label={`${name}, ${share}`} style={styles.row}>
            <View aria-hidden>
              <SealGraphic seal={seal} size={56} />
            </View>
            <View style={styles.details}>
              <AppText maxFontSizeMultiplier={1.6}>{name}</AppText>
              <View style={styles.share}>
                <View style={styles.track}>
                  <View style={[styles.fill, { width: `${(100 * count) / productCount}%` }]} />
                </View>
                <AppText variant="chip" color="textSecondary" maxFontSizeMultiplier={1.6}>
                  {share}
                </AppText>
              </View>
            </View>
          </View>
        );
      })}
      <AppText variant="secondary">{t('history.summary.sealsNote')}</AppText>
    </Card>
  );
}

const useStyles = defineStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  details: { flex: 1, gap: 4 },
  share: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  track: { flex: 1, height: 6, borderRadius: radii.round, backgroundColor: colors.border },
  fill: { height: 6, borderRadius: radii.round, backgroundColor: colors.primary },
}));
