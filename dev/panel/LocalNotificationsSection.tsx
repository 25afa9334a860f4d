import { Fragment, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { FakeNotifier } from '../fakes/FakeNotifier';

export function LocalNotificationsSection({ notifier }: { notifier: FakeNotifier }): ReactNode {
  const { notifications } = useStore(notifier.store);
  return (
    <section>
      <h2>Local notifications</h2>
      {notifications.length === 0 && <p>None shown.</p>}
      {notifications.map(({ id, title, body, data = {}, actions = [], showAtMs }) => (
        <Fragment key={id}>
          <p>
            <b>{title}</b>
            {showAtMs !== undefined && ` (at ${new Date(showAtMs).toLocaleString()})`}
            {`\n${body}`}
          </p>
          {actions.map((action) => (
            <button
              key={action.id}
              onClick={() => notifier.emitResponse({ actionId: action.id, data })}
            >
              {action.label}
            </button>
          ))}
        </Fragment>
      ))}
    </section>
  );
}
