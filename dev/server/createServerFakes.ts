import { FakeServerClock } from '../../test/fakes/FakeServerClock';
import { FakeSmtpServer } from '../../test/fakes/FakeSmtpServer';

export interface ServerFakes {
  clock: FakeServerClock;
  smtp: FakeSmtpServer;
}

export function createServerFakes(): ServerFakes {
  return {
    clock: new FakeServerClock(),
    smtp: new FakeSmtpServer(),
  };
}
