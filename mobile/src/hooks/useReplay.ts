import { interpolateReplayFrame, type ReplayFrame } from '@kelok/core';
import { useEffect, useState } from 'react';

const FRAME_INTERVAL_MS = 50;
const SPEED_FACTORS = [10, 30, 100, 300, 1000] as const;
/** The initial speed is the slowest that replays the whole ride within this time. */
const MAX_INITIAL_REPLAY_DURATION_S = 60;

export interface Replay {
  /** Null until the rider plays or seeks. */
  frame: ReplayFrame | null;
  durationS: number;
  isPlaying: boolean;
  speedFactor: number;
  togglePlayback: () => void;
  cycleSpeed: () => void;
  seekTo: (axis: 'timeS' | 'distanceM', value: number) => void;
}

export function useReplay(frames: readonly ReplayFrame[]): Replay {
  const durationS = frames.at(-1)?.timeS ?? 0;
  const [timeS, setTimeS] = useState<number | null>(null);
  const [isStarted, setIsStarted] = useState(false);
  const [speedFactor, setSpeedFactor] = useState<number>(
    SPEED_FACTORS.find((factor) => durationS / factor <= MAX_INITIAL_REPLAY_DURATION_S) ?? 1000,
  );
  const hasEnded = timeS !== null && timeS >= durationS;
  const isPlaying = isStarted && !hasEnded;

  useEffect(() => {
    if (!isPlaying) return;
    let previousTickMs = performance.now();
    const interval = setInterval(() => {
      const stepS = ((performance.now() - previousTickMs) / 1000) * speedFactor;
      previousTickMs = performance.now();
      setTimeS((previous) => (previous ?? 0) + stepS);
    }, FRAME_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isPlaying, speedFactor]);

  return {
    frame: timeS === null ? null : interpolateReplayFrame(frames, 'timeS', timeS),
    durationS,
    isPlaying,
    speedFactor,
    togglePlayback() {
      if (timeS === null || hasEnded) setTimeS(0);
      setIsStarted(!isPlaying);
    },
    cycleSpeed() {
      setSpeedFactor(SPEED_FACTORS.find((factor) => factor > speedFactor) ?? SPEED_FACTORS[0]);
    },
    seekTo(axis, value) {
      setIsStarted(false);
      setTimeS(interpolateReplayFrame(frames, axis, value)?.timeS ?? null);
    },
  };
}
