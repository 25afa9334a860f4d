import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Typography } from './Typography';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
}

export function FieldFrame({
  label,
  hint,
  error,
  children,
}: FieldFrameProps & { children: ReactNode }): ReactNode {
  return (
    <View style={styles.field}>
      <Typography variant="captionStrong">{label}</Typography>
      {children}
      {!!error && (
        <Typography variant="caption" color="statusError" role="alert">
          {error}
        </Typography>
      )}
      {!error && !!hint && (
        <Typography variant="caption" color="textSubtle">
          {hint}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
