import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { AppRuntimeContext } from '@/hooks/useAppRuntime';
import type { AppRuntime } from '@/lib/runtime/createAppRuntime';

const routes = require.context('./app');

export function AppRoot({ runtime }: { runtime: AppRuntime }): ReactNode {
  return (
    <AppRuntimeContext value={runtime}>
      <ExpoRoot context={routes} />
    </AppRuntimeContext>
  );
}
