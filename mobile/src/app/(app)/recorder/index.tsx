import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { GroupRideBanner } from '@/components/events/GroupRideBanner';
import { LocationProblemNotice } from '@/components/location/LocationProblemNotice';
import { LiveFigures } from '@/components/recorder/LiveFigures';
import { RecorderControls } from '@/components/recorder/RecorderControls';
import { RecorderMap } from '@/components/recorder/RecorderMap';
import { KeepAwake } from '@/components/ui/KeepAwake';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { useActiveRide } from '@/hooks/useActiveRide';
import { useLocationAccess } from '@/hooks/useLocation';
import { GUTTER, SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

export default function RecorderScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const ride = useActiveRide();
  const { problem } = useLocationAccess();
  const isInterrupted = ride?.status === 'interrupted';
  const hasNotice = problem !== null || isInterrupted || !!ride?.isStorageFull;

  return (
    <Page safeEdges="bottom">
      {ride?.status === 'recording' && <KeepAwake />}
      <RecorderMap ride={ride} />
      <GroupRideBanner />
      <View style={styles.panel}>
        <ScrollView alwaysBounceVertical={false}>
          {hasNotice && (
            <View style={styles.notices}>
              {problem && (
                <LocationProblemNotice problem={problem} reason={t('recorder.locationReason')} />
              )}
              {ride?.isStorageFull && (
                <Notice
                  tone="error"
                  icon="hard-drive"
                  title={t('recorder.storageFullTitle')}
                  message={t('recorder.storageFullMessage')}
                />
              )}
              {isInterrupted && (
                <Notice
                  tone="info"
                  icon="life-buoy"
                  title={t('recorder.interruptedTitle')}
                  message={t('recorder.interruptedMessage')}
                />
              )}
            </View>
          )}
          <LiveFigures ride={ride} showsSpeed={!hasNotice} />
        </ScrollView>
      </View>
      <RecorderControls />
    </Page>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The margin lays the footer's rule over the one beneath the figures.
  panel: { flexShrink: 1, marginBottom: -1 },
  notices: {
    gap: SPACE.x2,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACE.x4,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
}));
