export * from './alertContract';
export * from './alertText';
export * from './ambulanceNumber';
export * from './countries';
export * from './crashDetector';
export * from './emergencyContactContract';
export * from './localTime';
export type { MotionSample } from './motionWindow';
export * from './phoneNumber';
