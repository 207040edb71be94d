import type { Product } from '@pilas/core/api';
import { ratingMinScores } from '@pilas/core/scoring';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText, TextButton, Touchable } from '../ui';
import { joinList } from '../../i18n/joinList';
import { SealGraphic } from './SealGraphic';
import { SealSheet } from './SealSheet';
import { SectionHeading } from './SectionHeading';

const sealGap = 6;
const minSealSize = 64;
const maxSealSize = 92;

/** Fits the seals in one row, or in two when their wording would be too small to read. */
function computeSealSize(rowWidth: number, sealCount: number): number {
  const fitColumns = (columnCount: number) => Math.floor((rowWidth + sealGap) / columnCount - sealGap);
  const fitsOneRow = fitColumns(sealCount) >= minSealSize;
  return Math.min(maxSealSize, fitColumns(fitsOneRow ? sealCount : Math.ceil(sealCount / 2)));
}

function describeMissingSeals(t: TFunction, { scoreResult, scoreDetails }: Product): string | null {
  if (scoreDetails.sealExemption) return t(`product.seals.exemptions.${scoreDetails.sealExemption}`);
  if (scoreResult.unknownSeals.length > 0) {
    const names = scoreResult.unknownSeals.map((seal) => t(`product.seals.names.${seal}`));
    return t('product.seals.unconfirmed', { seals: joinList(t, names) });
  }
  return scoreResult.seals.length === 0 ? t('product.seals.none') : null;
}

/** The formula can rate a product with seals "good" or "excellent". */
function hasSealsDespiteRating({ scoreResult }: Product): boolean {
  return (
    scoreResult.status === 'scored' &&
    scoreResult.score >= ratingMinScores.good &&
    scoreResult.seals.length > 0
  );
}

export function SealsSection({ product }: { product: Product }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = () => setIsSheetOpen(true);
  const { seals } = product.scoreResult;
  const note = [
    hasSealsDespiteRating(product) && t('product.seals.despiteRating'),
    describeMissingSeals(t, product),
  ]
    .filter(Boolean)
    .join(' ');

  const rowWidth = useWindowDimensions().width - 2 * spacing.screen;
  const sealSize = computeSealSize(rowWidth, seals.length);

  return (
    <View style={styles.section}>
      <SectionHeading title={t('product.seals.title')}>
        <TextButton variant="secondary" label={t('product.seals.why')} onPress={openSheet} />
      </SectionHeading>
      {seals.length > 0 && (
        <Touchable
          aria-label={seals.map((seal) => t(`common.seals.${seal}`)).join(', ')}
          onPress={openSheet}
          style={[styles.seals, note !== '' && styles.sealsAboveNote]}
        >
          {seals.map((seal) => (
            <SealGraphic key={seal} seal={seal} size={sealSize} />
          ))}
        </Touchable>
      )}
      {note !== '' && <AppText variant="secondary">{note}</AppText>}
      <SealSheet product={product} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The heading's 44 pt control already supplies the space above.
  section: { marginTop: -8 },
  seals: { flexDirection: 'row', flexWrap: 'wrap', gap: sealGap },
  sealsAboveNote: { marginBottom: 8 },
});
