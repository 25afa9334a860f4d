import type { LocationFix } from '@kelok/core';

export type LocationProblem = 'denied' | 'approximate' | 'disabled';
export type LocationAccess = 'granted' | 'undetermined' | LocationProblem;

/** The system may suspend the app as soon as the returned promise settles. */
export type FixListener = (fixes: LocationFix[]) => Promise<void>;

export interface LocationProvider {
  getAccess(): Promise<LocationAccess>;
  /** Shows the system prompt if the system still allows one. */
  requestAccess(): Promise<LocationAccess>;
  /** Needs the foreground. `notification` is the text of Android's foreground service. */
  startUpdates(notification: { title: string; body: string }): Promise<void>;
  stopUpdates(): Promise<void>;
  /** Batches can overlap, repeat, arrive late and be out of order. */
  setFixListener(listener: FixListener): void;
  /** Needs the permission. Returns null when the system has no cached position. */
  getLastKnownFix(): Promise<LocationFix | null>;
  /** Needs the permission, and can take a long time with no view of the sky. */
  getCurrentFix(): Promise<LocationFix>;
}
