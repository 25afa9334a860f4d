import type { ClientEvent, ClientEventType } from '@kelok/core';

import type { ServerContext } from '../context';
import type { Viewer } from '../features/auth/sessionQueries';
import type { Access } from '../http/access';

export interface EventHandler<Event extends ClientEvent = ClientEvent> {
  type: ClientEventType;
  access: Exclude<Access, 'public'>;
  /** A thrown `ApiError` reaches the client as an `error` event, and the socket stays open. */
  handleEvent(context: ServerContext, viewer: Viewer, event: Event): Promise<void>;
}

/** Binds `handleEvent` to a client event, as `defineRoute` does for an endpoint. */
export function defineEventHandler<Type extends ClientEventType>(
  type: Type,
  access: EventHandler['access'],
  handleEvent: EventHandler<ClientEvent<Type>>['handleEvent'],
): EventHandler {
  return { type, access, handleEvent };
}
