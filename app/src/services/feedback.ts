import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Haptics from 'expo-haptics';
import beepAsset from '../../assets/beep.wav';
import type { Vibration } from './types';

/** Sound and vibration are optional: a device without them must not fail the scan. */
function ignoreFeedbackError() {}

export function createBeepPlayer(): () => void {
  // mixWithOthers requests no audio focus, so the user's music keeps playing.
  setAudioModeAsync({ interruptionMode: 'mixWithOthers', playsInSilentMode: false }).catch(
    ignoreFeedbackError,
  );
  const player = createAudioPlayer(beepAsset);

  return () => {
    player
      .seekTo(0)
      .then(() => player.play())
      .catch(ignoreFeedbackError);
  };
}

const vibrationEffects: Record<Vibration, () => Promise<void>> = {
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  selection: () => Haptics.selectionAsync(),
};

export function vibrate(vibration: Vibration): void {
  vibrationEffects[vibration]().catch(ignoreFeedbackError);
}
