import { FakeServerClock } from '../../test/fakes/FakeServerClock';
import { FakeSmtpServer } from '../../test/fakes/FakeSmtpServer';
import { FakePushGateway } from './FakePushGateway';

export interface ServerFakes {
  clock: FakeServerClock;
  push: FakePushGateway;
  smtp: FakeSmtpServer;
}

export function createServerFakes(): ServerFakes {
  return {
    clock: new FakeServerClock(),
    push: new FakePushGateway(),
    smtp: new FakeSmtpServer(),
  };
}
