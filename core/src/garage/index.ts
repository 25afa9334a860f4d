export * from './garageContract';
export * from './garageInput';
export * from './reminderStatus';
export * from './serviceSchemas';
