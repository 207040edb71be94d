import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { defineStyles, radii } from '../../theme';
import { AppText, Icon } from '../ui';

export function BarcodeLabel({ barcode }: { barcode: string }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View accessible aria-label={t('contribute.notFound.barcode', { barcode })} style={styles.label}>
      <Icon name="barcode-outline" color="textSecondary" />
      <AppText selectable variant="number" maxFontSizeMultiplier={1.6}>
        {barcode}
      </AppText>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  label: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceRaised,
  },
}));
