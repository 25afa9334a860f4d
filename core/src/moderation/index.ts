export * from './moderationContract';
export * from './reportContract';
export * from './sanctions';
