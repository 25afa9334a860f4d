export * from './achievements';
export * from './profileContract';
