export * from './groupSchemas';
export * from './inviteCode';
