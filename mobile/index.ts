import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { AppRoot } from '@/AppRoot';
import { createNativeServices } from '@/device/native/createNativeServices';
import { defineLocationTask } from '@/device/native/nativeLocation';
import { createAppRuntime } from '@/lib/runtime/createAppRuntime';

// Both run at module scope: after process death the system starts the task with no React tree.
defineLocationTask();
const runtime = createAppRuntime(createNativeServices());

registerRootComponent(() => createElement(AppRoot, { runtime }));
