import type { ScoreResult } from '@pilas/core/scoring';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { fontFamilies, ratingColors, useTheme } from '../../theme';
import { AppText } from '../ui';
import { computeDialArc } from './dialGeometry';

interface Props {
  result: ScoreResult;
  size?: number;
}

/** The static dial of lists. Its parent's accessibility label states the score. */
export function ScoreDial({ result, size = 48 }: Props) {
  const { colors } = useTheme();
  const { path, length, strokeWidth } = computeDialArc(size);
  const strokeProps = { d: path, strokeWidth, strokeLinecap: 'round', fill: 'none' } as const;
  const scored = result.status === 'scored' ? result : null;
  const color = scored ? ratingColors[scored.rating] : 'textSecondary';
  const missingScoreSymbol = result.status === 'incomplete' ? '?' : '–';

  return (
    <View aria-hidden style={[styles.dial, { width: size, height: size }]}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Path {...strokeProps} stroke={colors.border} />
        {scored && (
          <Path
            {...strokeProps}
            stroke={colors[color]}
            strokeDasharray={[(length * scored.score) / 100, length]}
          />
        )}
      </Svg>
      <AppText
        color={color}
        allowFontScaling={false}
        style={[styles.score, { fontSize: size * 0.35, lineHeight: size * 0.45 }]}
      >
        {scored?.score ?? missingScoreSymbol}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: 'center', justifyContent: 'center' },
  score: { fontFamily: fontFamilies.bold },
});
