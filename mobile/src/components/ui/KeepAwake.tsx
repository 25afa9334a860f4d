import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the screen on while it is mounted. */
export function KeepAwake(): null {
  // Android rejects the release when the activity is already gone, which is harmless.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
