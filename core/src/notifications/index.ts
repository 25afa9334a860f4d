export * from './notificationContract';
export * from './notificationTexts';
export * from './notificationTypes';
