export * from './relationshipContract';
export * from './riderContract';
