import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { RiderAvatar } from '@/components/riders/RiderAvatar';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useRiderSearchQuery } from '@/hooks/queries/useRiders';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { CORNER, GUTTER, SPACE, TARGET_SIZE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

const SEARCH_DELAY_MS = 150;

export interface MentionSuggestionsProps {
  prefix: string;
  onSelect: (username: string) => void;
}

/** One row, so that it fits above a keyboard. It extends over its parent's gutters. */
export function MentionSuggestions({ prefix, onSelect }: MentionSuggestionsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { data = [] } = useRiderSearchQuery(useDebouncedValue(prefix, SEARCH_DELAY_MS));
  // The results can be those of an earlier prefix: offline, they are the stored followed riders.
  const riders = data.filter(({ username }) => username.includes(prefix));
  if (riders.length === 0) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {riders.map((rider) => (
        <Touchable
          key={rider.id}
          label={t('feed.mentionRider', { username: rider.username })}
          onPress={() => onSelect(rider.username)}
          style={styles.chip}
        >
          <RiderAvatar rider={rider} size={32} />
          <Typography variant="captionStrong">{rider.username}</Typography>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
  chips: { gap: SPACE.x2, paddingHorizontal: GUTTER },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.x2,
    minHeight: TARGET_SIZE.finger,
    paddingLeft: 6,
    paddingRight: SPACE.x4,
    borderRadius: CORNER.pill,
    backgroundColor: colors.control,
  },
}));
