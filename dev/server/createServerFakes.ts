import { FakeServerClock } from '../../test/fakes/FakeServerClock';
import { FakeSmsSender } from '../../test/fakes/FakeSmsSender';
import { FakeSmtpServer } from '../../test/fakes/FakeSmtpServer';
import { FakeIdentityProvider } from './FakeIdentityProvider';
import { FakePushGateway } from './FakePushGateway';

export interface ServerFakes {
  clock: FakeServerClock;
  identity: FakeIdentityProvider;
  push: FakePushGateway;
  sms: FakeSmsSender;
  smtp: FakeSmtpServer;
}

export function createServerFakes(): ServerFakes {
  return {
    clock: new FakeServerClock(),
    identity: new FakeIdentityProvider(),
    push: new FakePushGateway(),
    sms: new FakeSmsSender(),
    smtp: new FakeSmtpServer(),
  };
}
