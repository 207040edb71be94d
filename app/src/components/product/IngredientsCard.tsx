import type { Product } from '@pilas/core/api';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { alertAppearances } from '../summary';
import { AppText, Badge, Card, Divider, SectionLabel } from '../ui';
import { IngredientText } from './IngredientText';
import { SectionHeading } from './SectionHeading';

interface Props {
  product: Product;
  onOpenAdditive: (code: string) => void;
}

export function IngredientsCard({ product, onOpenAdditive }: Props) {
  const { t } = useTranslation();
  const { ingredientsText, allergenTags, traceTags, scoreDetails } = product;

  return (
    <Card>
      <SectionHeading title={t('product.ingredients.title')} />
      {Boolean(ingredientsText) && scoreDetails.isProvisional && (
        <AppText variant="secondary" color="highlight">
          {t('product.ingredients.unrecognized')}
        </AppText>
      )}
      {ingredientsText ? (
        <IngredientText text={ingredientsText} onOpenAdditive={onOpenAdditive} />
      ) : (
        <AppText color="textSecondary">{t('product.ingredients.missing')}</AppText>
      )}
      {allergenTags.length + traceTags.length > 0 && (
        <>
          <Divider />
          <SectionLabel>{t('product.ingredients.allergens')}</SectionLabel>
          <View style={styles.chips}>
            {allergenTags.map((allergen) => (
              <Badge
                key={allergen}
                label={t(`common.rules.${allergen}`)}
                color={alertAppearances.contains.color}
              />
            ))}
            {traceTags.map((allergen) => (
              <Badge
                key={allergen}
                label={t('product.ingredients.traceChip', {
                  name: t(`common.rules.${allergen}`).toLowerCase(),
                })}
                color={alertAppearances.traces.color}
              />
            ))}
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 } });
