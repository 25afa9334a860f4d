import { MAX_TAG_POST_COUNT, type TagSummary } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Section } from '@/components/ui/Section';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { openTag } from '@/lib/feed/openTag';
import { CORNER, SPACE, TARGET_SIZE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

interface TagResultsProps {
  title: string;
  tags: readonly TagSummary[];
}

/** Renders nothing without any tag. */
export function TagResults({ title, tags }: TagResultsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  if (tags.length === 0) return null;
  return (
    <Section title={title}>
      <View style={styles.chips}>
        {tags.map(({ tag, postCount }) => (
          <Touchable
            key={tag}
            label={`#${tag}, ${t('feed.postCount', { count: postCount })}`}
            onPress={() => openTag(tag)}
            style={styles.chip}
          >
            <Typography variant="bodyStrong" color="accent" numberOfLines={1} style={styles.tag}>
              {`#${tag}`}
            </Typography>
            <Typography variant="caption" color="textSubtle">
              {postCount < MAX_TAG_POST_COUNT ? postCount : `${MAX_TAG_POST_COUNT - 1}+`}
            </Typography>
          </Touchable>
        ))}
      </View>
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.x2 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.x2,
    maxWidth: '100%',
    minHeight: TARGET_SIZE.finger,
    paddingHorizontal: SPACE.x4,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: CORNER.pill,
    backgroundColor: colors.card,
  },
  tag: { flexShrink: 1 },
}));
