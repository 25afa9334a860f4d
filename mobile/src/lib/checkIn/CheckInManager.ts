import { checkInEndpoints, extendArrivalTime, type CheckIn } from '@kelok/core';
import { randomUUID } from 'expo-crypto';

import { i18n } from '@/i18n/i18n';
import { safetyQueryKeys } from '@/lib/safety/safetyQueryKeys';
import type { SafetyContext } from '@/lib/safety/SafetyRuntime';
import { FileBackedStore } from '@/storage/FileBackedStore';
import { showToast } from '@/store/toastStore';

import {
  convertToLocalCheckIn,
  createCheckInRequest,
  isConfirmed,
  localCheckInSchema,
  type LocalCheckIn,
} from './localCheckIn';
import type { RepeatedRequest } from './RequestRepeater';

/** The rider's one check-in. */
export class CheckInManager extends FileBackedStore<LocalCheckIn | null> {
  constructor(private readonly context: SafetyContext) {
    super(context.files, 'check-in.json', localCheckInSchema.nullable(), null);
  }

  armCheckIn(arriveByMs: number): void {
    this.setValue({
      id: randomUUID(),
      state: 'armed',
      revision: 1,
      arriveByMs,
      confirmed: null,
      hasRequestFailed: false,
    });
  }

  extendCheckIn(): void {
    const nowMs = this.context.services.clock.now();
    this.reviseCheckIn(({ arriveByMs }) => ({ arriveByMs: extendArrivalTime(arriveByMs, nowMs) }));
  }

  endCheckIn(state: 'arrived' | 'cancelled'): void {
    this.reviseCheckIn(() => ({ state }));
  }

  /** Takes over what another phone did, unless this one has a change to send or a result to show. */
  adoptServerState(serverCheckIn: CheckIn | null): void {
    const checkIn = this.getValue();
    if (checkIn && !isConfirmed(checkIn)) return;
    if (serverCheckIn || checkIn?.state === 'armed') {
      this.setValue(convertToLocalCheckIn(serverCheckIn));
    }
  }

  getRequest(): RepeatedRequest | null {
    const checkIn = this.getValue();
    if (!checkIn || isConfirmed(checkIn)) return null;
    return { key: `${checkIn.id}:${checkIn.revision}`, send: () => this.submitCheckIn(checkIn) };
  }

  private reviseCheckIn(getChanges: (checkIn: LocalCheckIn) => Partial<LocalCheckIn>): void {
    const checkIn = this.getValue();
    if (checkIn?.state !== 'armed') return;
    const revision = checkIn.revision + 1;
    this.setValue({ ...checkIn, ...getChanges(checkIn), revision, hasRequestFailed: false });
  }

  private async submitCheckIn(checkIn: LocalCheckIn): Promise<void> {
    const { api, services } = this.context;
    const body = createCheckInRequest(checkIn, services.clock.now());
    try {
      const reply = await api.call(checkInEndpoints.submit, { body });
      if (this.getValue() === checkIn) this.recordReply(reply);
    } catch (error) {
      if (this.getValue() === checkIn && !checkIn.hasRequestFailed) {
        this.setValue({ ...checkIn, hasRequestFailed: true });
      }
      throw error;
    }
  }

  private recordReply(reply: CheckIn): void {
    this.setValue(convertToLocalCheckIn(reply));
    if (!this.getValue()) showToast(i18n.t('checkIn.ended'));
    void this.context.queryClient.invalidateQueries({ queryKey: safetyQueryKeys.alerts });
  }
}
