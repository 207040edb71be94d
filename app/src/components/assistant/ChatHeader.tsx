import type { Product } from '@pilas/core/api';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeRating, describeScore, describeSealCount, getProductName } from '../../i18n/describeProduct';
import { useRootNavigation } from '../../navigation/routes';
import { defineStyles, ratingColors, spacing } from '../../theme';
import { ScoreDial } from '../summary';
import { AppText, IconButton } from '../ui';

interface Props {
  /** Absent when the product's History row is gone or unreadable. */
  product: Product | null;
  onOpenOptions: () => void;
}

/** Text in the header scales less than the chat, which needs the height when the keyboard is open. */
const maxFontScale = 1.2;

export function ChatHeader({ product, onOpenOptions }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const name = product ? getProductName(t, product) : t('assistant.title');
  const result = product?.scoreResult;

  return (
    <View style={styles.header}>
      <IconButton icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />
      <View
        accessible
        role="heading"
        aria-label={product ? `${name}, ${describeScore(t, product)}` : name}
        style={styles.product}
      >
        {result && <ScoreDial result={result} size={40} />}
        <View style={styles.text}>
          <AppText variant="label" numberOfLines={2} maxFontSizeMultiplier={maxFontScale} style={styles.name}>
            {name}
          </AppText>
          {result && (
            <AppText variant="secondary" maxFontSizeMultiplier={maxFontScale}>
              <AppText
                variant="secondary"
                color={result.status === 'scored' ? ratingColors[result.rating] : 'textSecondary'}
                maxFontSizeMultiplier={maxFontScale}
              >
                {describeRating(t, result)}
              </AppText>
              {` · ${describeSealCount(t, result)}`}
              {result.status === 'scored' &&
                product.scoreDetails.isProvisional &&
                ` · ${t('common.scoreStatus.provisional')}`}
            </AppText>
          )}
        </View>
      </View>
      <IconButton icon="ellipsis-horizontal" label={t('assistant.options.title')} onPress={onOpenOptions} />
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: spacing.screen,
    paddingVertical: 8,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  product: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
  text: { flex: 1 },
  name: { lineHeight: 19 },
}));
