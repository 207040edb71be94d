import type { SealType } from '@pilas/core/scoring';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { fills } from '../../theme';
import { computeOctagonPoints } from './octagonPoints';

const octagonPoints = computeOctagonPoints(4);

/** One small octagon for each seal. The white outline separates it from the dark surface. */
export function SealDots({ seals, size = 15 }: { seals: SealType[]; size?: number }) {
  if (seals.length === 0) return null;
  return (
    <View aria-hidden style={styles.row}>
      {seals.map((seal) => (
        <Svg key={seal} width={size} height={size} viewBox="0 0 100 100">
          <Polygon points={octagonPoints} fill={fills.seal} stroke={fills.onSeal} strokeWidth={7} />
        </Svg>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 2 } });
