export * from './accountContract';
export * from './age';
export * from './authContract';
export * from './dataExportContract';
export * from './language';
export * from './platformAuthContract';
