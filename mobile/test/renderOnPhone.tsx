import { render, renderHook } from '@testing-library/react-native';

import { AccountProvider } from '@/components/shell/AccountProvider';
import { AppRuntimeContext } from '@/hooks/useAppRuntime';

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
