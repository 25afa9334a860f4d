import type { LatLng, LocationFix } from '@kelok/core';
import axios from 'axios';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { PreviewPhone } from '../preview/startPreviewPhone';
import type { SimulatedRide } from '../server/simulatedRide';
import { createRoadFixes } from '../tracks/createRoadFixes';
import { ROADS } from '../tracks/roads';
import { SimulatedRider } from './SimulatedRider';

/** The ride starts this far along the road, which leaves room to fall behind. */
const START_TIME_S = 480;
/** Each rider's lead over the phone. */
const LEADS_S = [70, 35, -35, -70];

interface Simulation extends SimulatedRide {
  track: LocationFix[];
  startedAtMs: number;
}

function getTrackPosition({ track, startedAtMs }: Simulation, leadS: number): LatLng {
  const timeMs = Date.now() - startedAtMs + (START_TIME_S + leadS) * 1000;
  const { lat, lng } = track.reduce((latestFix, fix) => (fix.t <= timeMs ? fix : latestFix));
  return { lat, lng };
}

export function GroupRideSection({ phone }: { phone: PreviewPhone }): ReactNode {
  const { account } = useStore(phone.runtime.session.store);
  const [simulation, setSimulation] = useState<Simulation>();
  const [error, setError] = useState<Error>();
  const apiUrl = phone.services.http.baseURL;

  async function startRide(): Promise<void> {
    setError(undefined);
    const { data } = await axios.post<SimulatedRide>(`${apiUrl}/dev/group-rides`, {
      userId: account?.id,
    });
    const track = createRoadFixes(ROADS.haiVan);
    setSimulation({ ...data, track, startedAtMs: Date.now() });
    if (!phone.trackPlayer.isPlaying)
      await phone.trackPlayer.playTrack(
        track.filter(({ t }) => t >= START_TIME_S * 1000),
        1,
      );
  }

  function stopRide(): void {
    setSimulation(undefined);
    phone.trackPlayer.stopTrack();
  }

  return (
    <section>
      <h2>Group ride</h2>
      <p>
        Rides the Hai Van Pass with four simulated riders. Open the live ride from the Groups tab.
      </p>
      {simulation?.riders.map((rider, index) => (
        <SimulatedRider
          key={rider.username}
          {...rider}
          apiUrl={apiUrl}
          eventId={simulation.eventId}
          getPosition={(delayS) => getTrackPosition(simulation, (LEADS_S[index] ?? 0) - delayS)}
        />
      ))}
      {simulation ? (
        <button onClick={stopRide}>Stop simulation</button>
      ) : (
        <button disabled={!account} onClick={() => startRide().catch(setError)}>
          Start group ride
        </button>
      )}
      {error && <p role="alert">{error.message}</p>}
    </section>
  );
}
