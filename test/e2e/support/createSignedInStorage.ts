/** What a sign-in leaves in the preview's persisted stores and files. */
export function createSignedInStorage({ token, account }) {
  return {
    stores: {
      'fake-phone': { version: 0, state: { sessionToken: token } },
      'sign-up': { version: 1, state: { hasCompletedWelcome: true } },
    },
    files: { 'session.json': { version: 1, account, status: 'signedIn' } },
  };
}
