import { useMutation, useQuery } from '@tanstack/react-query';
import axios from 'axios';
import type { ReactNode } from 'react';

import { GATEWAY_MODES } from '../../test/fakes/FakeSmsSender';
import { PanelSelect } from './PanelSelect';

export function SmsSection({ apiUrl }: { apiUrl: string }): ReactNode {
  const url = `${apiUrl}/dev/sms-gateway`;
  const gateway = useQuery({
    queryKey: [url],
    queryFn: async () => (await axios.get<{ mode: string }>(url)).data,
  });
  const update = useMutation({
    mutationFn: (mode: string) => axios.put(url, { mode }),
    onSettled: () => gateway.refetch(),
  });
  return (
    <section>
      <h2>SMS gateway</h2>
      <PanelSelect
        label="State"
        options={GATEWAY_MODES}
        value={gateway.data?.mode ?? 'up'}
        onChange={update.mutate}
      />
      {update.error && <p role="alert">{update.error.message}</p>}
    </section>
  );
}
