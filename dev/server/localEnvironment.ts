import { FAKE_IDENTITY_ENVIRONMENT } from './FakeIdentityProvider';

/** The server settings that development, tests and benchmarks have in common. */
export const LOCAL_ENVIRONMENT = {
  HOST: '127.0.0.1',
  SECRET_KEY: 'development-only-secret-key-0000',
  SUPPORT_EMAIL: 'support@kelok.test',
  APP_ID: FAKE_IDENTITY_ENVIRONMENT.APP_ID,
};
