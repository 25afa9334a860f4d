import type { PushPayload } from '@kelok/core';
import { QueryClient, useQuery } from '@tanstack/react-query';
import axios from 'axios';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { FakeServices } from '../fakes/createFakeServices';

const MAX_PUSH_COUNT = 5;
const queryClient = new QueryClient();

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
  const { data: pushes = [], error } = useQuery(
    {
      queryKey: [url],
      queryFn: async () => (await axios.get<SentPush[]>(url)).data,
      refetchInterval: 1500,
      networkMode: 'always',
    },
    queryClient,
  );

  function tapPush(payload: PushPayload): void {
    services.status.setState({ isForeground: true });
    services.notifier.emitResponse({ actionId: null, data: payload });
  }

  return (
    <section>
      <h2>Sent pushes</h2>
      {error && <p role="alert">{error.message}</p>}
      {pushes.length === 0 && <p>Nothing yet. Only a signed-in phone gets pushes.</p>}
      {pushes
        .slice(-MAX_PUSH_COUNT)
        .reverse()
        .map(({ token, title, body, payload }, index) => (
          <p key={index}>
            <b>{title}</b>
            {`\n${body}\n`}
            {token === pushToken ? (
              <button onClick={() => tapPush(payload)}>Tap on this phone</button>
            ) : (
              <i>To another phone</i>
            )}
          </p>
        ))}
    </section>
  );
}
