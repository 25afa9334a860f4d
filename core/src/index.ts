export * from './account';
export * from './contract';
export * from './geo';
export * from './gpx';
export * from './moderation';
export * from './rides';
