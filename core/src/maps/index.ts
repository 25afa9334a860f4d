export * from './mapRegionContract';
export * from './selectMapRegion';
