import { FakeServerClock } from '../../test/fakes/FakeServerClock';
import { FakeSmsSender } from '../../test/fakes/FakeSmsSender';
import { FakeSmtpServer } from '../../test/fakes/FakeSmtpServer';
import { FakePushGateway } from './FakePushGateway';

export interface ServerFakes {
  clock: FakeServerClock;
  push: FakePushGateway;
  sms: FakeSmsSender;
  smtp: FakeSmtpServer;
}

export function createServerFakes(): ServerFakes {
  return {
    clock: new FakeServerClock(),
    push: new FakePushGateway(),
    sms: new FakeSmsSender(),
    smtp: new FakeSmtpServer(),
  };
}
