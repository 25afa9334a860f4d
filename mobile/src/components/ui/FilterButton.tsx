import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { Icon } from './Icon';
import { SEARCH_FIELD_HEIGHT } from './SearchField';
import { Touchable } from './Touchable';
import { Typography } from './Typography';
import { useFieldBoxStyles } from './useFieldBoxStyles';

interface FilterButtonProps {
  /** The number of filters that differ from their defaults. */
  activeCount: number;
  onPress: () => void;
}

/** Opens a `FilterSheet`. It stands beside a `SearchField`. */
export function FilterButton({ activeCount, onPress }: FilterButtonProps): ReactNode {
  const { t } = useTranslation();
  const boxStyles = useFieldBoxStyles();
  const styles = useStyles();
  const isActive = activeCount > 0;
  return (
    <Touchable
      label={isActive ? t('filters.titleWithCount', { activeCount }) : t('filters.title')}
      onPress={() => onPress()}
      style={[boxStyles.box, styles.button, isActive && styles.active]}
    >
      <Icon name="sliders" size={18} color={isActive ? 'onAction' : 'text'} />
      {isActive && (
        <Typography variant="captionStrong" color="onAction">
          {activeCount}
        </Typography>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minWidth: SEARCH_FIELD_HEIGHT,
    minHeight: SEARCH_FIELD_HEIGHT,
    justifyContent: 'center',
    gap: SPACE.x1,
    paddingHorizontal: SPACE.x2,
  },
  active: { borderColor: colors.action, backgroundColor: colors.action },
}));
