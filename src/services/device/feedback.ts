import { mapValues, once } from 'es-toolkit';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import duplicate from '../../../assets/sounds/duplicate.wav';
import added from '../../../assets/sounds/added.wav';
import refused from '../../../assets/sounds/refused.wav';

export type Signal = 'added' | 'duplicate' | 'refused';

export interface Feedback {
  beep(signal: Signal): Promise<void>;
  vibrate(signal: Signal): Promise<void>;
}

const SIGNALS = {
  added: { sound: added, vibration: NotificationFeedbackType.Success },
  duplicate: { sound: duplicate, vibration: NotificationFeedbackType.Warning },
  refused: { sound: refused, vibration: NotificationFeedbackType.Error },
};

export function createFeedback(): Feedback {
  // The beep has its own switch in Settings, and must not stop the seller's music.
  const prepare = once(() =>
    setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }),
  );
  // Loaded now, so that the first scan's beep is not late.
  const players = mapValues(SIGNALS, ({ sound }) => createAudioPlayer(sound));
  return {
    async beep(signal) {
      await prepare();
      await players[signal].seekTo(0);
      players[signal].play();
    },
    vibrate: (signal) => notificationAsync(SIGNALS[signal].vibration),
  };
}
