import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProductRowSkeleton } from '../summary';

export function LoadingRows({ rowCount }: { rowCount: number }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.rows}>
      {Array.from({ length: rowCount }, (_, index) => (
        <ProductRowSkeleton key={index} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ rows: { gap: 10 } });
