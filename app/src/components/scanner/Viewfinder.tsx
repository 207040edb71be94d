import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { fills } from '../../theme';

const frameAspectRatio = 1.6;

export function Viewfinder() {
  const { width: windowWidth } = useWindowDimensions();
  const width = Math.min(320, windowWidth * 0.76);
  const height = width / frameAspectRatio;
  const isMotionReduced = useReducedMotion();

  // The line's position, from -1 at the top to 1 at the bottom.
  const linePosition = useSharedValue(0);
  useEffect(() => {
    if (isMotionReduced) return;
    linePosition.set(-1);
    linePosition.set(
      withRepeat(withTiming(1, { duration: 1500, easing: Easing.inOut(Easing.sin) }), -1, true),
    );
  }, [isMotionReduced, linePosition]);
  const lineStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: linePosition.get() * height * 0.36 }],
  }));

  return (
    <View aria-hidden style={[styles.frame, { width, height }]}>
      <Animated.View style={[styles.line, lineStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexShrink: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 24,
    borderWidth: 3,
    borderColor: fills.selected,
  },
  line: {
    height: 3,
    marginHorizontal: 16,
    borderRadius: 2,
    backgroundColor: fills.decoration,
    boxShadow: `0 0 12px ${fills.decoration}`,
  },
});
