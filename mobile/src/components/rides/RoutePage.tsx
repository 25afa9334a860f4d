import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton } from '@/components/ui/BackButton';
import { Page } from '@/components/ui/Page';
import { Skeleton } from '@/components/ui/Skeleton';
import { GUTTER, SPACE } from '@/theme/metrics';

const MAP_HEIGHT_RATIO = 0.38;

export function useRouteMapHeight(): number {
  return Math.round(useWindowDimensions().height * MAP_HEIGHT_RATIO);
}

export function RouteSkeleton(): ReactNode {
  const mapHeight = useRouteMapHeight();
  return (
    <>
      <Skeleton height={mapHeight} borderRadius={0} />
      <View style={styles.skeletonBody}>
        <Skeleton width="35%" height={12} />
        <Skeleton width="65%" height={28} />
        <Skeleton height={150} />
      </View>
    </>
  );
}

/** A page that starts with a full-bleed map, with Back and `actions` floating over it. */
export function RoutePage({
  actions,
  children,
}: {
  actions?: ReactNode;
  children: ReactNode;
}): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Page safeEdges="bottom">
      <View style={[styles.topBar, { top: insets.top + SPACE.x3 }]}>
        <BackButton appearance="floating" />
        <View style={styles.actions}>{actions}</View>
      </View>
      {children}
    </Page>
  );
}

const styles = StyleSheet.create({
  topBar: {
    position: 'absolute',
    zIndex: 1,
    left: SPACE.x4,
    right: SPACE.x4,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  actions: { flexDirection: 'row', gap: SPACE.x2 },
  skeletonBody: { padding: GUTTER, gap: SPACE.x3 },
});
