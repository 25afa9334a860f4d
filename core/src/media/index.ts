export * from './mediaContract';
export * from './photoUrl';
