export * from './chatContract';
export * from './chatEvents';
export * from './chatSchemas';
export * from './conversation';
