import '@/i18n/i18n';

import { notifyManager } from '@tanstack/react-query';
import { act, configure, render, renderHook } from '@testing-library/react-native';

import { AccountProvider } from '@/components/shell/AccountProvider';
import { AppRuntimeContext } from '@/hooks/useAppRuntime';

// The default of 1 s is too short on a busy machine.
configure({ asyncUtilTimeout: 15_000 });

// React Query notifies components through a timer, which can fire between a test's own act calls.
notifyManager.setNotifyFunction((notify) => act(notify));

function addProviders(phone, element) {
  return (
    <AppRuntimeContext value={phone.runtime}>
      <AccountProvider>{element}</AccountProvider>
    </AppRuntimeContext>
  );
}

export function renderOnPhone(phone, element) {
  return render(addProviders(phone, element));
}

export function renderHookOnPhone(phone, useHook) {
  return renderHook(useHook, { wrapper: ({ children }) => addProviders(phone, children) });
}
