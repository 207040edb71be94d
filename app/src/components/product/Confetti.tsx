import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { fills } from '../../theme';

const burstDurationMs = 900;
const pieceColors = [fills.excellent, fills.highlight, fills.decoration];
const pieceAngles = Array.from({ length: 12 }, (_, index) => index * 30);

/** One burst of pieces from the center of the parent out to `radius`. */
export function Confetti({ radius }: { radius: number }) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: burstDurationMs, easing: Easing.out(Easing.cubic) }));
  }, [progress]);
  const burstStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.2, 0.85, 1], [0, 1, 1, 0]),
    transform: [
      { scale: interpolate(progress.get(), [0, 1], [0.6, 1]) },
      { rotate: `${progress.get() * 20}deg` },
    ],
  }));

  return (
    <Animated.View testID="confetti" style={[StyleSheet.absoluteFill, styles.burst, burstStyle]}>
      {pieceAngles.map((angle, index) => (
        <View
          key={angle}
          style={[
            styles.piece,
            {
              backgroundColor: pieceColors[index % pieceColors.length],
              transform: [{ rotate: `${angle}deg` }, { translateY: -radius + (index % 2) * 8 }],
            },
          ]}
        />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  burst: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  piece: { position: 'absolute', width: 5, height: 10, borderRadius: 2.5 },
});
