import { convertGpxToFixes, parseGpx, type LocationFix } from '@kelok/core';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { TrackPlayer } from '../fakes/TrackPlayer';
import { createRoadFixes } from '../tracks/createRoadFixes';
import { ROADS } from '../tracks/roads';
import { PanelSelect } from './PanelSelect';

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
      <PanelSelect
        label="Track"
        options={[...Object.values(ROADS).map(({ name }) => name), GPX_OPTION]}
        value={trackName}
        onChange={setTrackName}
      />
      {trackName === GPX_OPTION && (
        <input
          type="file"
          aria-label="GPX file"
          onChange={(event) => setFile(event.target.files?.[0])}
        />
      )}
      <PanelSelect
        label="Speed factor"
        options={SPEED_FACTORS}
        value={speedFactor}
        onChange={setSpeedFactor}
      />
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
