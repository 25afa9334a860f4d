export * from './bounds';
export * from './distance';
export * from './mapCamera';
export * from './polyline';
export * from './simplifyLine';
export * from './snapPosition';
export * from './towns';
export * from './townSearch';
