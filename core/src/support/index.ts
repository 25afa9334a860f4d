export * from './supportContract';
