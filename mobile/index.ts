import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { AppRoot } from '@/AppRoot';
import { createNativeServices } from '@/device/native/createNativeServices';
import { defineNotificationTask } from '@/device/native/defineNotificationTask';
import { defineLocationTask } from '@/device/native/nativeLocation';
import { createAppRuntime } from '@/lib/runtime/createAppRuntime';
import { flushSafetyActivity } from '@/lib/safety/safetyActivity';

// These run at module scope: after process death the system starts a task with no React tree.
defineLocationTask();
const runtime = createAppRuntime(createNativeServices());
defineNotificationTask(async () => {
  await runtime.restoration;
  const { accountRuntime } = runtime.session.store.getState();
  if (accountRuntime) await flushSafetyActivity(accountRuntime);
});

registerRootComponent(() => createElement(AppRoot, { runtime }));
