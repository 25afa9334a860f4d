import { QueryClient, useMutation, useQuery } from '@tanstack/react-query';
import axios from 'axios';
import type { ReactNode } from 'react';

import { GATEWAY_MODES } from '../../test/fakes/FakeSmsSender';
import { SentMessagesSection } from './SentMessagesSection';

const queryClient = new QueryClient();

export function SmsSection({ apiUrl }: { apiUrl: string }): ReactNode {
  const url = `${apiUrl}/dev/sms-gateway`;
  const gateway = useQuery(
    { queryKey: [url], queryFn: async () => (await axios.get<{ mode: string }>(url)).data },
    queryClient,
  );
  const update = useMutation(
    { mutationFn: (mode: string) => axios.put(url, { mode }), onSettled: () => gateway.refetch() },
    queryClient,
  );
  return (
    <>
      <section>
        <h2>SMS gateway</h2>
        <label>
          State
          <select
            value={gateway.data?.mode ?? 'up'}
            onChange={(event) => update.mutate(event.target.value)}
          >
            {GATEWAY_MODES.map((mode) => (
              <option key={mode}>{mode}</option>
            ))}
          </select>
        </label>
        {update.error && <p role="alert">{update.error.message}</p>}
      </section>
      <SentMessagesSection title="Sent SMS" url={`${apiUrl}/dev/sms`} />
    </>
  );
}
