export * from './eventContract';
export * from './eventSchemas';
export * from './groupRideEvents';
export * from './liveRide';
