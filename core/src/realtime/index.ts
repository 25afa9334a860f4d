export * from './socketEvents';
export * from './socketProtocol';
