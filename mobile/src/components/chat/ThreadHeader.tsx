import type { Conversation } from '@kelok/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BackButton } from '@/components/ui/BackButton';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useIsMuted } from '@/hooks/queries/useThreads';
import { useTypingUsernames } from '@/hooks/useTyping';
import { openRiderProfile } from '@/lib/riders/openRiderProfile';
import { SPACE, TARGET_SIZE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { ThreadAvatar } from './ThreadAvatar';
import { ThreadMenuButton } from './ThreadMenuButton';
import { useThreadTitle } from './useThreadTitle';

export function ThreadHeader({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { thread } = conversation;
  const { peer, group } = thread;
  const title = useThreadTitle(thread);
  const isMuted = useIsMuted(thread);
  const typingUsernames = useTypingUsernames(thread.id);
  const isTyping = typingUsernames.length > 0;
  const typingNames = peer ? '' : typingUsernames.join(', ');
  const typingText = `${typingNames} ${t('chat.typing')}`.trim();

  function openSubject(): void {
    if (peer) openRiderProfile(peer.id);
    if (group) router.push(`/group/${group.id}`);
  }

  return (
    <View style={styles.header}>
      <BackButton />
      <Touchable
        label={isTyping ? `${title}, ${typingText}` : title}
        onPress={openSubject}
        style={styles.identity}
      >
        <ThreadAvatar thread={thread} size={40} />
        <View aria-live="polite" style={styles.titles}>
          <Typography variant="bodyStrong" role="heading" numberOfLines={1}>
            {title}
          </Typography>
          {isTyping && (
            <View style={styles.typing}>
              {typingNames !== '' && (
                <Typography
                  variant="caption"
                  color="accent"
                  numberOfLines={1}
                  style={styles.typingNames}
                >
                  {typingNames}
                </Typography>
              )}
              <Typography variant="caption" color="accent">
                {t('chat.typing')}
              </Typography>
            </View>
          )}
          {isMuted && !isTyping && (
            <Typography variant="caption" color="textSubtle">
              {t('chat.muted')}
            </Typography>
          )}
        </View>
      </Touchable>
      <ThreadMenuButton
        thread={thread}
        isPeerBlocked={conversation.sendRestriction === 'blocked_by_viewer'}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.x1,
    minHeight: 66,
    padding: SPACE.x2,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  identity: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.x3,
    minHeight: TARGET_SIZE.finger,
  },
  titles: { flex: 1 },
  typing: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.x1 },
  typingNames: { flexShrink: 1 },
}));
