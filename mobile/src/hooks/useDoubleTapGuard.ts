import { useEffect, useState } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 600;

/**
 * Returns a style that makes a view ignore taps just after it is mounted. A glove often taps twice,
 * and the second tap would press the button that has replaced the first.
 */
export function useDoubleTapGuard(): StyleProp<ViewStyle> {
  const [acceptsTaps, setAcceptsTaps] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setAcceptsTaps(true), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, []);
  return !acceptsTaps && styles.inert;
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
});
