import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useFormatter } from '@/hooks/useFormatter';
import { formatByteCount } from '@/i18n/formatByteCount';
import type { RegionItem } from '@/lib/maps/regionState';
import type { ColorRole } from '@/theme/colors';
import { CORNER, SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { DownloadProgress } from './DownloadProgress';
import { RegionActions } from './RegionActions';

export const REGION_TILE_SIZE = 48;

function useStatusLine({ region, installed, download }: RegionItem): {
  text: string;
  color: ColorRole;
  /** The line then belongs above the progress bar, where it has the full width. */
  isProgress?: boolean;
} {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const size = formatByteCount(formatter, region.byteCount);
  switch (download?.status) {
    case 'downloading':
    case 'waiting':
    case 'verifying':
    case 'paused': {
      const received = formatByteCount(formatter, download.receivedByteCount);
      return {
        text: t(`maps.statuses.${download.status}`, { received, size }),
        color: 'textSubtle',
        isProgress: true,
      };
    }
  }
  if (!installed) return { text: size, color: 'textSubtle' };
  return installed.checksum === region.checksum
    ? { text: t('maps.statuses.installed', { size }), color: 'statusOk' }
    : { text: t('maps.statuses.outdated', { size }), color: 'accent' };
}

export function RegionRow({ item }: { item: RegionItem }): ReactNode {
  const styles = useStyles();
  const status = useStatusLine(item);
  const { region, installed, download } = item;
  const statusLine = (
    <Typography variant="caption" color={status.color}>
      {status.text}
    </Typography>
  );
  const summary = (
    <>
      <View style={[styles.tile, installed && styles.installedTile]}>
        <Icon name="map" color={installed ? 'highlight' : 'textSubtle'} />
      </View>
      <View style={styles.text}>
        <Typography variant="subheading">{region.name}</Typography>
        {!status.isProgress && statusLine}
      </View>
    </>
  );
  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        {installed ? (
          <Touchable
            label={`${region.name}, ${status.text}`}
            onPress={() => router.push(`/settings/offline-maps/${region.id}`)}
            style={styles.summary}
          >
            {summary}
          </Touchable>
        ) : (
          <View style={styles.summary}>{summary}</View>
        )}
        <RegionActions {...item} />
      </View>
      {download && (
        <View style={styles.download}>
          {status.isProgress && statusLine}
          <DownloadProgress download={download} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    gap: SPACE.x3,
    paddingVertical: SPACE.x3,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  heading: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.x3 },
  text: { flex: 1, marginRight: SPACE.x2 },
  download: { gap: SPACE.x2 },
  tile: {
    width: REGION_TILE_SIZE,
    height: REGION_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.control,
    backgroundColor: colors.control,
  },
  installedTile: { backgroundColor: colors.ink },
}));
