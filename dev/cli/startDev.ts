import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';

import { runCommand } from '@kelok/server/runCommand';

import { SAMPLE_OPERATOR_ENVIRONMENT } from '../fakes/sampleOperator';
import { writeSampleRegion } from '../maps/writeSampleRegion';
import { seedDatabase } from '../seed/seedDatabase';
import { TEST_LOGINS, TEST_PASSWORD } from '../seed/testLogins';
import { createDatabaseIfMissing, getDatabaseUrl } from '../server/databases';
import { DATA_DIRECTORY } from '../server/dataDirectories';
import { startServerWithFakes } from '../server/startServerWithFakes';

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address ?? '127.0.0.1'
  );
}

function startExpo(isPhone: boolean, port: string, apiUrl: string): ChildProcess {
  const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  const options = isPhone ? ['mobile', '--dev-client'] : ['dev', '--localhost'];
  return spawn(process.execPath, [expoCliPath, 'start', ...options, '--port', port], {
    // Expo's interactive menu and QR code help only with a phone.
    stdio: [isPhone ? 'inherit' : 'ignore', 'inherit', 'inherit'],
    env: {
      ...SAMPLE_OPERATOR_ENVIRONMENT,
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: apiUrl,
    },
  });
}

runCommand(async () => {
  const isPhone = process.argv[2] === 'phone';
  const databaseUrl = getDatabaseUrl();
  const apiPort = process.env.PORT ?? '3000';
  const metroPort = process.env.METRO_PORT ?? '8081';
  const apiUrl = isPhone
    ? (process.env.EXPO_PUBLIC_API_URL ?? `http://${getLanAddress()}:${apiPort}`)
    : `http://127.0.0.1:${apiPort}`;

  const sampleRegionDirectory = join(DATA_DIRECTORY, 'maps');
  await writeSampleRegion(sampleRegionDirectory, 'Hai Van Pass');
  await createDatabaseIfMissing(databaseUrl);
  const server = await startServerWithFakes({
    DATABASE_URL: databaseUrl,
    HOST: isPhone ? '0.0.0.0' : '127.0.0.1',
    MAP_REGION_DIRECTORY: process.env.MAP_REGION_DIRECTORY ?? sampleRegionDirectory,
    PORT: apiPort,
    PUBLIC_URL: apiUrl,
  });
  await seedDatabase(server.context);

  console.log(
    [
      '',
      isPhone
        ? '  App       open it in your development build'
        : `  App       http://localhost:${metroPort}`,
      `  API       ${apiUrl} (reference: /openapi.json, sent e-mail: /dev/mail)`,
      ...TEST_LOGINS.map(({ email, description }) => `  Sign in   ${email} (${description})`),
      `  Password  ${TEST_PASSWORD}`,
      '',
    ].join('\n'),
  );

  const expo = startExpo(isPhone, metroPort, apiUrl);
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
  const [exitCode] = (await once(expo, 'exit')) as [number | null];
  await server.close();
  process.exit(exitCode ?? 0);
});
