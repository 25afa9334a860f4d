import type { LocationFix } from '@kelok/core';

import type { Clock } from '@/device/Clock';
import type { FixListener, LocationAccess, LocationProvider } from '@/device/LocationProvider';

import { createFix } from '../../test/fakes/locationFixes';
import type { PhoneStateStore } from './phoneState';

const DA_NANG = { lat: 16.0678, lng: 108.2208, altM: 6 };

export class FakeLocationProvider implements LocationProvider {
  isUpdating = false;
  private listener: FixListener | null = null;
  private lastFix: LocationFix | null = null;

  constructor(
    private readonly state: PhoneStateStore,
    private readonly clock: Clock,
  ) {}

  async getAccess(): Promise<LocationAccess> {
    return this.state.getState().locationAccess;
  }

  async requestAccess(): Promise<LocationAccess> {
    if ((await this.getAccess()) === 'undetermined')
      this.state.setState({ locationAccess: 'granted' });
    return this.getAccess();
  }

  async startUpdates(): Promise<void> {
    this.assertPermission();
    if (!this.state.getState().isForeground)
      throw new Error('cannot start a foreground service from the background');
    this.isUpdating = true;
  }

  async stopUpdates(): Promise<void> {
    this.isUpdating = false;
  }

  setFixListener(listener: FixListener): void {
    this.listener = listener;
  }

  async getLastKnownFix(): Promise<LocationFix | null> {
    this.assertPermission();
    return this.lastFix;
  }

  async getCurrentFix(): Promise<LocationFix> {
    this.assertPermission();
    if (!this.canLocate()) throw new Error('the current location is unavailable');
    this.lastFix = this.createStationaryFix();
    return this.lastFix;
  }

  createStationaryFix(): LocationFix {
    return createFix({ ...DA_NANG, ...this.lastFix, t: this.clock.now(), speedMs: 0 });
  }

  /** Moves the phone along `fixes`. With the screen locked, a batch repeats the previous fix. */
  async emitFixes(fixes: readonly LocationFix[]): Promise<void> {
    if (!this.canLocate() || fixes.length === 0) return;
    const repeatedFixes = this.lastFix && !this.state.getState().isForeground ? [this.lastFix] : [];
    this.lastFix = fixes.at(-1) ?? null;
    if (this.isUpdating) await this.listener?.([...fixes, ...repeatedFixes]);
  }

  private canLocate(): boolean {
    const { hasGpsSignal, locationAccess } = this.state.getState();
    return hasGpsSignal && (locationAccess === 'granted' || locationAccess === 'approximate');
  }

  private assertPermission(): void {
    const { locationAccess } = this.state.getState();
    if (locationAccess === 'denied' || locationAccess === 'undetermined') {
      throw new Error(`the location permission is ${locationAccess}`);
    }
  }
}
