import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { createRowStyle } from './createRowStyle';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export interface ListRowProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  description?: string;
  /** A chevron unless given; null for a row that acts in place. */
  trailingIcon?: IconName | null;
  /** Makes the row one option of a choice. */
  isSelected?: boolean;
  isDestructive?: boolean;
}

export function ListRow({
  label,
  onPress,
  icon,
  description,
  trailingIcon = 'chevron-right',
  isSelected,
  isDestructive = false,
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const color = isDestructive ? 'statusError' : 'text';
  return (
    <Touchable
      label={description ? `${label}, ${description}` : label}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.row}
    >
      {icon && <Icon name={icon} size={20} color={color} />}
      <View style={styles.text}>
        <Typography variant="bodyStrong" color={color}>
          {label}
        </Typography>
        {!!description && (
          <Typography variant="caption" color="textSubtle">
            {description}
          </Typography>
        )}
      </View>
      {trailingIcon && (
        <Icon name={trailingIcon} size={20} color={isSelected ? 'accent' : 'textSubtle'} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { ...createRowStyle(colors), gap: SPACE.x4, minHeight: 56 },
  text: { flex: 1 },
}));
