export * from './arrivalTime';
export * from './checkInContract';
export * from './trackingContract';
export * from './trail';
