import { startServerWithFakes } from '../../../dev/server/startServerWithFakes';

// A server process whose SMS gateway never answers.
await startServerWithFakes(
  { DATABASE_URL: process.env.DATABASE_URL, PORT: process.env.PORT },
  { smsSender: { sendSms: () => new Promise(() => console.log('attempt started')) } },
);
