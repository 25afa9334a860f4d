import { render } from '@testing-library/react-native';

import { AccountProvider } from '@/components/shell/AccountProvider';
import { AppRuntimeContext } from '@/hooks/useAppRuntime';

export function renderOnPhone(phone, element) {
  return render(
    <AppRuntimeContext value={phone.runtime}>
      <AccountProvider>{element}</AccountProvider>
    </AppRuntimeContext>,
  );
}
