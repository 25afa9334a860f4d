import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CORNER, SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, isChecked, onChange }: CheckboxProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <View style={[styles.box, isChecked && styles.checked]}>
        {isChecked && <Icon name="check" size={17} color="onAction" />}
      </View>
      <Typography style={styles.label}>{label}</Typography>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.x3,
    minHeight: 52,
    paddingVertical: SPACE.x2,
  },
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
    borderRadius: CORNER.small,
  },
  checked: { backgroundColor: colors.action, borderColor: colors.action },
  label: { flexShrink: 1 },
}));
