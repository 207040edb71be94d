import type { Product } from '@pilas/core/api';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeRating, describeSealCount } from '../../i18n/describeProduct';
import { ratingColors } from '../../theme';
import { ScoreDial } from '../summary';
import { AppText } from '../ui';
import { getCellFontScaleLimit } from './tableMetrics';

export function ScoreCell({ product, columnCount }: { product: Product; columnCount: number }) {
  const { t } = useTranslation();
  const { scoreResult, scoreDetails } = product;
  const textProps = { isCentered: true, maxFontSizeMultiplier: getCellFontScaleLimit(columnCount) };

  return (
    <View style={styles.cell}>
      <ScoreDial result={scoreResult} size={64} />
      {scoreResult.status === 'scored' ? (
        <AppText
          {...textProps}
          variant="label"
          color={ratingColors[scoreResult.rating]}
          style={styles.rating}
        >
          {describeRating(t, scoreResult)}
        </AppText>
      ) : (
        <AppText {...textProps} variant="secondary" color="text">
          {t('compare.noScore')}
        </AppText>
      )}
      <AppText {...textProps} variant="secondary">
        {describeSealCount(t, scoreResult)}
      </AppText>
      {scoreResult.status === 'scored' && scoreDetails.isProvisional && (
        <AppText {...textProps} variant="secondary" color="warning">
          {t('common.scoreStatus.provisional')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, alignSelf: 'stretch', alignItems: 'center', paddingVertical: 6 },
  rating: { fontSize: 14 },
});
