import type { SealType } from '@pilas/core/scoring';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { fills } from '../../theme';
import { computeOctagonPoints } from '../summary/octagonPoints';

/** The official wording, which stays in Spanish in every language. Font sizes are percentages of the seal. */
const sealLayouts: Record<SealType, { wording: string; fontSize: number }> = {
  sodium: { wording: 'EXCESO EN\nSODIO', fontSize: 12.5 },
  sugars: { wording: 'EXCESO EN\nAZÚCARES', fontSize: 12.5 },
  saturatedFat: { wording: 'EXCESO EN\nGRASAS\nSATURADAS', fontSize: 11.5 },
  transFat: { wording: 'EXCESO EN\nGRASAS\nTRANS', fontSize: 11.5 },
  sweeteners: { wording: 'CONTIENE\nEDULCORANTES', fontSize: 9.4 },
};

const outerPoints = computeOctagonPoints(1);
const innerPoints = computeOctagonPoints(6);

export function SealGraphic({ seal, size = 92 }: { seal: SealType; size?: number }) {
  const { t } = useTranslation();
  const { wording, fontSize } = sealLayouts[seal];
  const scale = size / 100;

  return (
    <View
      accessible
      role="img"
      aria-label={t(`common.seals.${seal}`)}
      style={[styles.seal, { width: size, height: size }]}
    >
      <Svg width={size} height={size} viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        <Polygon points={outerPoints} fill={fills.seal} stroke={fills.onSeal} strokeWidth={2} />
        <Polygon points={innerPoints} fill="none" stroke={fills.onSeal} strokeWidth={2} />
      </Svg>
      <Text
        allowFontScaling={false}
        style={[styles.wording, { fontSize: fontSize * scale, lineHeight: 14.5 * scale }]}
      >
        {wording}
      </Text>
      <Text allowFontScaling={false} style={[styles.ministry, { fontSize: 8 * scale, bottom: 13 * scale }]}>
        Minsalud
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  seal: { alignItems: 'center', justifyContent: 'center' },
  wording: { marginBottom: 4, color: fills.onSeal, fontWeight: '700', textAlign: 'center' },
  ministry: { position: 'absolute', color: fills.onSeal },
});
