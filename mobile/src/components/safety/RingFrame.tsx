import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const MIN_SIZE = 144;
const MAX_SIZE = 280;

/** A square for a ring. It takes the height that the rest of its column leaves. */
export function RingFrame({ children }: { children: (size: number) => ReactNode }): ReactNode {
  const [size, setSize] = useState(MIN_SIZE);
  return (
    <View
      style={styles.frame}
      onLayout={({ nativeEvent }) => setSize(Math.max(MIN_SIZE, nativeEvent.layout.height))}
    >
      <View style={[styles.square, { width: size, height: size }]}>{children(size)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    minHeight: MIN_SIZE,
    maxHeight: MAX_SIZE,
  },
  square: { position: 'absolute' },
});
