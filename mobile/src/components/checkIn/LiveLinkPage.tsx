import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HomeZonePrompt } from '@/components/privacyZones/HomeZonePrompt';
import { ActionButton } from '@/components/ui/ActionButton';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Icon } from '@/components/ui/Icon';
import { StatusCard } from '@/components/ui/StatusCard';
import { Typography } from '@/components/ui/Typography';
import { useShareLinkMutation, useTrackingLink } from '@/hooks/queries/useCheckIn';
import { useAccountRuntime } from '@/hooks/useAccount';
import { getLinkStatus } from '@/lib/checkIn/TrackingLinkManager';
import { CORNER, SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { LINK_APPEARANCES } from './statusAppearances';
import { TrackingPage } from './TrackingPage';

const FACTS = [
  { name: 'content', icon: 'map-pin' },
  { name: 'zones', icon: 'eye-off' },
  { name: 'expiry', icon: 'clock' },
] as const;

export function LiveLinkPage(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tracking } = useAccountRuntime();
  const link = useTrackingLink();
  const sharing = useShareLinkMutation();
  const status = getLinkStatus(link);

  const footer = status !== 'ending' && (
    <>
      {sharing.error && <ErrorNotice error={sharing.error} />}
      <View style={styles.buttons}>
        <ActionButton
          label={t('checkIn.link.share')}
          icon={link ? undefined : 'share-2'}
          size="glove"
          isBusy={sharing.isPending}
          onPress={sharing.mutate}
          style={styles.fill}
        />
        {link && (
          <ActionButton
            label={t('checkIn.link.revoke')}
            appearance="outlined"
            size="glove"
            onPress={() => tracking.link.endLink('revoked')}
            style={styles.fill}
          />
        )}
      </View>
    </>
  );
  return (
    <TrackingPage key={status} title={t('checkIn.link.title')} footer={footer}>
      <StatusCard
        {...LINK_APPEARANCES[status]}
        title={t(`checkIn.link.${status}.title`)}
        message={t(`checkIn.link.${status}.message`)}
      />
      {status === 'on' && (
        <View style={styles.address}>
          <Typography variant="caption" color="textSubtle" selectable>
            {link?.url}
          </Typography>
        </View>
      )}
      <HomeZonePrompt />
      {FACTS.map(({ name, icon }) => (
        <View key={name} style={styles.fact}>
          <Icon name={icon} size={20} color="accent" />
          <Typography style={styles.fill}>{t(`checkIn.link.facts.${name}`)}</Typography>
        </View>
      ))}
    </TrackingPage>
  );
}

const useStyles = createThemedStyles((colors) => ({
  address: {
    padding: SPACE.x3,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: CORNER.control,
  },
  fact: { flexDirection: 'row', alignItems: 'center', gap: SPACE.x4, paddingTop: SPACE.x1 },
  buttons: { flexDirection: 'row', gap: SPACE.x3 },
  fill: { flex: 1 },
}));
