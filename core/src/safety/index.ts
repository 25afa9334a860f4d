export * from './alertContract';
export * from './alertText';
export * from './ambulanceNumber';
export * from './crashDetector';
export * from './emergencyContactContract';
export type { MotionSample } from './motionWindow';
export * from './phoneNumber';
