export * from './account';
export * from './contract';
export * from './geo';
export * from './gpx';
export * from './media';
export * from './moderation';
export * from './realtime';
export * from './rides';
