export * from './distance';
export * from './mapCamera';
export * from './polyline';
export * from './simplifyLine';
