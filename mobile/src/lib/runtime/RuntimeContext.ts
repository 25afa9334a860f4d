import { QueryClient } from '@tanstack/react-query';

import { ApiClient } from '@/api/ApiClient';
import type { DeviceServices } from '@/device/DeviceServices';
import { ChatSync } from '@/lib/chat/ChatSync';
import { EmergencyContactCache } from '@/lib/safety/EmergencyContactCache';
import { AccountFileStore } from '@/storage/AccountFileStore';

/** The parts of `AccountRuntime` that outbox operations and other code outside React use. */
export interface RuntimeContext {
  accountId: string;
  services: DeviceServices;
  api: ApiClient;
  queryClient: QueryClient;
  files: AccountFileStore;
  emergencyContacts: EmergencyContactCache;
  chat: ChatSync;
}
