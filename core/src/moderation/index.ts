export * from './reportContract';
