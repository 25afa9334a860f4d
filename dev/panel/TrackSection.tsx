import { convertGpxToFixes, parseGpx, type LocationFix } from '@kelok/core';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { TrackPlayer } from '../fakes/TrackPlayer';
import { createRoadFixes } from '../tracks/createRoadFixes';
import { ROADS } from '../tracks/roads';

const SPEED_FACTORS = [1, 5, 20, 50, 100];
const GPX_OPTION = 'GPX file…';

async function loadTrack(trackName: string, file: File | undefined): Promise<LocationFix[]> {
  const road = Object.values(ROADS).find(({ name }) => name === trackName);
  if (road) return createRoadFixes(road);
  if (!file) throw new Error('no GPX file is selected');
  return [...convertGpxToFixes(parseGpx(await file.text()).segments.flat())];
}

export function TrackSection({ trackPlayer }: { trackPlayer: TrackPlayer }): ReactNode {
  const { progress } = useStore(trackPlayer.store);
  const [trackName, setTrackName] = useState(ROADS.haiVan.name);
  const [file, setFile] = useState<File>();
  const [speedFactor, setSpeedFactor] = useState(20);
  const [error, setError] = useState<Error>();

  async function playTrack(): Promise<void> {
    setError(undefined);
    await trackPlayer.playTrack(await loadTrack(trackName, file), speedFactor);
  }

  return (
    <section>
      <h2>Ride a track</h2>
      <label>
        Track
        <select value={trackName} onChange={(event) => setTrackName(event.target.value)}>
          {Object.values(ROADS).map(({ name }) => (
            <option key={name}>{name}</option>
          ))}
          <option>{GPX_OPTION}</option>
        </select>
      </label>
      {trackName === GPX_OPTION && (
        <input
          type="file"
          aria-label="GPX file"
          onChange={(event) => setFile(event.target.files?.[0])}
        />
      )}
      <label>
        Speed
        <select
          value={speedFactor}
          onChange={(event) => setSpeedFactor(Number(event.target.value))}
        >
          {SPEED_FACTORS.map((factor) => (
            <option key={factor} value={factor}>
              {factor}x
            </option>
          ))}
        </select>
      </label>
      {progress === null ? (
        <button onClick={() => playTrack().catch(setError)}>Play track</button>
      ) : (
        <>
          <progress value={progress} />
          <button onClick={() => trackPlayer.stopTrack()}>Stop track</button>
        </>
      )}
      {error && <p role="alert">{error.message}</p>}
    </section>
  );
}
