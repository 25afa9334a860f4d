import { QueryClient, useQuery } from '@tanstack/react-query';
import axios from 'axios';
import type { ReactNode } from 'react';

const MAX_MESSAGE_COUNT = 5;
const queryClient = new QueryClient();

interface SentMessage {
  to: string;
  text: string;
}

/** The newest messages that one of the server's fake gateways has received. */
export function SentMessagesSection({ title, url }: { title: string; url: string }): ReactNode {
  const { data: messages = [], error } = useQuery(
    {
      queryKey: [url],
      queryFn: async () => (await axios.get<SentMessage[]>(url)).data,
      refetchInterval: 1500,
      networkMode: 'always',
    },
    queryClient,
  );
  return (
    <section>
      <h2>{title}</h2>
      {error && <p role="alert">{error.message}</p>}
      {messages.length === 0 && <p>Nothing yet.</p>}
      {messages
        .slice(-MAX_MESSAGE_COUNT)
        .reverse()
        .map(({ to, text }, index) => (
          <p key={index}>
            <b>{to}</b>
            {`\n${text}`}
          </p>
        ))}
    </section>
  );
}
