import { formatInviteCode } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Typography } from '@/components/ui/Typography';
import { useRegenerateCodeMutation } from '@/hooks/queries/useInviteCodes';
import { useServices } from '@/hooks/useAppRuntime';
import { useErrorToast } from '@/hooks/useErrorText';
import type { GroupDetail } from '@/lib/groups/pendingGroups';
import { requestConfirmation } from '@/store/confirmationStore';
import { CORNER, GUTTER, SPACE } from '@/theme/metrics';
import { useIsNarrowScreen } from '@/theme/useIsNarrowScreen';
import { createThemedStyles } from '@/theme/useTheme';

export function InviteCodeCard({ group }: { group: GroupDetail }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrow = useIsNarrowScreen();
  const showError = useErrorToast();
  const { shareSheet } = useServices();
  const regeneration = useRegenerateCodeMutation(group.id);
  if (!group.invite) return null;

  const code = formatInviteCode(group.invite.code);
  const sharedText = t('groups.code.sharedText', { name: group.name, url: group.invite.url, code });

  async function confirmRegeneration(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('groups.code.regenerateTitle'),
      message: t('groups.code.regenerateMessage'),
      confirmLabel: t('groups.code.regenerate'),
    });
    if (isConfirmed) regeneration.mutate(undefined, { onError: showError });
  }

  return (
    <View style={styles.container}>
      <View style={styles.card}>
        <Typography variant="label" color="onInkSubtle" align="center">
          {t('groups.code.label')}
        </Typography>
        <Typography
          selectable
          variant={isNarrow ? 'figure' : 'title'}
          color="onInk"
          align="center"
          style={styles.code}
        >
          {code}
        </Typography>
        <Typography variant="caption" color="onInkSubtle" align="center">
          {t('groups.code.audience')}
        </Typography>
        <ActionButton
          label={t('groups.code.share')}
          icon="share"
          appearance="highlighted"
          onPress={() => shareSheet.shareText(sharedText).catch(showError)}
          style={styles.share}
        />
      </View>
      {group.membership?.role === 'admin' && (
        <ActionButton
          label={t('groups.code.regenerate')}
          icon="refresh-cw"
          appearance="link"
          size="compact"
          isBusy={regeneration.isPending}
          onPress={confirmRegeneration}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: SPACE.x1, paddingHorizontal: GUTTER, paddingTop: SPACE.x3 },
  card: {
    gap: SPACE.x1,
    padding: GUTTER,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: CORNER.card,
    backgroundColor: colors.ink,
  },
  code: { letterSpacing: 3 },
  share: { marginTop: SPACE.x3 },
}));
