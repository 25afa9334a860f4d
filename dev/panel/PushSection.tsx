import type { PushPayload } from '@kelok/core';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { FakeServices } from '../fakes/createFakeServices';
import { SentMessagesSection } from './SentMessagesSection';

interface SentPush {
  token: string;
  title: string;
  body: string;
  payload: PushPayload;
}

/** The newest pushes that the server has sent. One that went to this phone can be tapped. */
export function PushSection({ services }: { services: FakeServices }): ReactNode {
  const url = `${services.http.baseURL}/dev/pushes`;
  const pushToken = useStore(services.status, (state) => state.pushToken);

  function tapPush(payload: PushPayload): void {
    services.status.setState({ isForeground: true });
    services.notifier.emitResponse({ actionId: null, data: payload });
  }

  function renderPush({ token, title, body, payload }: SentPush): ReactNode {
    return (
      <>
        <b>{title}</b>
        {`\n${body}\n`}
        {token === pushToken ? (
          <button onClick={() => tapPush(payload)}>Tap on this phone</button>
        ) : (
          <i>To another phone</i>
        )}
      </>
    );
  }

  return <SentMessagesSection title="Sent pushes" url={url} renderMessage={renderPush} />;
}
