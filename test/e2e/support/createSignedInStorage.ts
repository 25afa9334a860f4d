/** What a sign-in leaves in the preview's storage, as a Playwright `storageState`. */
export function createSignedInStorage(origin, { token, account }) {
  const persistedStores = {
    'fake-phone': { version: 0, state: { sessionToken: token } },
    'sign-up': { version: 1, state: { hasCompletedWelcome: true } },
  };
  const localStorage = Object.entries(persistedStores).map(([name, value]) => ({
    name,
    value: JSON.stringify(value),
  }));
  const sessionFile = {
    key: 'session.json',
    value: JSON.stringify({ version: 1, account, status: 'signedIn' }),
  };
  const stores = [{ name: 'keyval', autoIncrement: false, indexes: [], records: [sessionFile] }];
  const indexedDB = [{ name: 'keyval-store', version: 1, stores }];
  return { cookies: [], origins: [{ origin, localStorage, indexedDB }] };
}
