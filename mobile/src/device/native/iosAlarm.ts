import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { Vibration } from 'react-native';

import alarmSound from '../../../modules/kelok-safety/android/src/main/res/raw/crash_alarm.wav';
import type { Alarm } from '../SafetyDevices';

/** On iOS the values are the pauses between pulses of a fixed length. */
const VIBRATION_PATTERN_MS = [0, 1000];

let player: AudioPlayer | null = null;

export const iosAlarm: Alarm = {
  async startAlarm() {
    // expo-haptics does nothing in the background.
    Vibration.vibrate(VIBRATION_PATTERN_MS, true);
    // iOS lets a background app start audio only in a session that mixes with others.
    await setAudioModeAsync({
      shouldPlayInBackground: true,
      playsInSilentMode: true,
      interruptionMode: 'duckOthers',
    });
    player ??= createAudioPlayer(alarmSound);
    player.loop = true;
    player.play();
  },

  async stopAlarm() {
    Vibration.cancel();
    player?.pause();
  },
};
