import type { ScoredResult } from '@pilas/core/explanation';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Easing,
  useAnimatedReaction,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { ScoreDial } from '../summary';
import { AppText } from '../ui';
import { Confetti } from './Confetti';

interface Props {
  result: ScoredResult;
  size: number;
  isCelebrated: boolean;
}

const sweepDurationMs = 900;

/** Sweeps and counts up to the score. With reduced motion it shows the score at once. */
export function AnimatedScoreDial({ result, size, isCelebrated }: Props) {
  const isMotionReduced = useReducedMotion();
  const animatedScore = useSharedValue(0);
  const [countedScore, setCountedScore] = useState(0);

  useEffect(() => {
    if (isMotionReduced) return;
    animatedScore.set(
      withTiming(result.score, { duration: sweepDurationMs, easing: Easing.out(Easing.quad) }),
    );
  }, [animatedScore, isMotionReduced, result.score]);

  useAnimatedReaction(
    () => Math.round(animatedScore.get()),
    (score, previousScore) => {
      if (score !== (previousScore ?? 0)) scheduleOnRN(setCountedScore, score);
    },
  );

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <ScoreDial result={{ ...result, score: isMotionReduced ? result.score : countedScore }} size={size} />
      <AppText variant="tab" color="textSecondary" allowFontScaling={false} isCentered style={styles.maximum}>
        /100
      </AppText>
      {isCelebrated && !isMotionReduced && countedScore === result.score && <Confetti radius={size * 0.68} />}
    </View>
  );
}

const styles = StyleSheet.create({ maximum: { position: 'absolute', left: 0, right: 0, bottom: 2 } });
