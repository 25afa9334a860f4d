import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme/metrics';

import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';
import { useFieldBoxStyles } from './useFieldBoxStyles';

interface PickerFieldProps extends FieldFrameProps {
  value: string | null;
  placeholder?: string;
  icon: IconName;
  onPress: () => void;
}

/** A field whose value is chosen in a picker or a sheet. */
export function PickerField({
  value,
  placeholder,
  icon,
  onPress,
  ...frameProps
}: PickerFieldProps): ReactNode {
  const boxStyles = useFieldBoxStyles();
  const text = value ?? placeholder;
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        label={`${frameProps.label}: ${text}`}
        onPress={onPress}
        style={[boxStyles.box, !!frameProps.error && boxStyles.invalid, styles.box]}
      >
        <Typography variant="input" color={value ? 'text' : 'textSubtle'} style={styles.value}>
          {text}
        </Typography>
        <Icon name={icon} size={20} color="textSubtle" />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: SPACE.x4, gap: SPACE.x2 },
  value: { flex: 1 },
});
