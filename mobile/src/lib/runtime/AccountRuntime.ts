import type { LocationFix } from '@kelok/core';
import type { QueryClient } from '@tanstack/react-query';

import { ApiClient, type ApiCredentials } from '@/api/ApiClient';
import { createQueryClient } from '@/api/createQueryClient';
import type { DeviceServices, DeviceStatus } from '@/device/DeviceServices';
import { ChatSync } from '@/lib/chat/ChatSync';
import { TrackingRuntime } from '@/lib/checkIn/TrackingRuntime';
import { PositionSharing } from '@/lib/events/PositionSharing';
import { syncEventQueries } from '@/lib/events/syncEventQueries';
import { subscribeToGroupEvents } from '@/lib/groups/groupCache';
import { logError } from '@/lib/logError';
import { OfflineMaps } from '@/lib/maps/OfflineMaps';
import { deleteAbandonedPhotos } from '@/lib/media/localPhotos';
import { NotificationClient } from '@/lib/notifications/NotificationClient';
import { Outbox } from '@/lib/outbox/Outbox';
import { OUTBOX_OPERATIONS } from '@/lib/outbox/outboxOperations';
import { RealtimeClient } from '@/lib/realtime/RealtimeClient';
import { RideRecorder } from '@/lib/recorder/RideRecorder';
import { finishInterruptedSave } from '@/lib/rides/queuedUploads';
import { EmergencyContactCache } from '@/lib/safety/EmergencyContactCache';
import { SafetyRuntime } from '@/lib/safety/SafetyRuntime';
import { AccountFileStore } from '@/storage/AccountFileStore';
import { DraftStore } from '@/storage/DraftStore';
import { persistQueryCache } from '@/storage/persistQueryCache';
import { RouteStorage } from '@/storage/RouteStorage';

function runStartupStep(description: string, step: () => Promise<void>): Promise<void> {
  return step().catch((error: unknown) => logError(`cannot ${description}`, error));
}

/** All that belongs to one account on this phone. It runs outside React and outlives a 401. */
export class AccountRuntime {
  readonly api: ApiClient;
  readonly chat: ChatSync;
  readonly files: AccountFileStore;
  readonly drafts: DraftStore;
  readonly queryClient: QueryClient = createQueryClient();
  readonly notifications: NotificationClient;
  readonly offlineMaps: OfflineMaps;
  readonly outbox: Outbox;
  readonly positionSharing: PositionSharing;
  readonly realtime: RealtimeClient;
  readonly recorder: RideRecorder;
  readonly routes: RouteStorage;
  readonly emergencyContacts: EmergencyContactCache;
  readonly safety: SafetyRuntime;
  readonly tracking: TrackingRuntime;
  private readonly subscriptions: (() => void)[] = [];

  constructor(
    readonly services: DeviceServices,
    readonly accountId: string,
    credentials: ApiCredentials,
  ) {
    // Each part receives this runtime, and may use in its constructor only the parts above it.
    this.api = new ApiClient(services.http, credentials);
    this.realtime = new RealtimeClient(services, credentials);
    this.files = new AccountFileStore(services.files, accountId);
    this.drafts = new DraftStore(accountId);
    this.outbox = new Outbox(this, OUTBOX_OPERATIONS);

    this.recorder = new RideRecorder(services, this.files);
    this.emergencyContacts = new EmergencyContactCache(this.files);
    this.safety = new SafetyRuntime(this);
    this.tracking = new TrackingRuntime(this);
    this.positionSharing = new PositionSharing(this);

    this.chat = new ChatSync(this);
    this.notifications = new NotificationClient(this);
    this.offlineMaps = new OfflineMaps(this);
    this.routes = new RouteStorage(this.files);
  }

  /** The recorder and safety start first, and no part's files can stop another part. */
  async open(): Promise<void> {
    await runStartupStep('restore the recording', () => this.recorder.restore());
    await this.emergencyContacts.restore();
    this.subscriptions.push(await this.safety.start(), await this.tracking.start());

    await runStartupStep('restore the unsent work', () => this.restoreUnsentWork());
    await runStartupStep('restore the offline maps', () => this.offlineMaps.restore());
    subscribeToGroupEvents(this.realtime, this.queryClient);
    this.subscriptions.push(
      ...(await this.positionSharing.restore()),
      ...syncEventQueries(this),
      await persistQueryCache(this.queryClient, this.files),
      this.services.status.subscribe((status, previous) =>
        this.handleStatusChange(status, previous),
      ),
    );
  }

  handleSessionStart(): void {
    this.outbox.setEnabled(true);
    this.realtime.setEnabled(true);
    this.notifications.start();
  }

  /** The recording and the outbox stay, for when the same rider signs in again. */
  handleSessionEnd(): void {
    this.outbox.setEnabled(false);
    this.realtime.setEnabled(false);
    this.notifications.stop();
    this.offlineMaps.pauseAllDownloads();
    this.queryClient.clear();
  }

  /** Fixes keep arriving while timers are held, so deadlines are checked here too. */
  async handleFixes(fixes: readonly LocationFix[]): Promise<void> {
    await this.recorder.handleFixes(fixes);
    this.outbox.sendDueEntries();
    this.realtime.checkDeadline();
    this.positionSharing.sendDuePosition();
  }

  async close(): Promise<void> {
    this.handleSessionEnd();
    for (const unsubscribe of this.subscriptions) unsubscribe();
    await this.services.location.stopUpdates();
  }

  private async restoreUnsentWork(): Promise<void> {
    await this.drafts.restore();
    await this.outbox.restore();
    await finishInterruptedSave(this.recorder, this.outbox);
    const unsentWork = [this.outbox.store.getState(), this.drafts.store.getState()];
    void runStartupStep('delete abandoned photos', () => deleteAbandonedPhotos(this, unsentWork));
  }

  private handleStatusChange(status: DeviceStatus, previous: DeviceStatus): void {
    this.realtime.updateConnection();
    const hasReconnected = status.isOnline && !previous.isOnline;
    const hasResumed = status.isForeground && !previous.isForeground;
    if (hasReconnected || hasResumed) this.outbox.sendAllEntries();
    if (hasResumed) {
      this.recorder
        .handleForeground()
        .catch((error: unknown) => logError('cannot restart location updates', error));
    }
  }
}
