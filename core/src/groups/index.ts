export * from './groupContract';
export * from './groupSchemas';
export * from './inviteCode';
export * from './memberActions';
export * from './membershipContract';
