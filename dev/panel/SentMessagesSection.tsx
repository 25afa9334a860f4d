import { useQuery } from '@tanstack/react-query';
import axios from 'axios';
import type { ReactNode } from 'react';

const MAX_MESSAGE_COUNT = 5;

interface SentMessagesSectionProps<Message> {
  title: string;
  url: string;
  renderMessage: (message: Message) => ReactNode;
}

export function renderTextMessage({ to, text }: { to: string; text: string }): ReactNode {
  return (
    <>
      <b>{to}</b>
      {`\n${text}`}
    </>
  );
}

/** The newest messages that one of the server's fake gateways has received. */
export function SentMessagesSection<Message>({
  title,
  url,
  renderMessage,
}: SentMessagesSectionProps<Message>): ReactNode {
  const { data: messages = [], error } = useQuery({
    queryKey: [url],
    queryFn: async () => (await axios.get<Message[]>(url)).data,
    refetchInterval: 1500,
    networkMode: 'always',
  });
  return (
    <section>
      <h2>{title}</h2>
      {error && <p role="alert">{error.message}</p>}
      {messages.length === 0 && <p>Nothing yet.</p>}
      {messages
        .slice(-MAX_MESSAGE_COUNT)
        .reverse()
        .map((message, index) => (
          <p key={index}>{renderMessage(message)}</p>
        ))}
    </section>
  );
}
