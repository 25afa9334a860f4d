import { createMediaStorage } from '@kelok/server/adapters/createMediaStorage';
import { SmtpMailSender } from '@kelok/server/adapters/SmtpMailSender';
import { parseConfig, type Environment } from '@kelok/server/config';
import type { ServerDependencies } from '@kelok/server/context';
import { createServer, type KelokServer } from '@kelok/server/createServer';
import { createLogger } from '@kelok/server/logger';

import { createDevRouter } from './createDevRouter';
import { createGroupRideRouter } from './createGroupRideRouter';
import { createServerFakes, type ServerFakes } from './createServerFakes';
import { getMediaDirectory } from './dataDirectories';
import { FAKE_IDENTITY_ENVIRONMENT } from './FakeIdentityProvider';
import { LOCAL_ENVIRONMENT } from './localEnvironment';

export interface ServerWithFakes extends KelokServer {
  url: string;
  fakes: ServerFakes;
}

/** The real server with stand-ins for its gateways; for development, tests and benchmarks. */
export async function startServerWithFakes(
  environment: Environment & { DATABASE_URL: string },
  overrides: Partial<ServerDependencies> = {},
): Promise<ServerWithFakes> {
  const fakes = createServerFakes();
  const config = parseConfig({
    ...LOCAL_ENVIRONMENT,
    ...FAKE_IDENTITY_ENVIRONMENT,
    PORT: '0',
    PUBLIC_URL: 'http://127.0.0.1',
    LOG_LEVEL: 'warn',
    ...environment,
  });
  const devRouter = createDevRouter(fakes);
  const server = await createServer({
    config,
    logger: createLogger(config.LOG_LEVEL),
    clock: fakes.clock,
    middleware: devRouter,
    mediaStorage: createMediaStorage({ MEDIA_DIRECTORY: getMediaDirectory(config.DATABASE_URL) }),
    smsSender: fakes.sms,
    mailSender: new SmtpMailSender({
      SMTP_URL: await fakes.smtp.start(),
      MAIL_FROM: 'Kelok <hello@kelok.test>',
    }),
    identityProviders: fakes.identity.createProviders(),
    pushGateway: fakes.push,
    ...overrides,
  });
  // The system chooses the port, so the URL is known only once the server listens.
  const url = `http://127.0.0.1:${server.port}`;
  if (!environment.PUBLIC_URL) config.PUBLIC_URL = url;
  devRouter.use(createGroupRideRouter(server.context));
  return {
    ...server,
    url,
    fakes,
    async close() {
      await server.close();
      await fakes.smtp.close();
    },
  };
}
