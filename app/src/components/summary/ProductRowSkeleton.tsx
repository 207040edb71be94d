import { View } from 'react-native';
import { Skeleton } from '../ui';
import { useProductRowStyles } from './ProductRow';

export function ProductRowSkeleton() {
  const styles = useProductRowStyles();
  return (
    <View style={styles.row}>
      <Skeleton width={52} height={52} radius={12} />
      <View style={[styles.text, { gap: 8 }]}>
        <Skeleton width="80%" height={16} />
        <Skeleton width="50%" height={12} />
        <Skeleton width="35%" height={12} />
      </View>
      <Skeleton width={48} height={48} radius={24} />
    </View>
  );
}
