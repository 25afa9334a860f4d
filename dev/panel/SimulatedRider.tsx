import {
  alertEndpoints,
  buildEndpointPath,
  eventEndpoints,
  POSITION_INTERVAL_MS,
  RIDE_SIGNALS,
  SOCKET_PATH,
  type AlertRequest,
  type ClientEvent,
  type Endpoint,
  type LatLng,
} from '@kelok/core';
import axios from 'axios';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

/** Enough for a gap of more than 2 km on a winding road. */
const FALL_BEHIND_S = 300;

interface SimulatedRiderProps {
  apiUrl: string;
  eventId: string;
  username: string;
  token: string;
  /** Returns where the rider was `delayS` seconds ago. */
  getPosition: (delayS: number) => LatLng;
}

/** One participant with a real session and socket, who rides for as long as this is mounted. */
export function SimulatedRider({
  apiUrl,
  eventId,
  username,
  token,
  getPosition,
}: SimulatedRiderProps): ReactNode {
  const [isOnline, setIsOnline] = useState(true);
  const [delayS, setDelayS] = useState(0);
  const [alertId, setAlertId] = useState<string | null>(null);
  const [error, setError] = useState<Error>();
  const createPositionEvent = useEffectEvent((): ClientEvent => ({
    type: 'position',
    eventId,
    ...getPosition(delayS),
    ageMs: 0,
  }));

  useEffect(() => {
    if (!isOnline) return;
    const socket = new WebSocket(apiUrl.replace(/^http/, 'ws') + SOCKET_PATH);
    const sendPosition = (): void => socket.send(JSON.stringify(createPositionEvent()));
    socket.addEventListener('open', () => {
      socket.send(JSON.stringify({ type: 'authenticate', token } satisfies ClientEvent));
      sendPosition();
    });
    const interval = setInterval(sendPosition, POSITION_INTERVAL_MS);
    return () => {
      clearInterval(interval);
      socket.close();
    };
  }, [apiUrl, token, isOnline]);

  function sendRequest(endpoint: Endpoint, data: object): void {
    const url = apiUrl + buildEndpointPath(endpoint, { eventId });
    axios({
      url,
      method: endpoint.method,
      data,
      headers: { Authorization: `Bearer ${token}` },
    }).then(() => setError(undefined), setError);
  }

  function toggleCrash(): void {
    const id = alertId ?? crypto.randomUUID();
    setAlertId(alertId ? null : id);
    sendRequest(alertEndpoints.submit, {
      id,
      kind: 'crash',
      test: false,
      state: alertId ? 'cancelled' : 'sending',
      ageMs: 0,
      position: { ...getPosition(delayS), ageMs: 0 },
      utcOffsetMinutes: 420,
    } satisfies AlertRequest);
    // A crashed rider stays where they fell.
    setIsOnline(alertId !== null);
  }

  return (
    <div role="group" aria-label={username}>
      <label>
        {username}
        <select
          onChange={(event) =>
            sendRequest(eventEndpoints.setSignal, { signal: event.target.value || null })
          }
        >
          <option value="">riding</option>
          {RIDE_SIGNALS.map((signal) => (
            <option key={signal}>{signal}</option>
          ))}
        </select>
      </label>
      <button onClick={() => setDelayS(delayS === 0 ? FALL_BEHIND_S : 0)}>
        {delayS === 0 ? 'Fall behind' : 'Catch up'}
      </button>{' '}
      <button onClick={() => setIsOnline(!isOnline)}>
        {isOnline ? 'Go offline' : 'Go online'}
      </button>{' '}
      <button onClick={toggleCrash}>{alertId ? 'I’m OK' : 'Crash'}</button>
      {error && <p role="alert">{error.message}</p>}
    </div>
  );
}
