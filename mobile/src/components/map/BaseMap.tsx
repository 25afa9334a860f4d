import { selectMapRegion, type MapRegion } from '@kelok/core';
import type { ReactNode } from 'react';

import type { MapRendererProps } from '@/device/MapRenderer';
import { useInstalledRegions } from '@/hooks/queries/useMapRegions';
import { useServices } from '@/hooks/useAppRuntime';
import { useDebouncedIsOnline } from '@/hooks/useDebouncedIsOnline';

import { GridMap } from './GridMap';
import { RegionMap } from './RegionMap';

/** Chooses one renderer: Google's when online, else a downloaded region in view, else the grid. */
export function BaseMap({
  region,
  ...mapProps
}: MapRendererProps & { region?: MapRegion }): ReactNode {
  const { OnlineMap } = useServices().maps;
  const isOnline = useDebouncedIsOnline();
  const installedRegions = useInstalledRegions();
  if (!region && isOnline && OnlineMap) return <OnlineMap {...mapProps} />;

  const visibleRegion = region ?? selectMapRegion(installedRegions, mapProps.camera, mapProps.size);
  return visibleRegion ? (
    <RegionMap {...mapProps} region={visibleRegion} />
  ) : (
    <GridMap {...mapProps} />
  );
}
