import {
  createFullView,
  importGpx,
  MAX_RIDE_TITLE_LENGTH,
  rideEndpoints,
  type GpxImport,
  type RideUpload,
} from '@kelok/core';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

import { hasErrorCode, isTransientError } from '@/api/RequestError';
import type { Clock } from '@/device/Clock';
import type { PickedDocument } from '@/device/DocumentPicker';
import type { AccountRuntime } from '@/lib/runtime/AccountRuntime';

import { createRideOperation, deleteRideOperation } from './rideOperations';
import { createSavedRoute } from './savedRoute';

const MAX_BLOCKING_TIME_MS = 40;
const DUPLICATE_CHECK_TIMEOUT_MS = 3000;

export interface ImportResult {
  kind: 'ride' | 'route';
  id: string;
  isNew: boolean;
}

interface ImportOptions {
  /** Receives a number from 0 to 1. */
  onProgress: (progress: number) => void;
  signal: AbortSignal;
}

/** Gives the screen a turn between steps. Returns null once `signal` is aborted. */
async function readDocument(
  document: PickedDocument,
  clock: Clock,
  { onProgress, signal }: ImportOptions,
): Promise<GpxImport | null> {
  const steps = importGpx(document);
  let resumedAtMs = clock.now();
  let step = steps.next();
  while (!step.done) {
    if (clock.now() - resumedAtMs >= MAX_BLOCKING_TIME_MS) {
      if (step.value !== undefined) onProgress(step.value);
      await new Promise<void>((resolve) => clock.startTimer(resolve, 0));
      resumedAtMs = clock.now();
    }
    if (signal.aborted) return null;
    step = steps.next();
  }
  return step.value;
}

/** The same line gives the same UUID (version 8) on any phone, so the server stores it once. */
async function deriveImportId(accountId: string, { measurements }: GpxImport): Promise<string> {
  const content = [accountId, measurements.startedAt, measurements.polyline].join('\n');
  const hash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, content);
  return hash.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*$/, '$1-$2-8$3-8$4-$5');
}

function createTitle(trackName: string | null, fileName: string): string {
  const name = trackName ?? fileName.replace(/(\S)\.gpx$/i, '$1');
  const characters = Array.from(name.normalize('NFC').replace(/\s+/g, ' ').trim());
  return characters.slice(0, MAX_RIDE_TITLE_LENGTH).join('').trim();
}

/** With no answer it returns false, which is safe: the server ignores a repeated upload. */
async function isKnownRide({ api, outbox }: AccountRuntime, rideId: string): Promise<boolean> {
  const lastEntry = outbox.listEntries(rideId).at(-1);
  if (lastEntry) return lastEntry.type !== deleteRideOperation.type;
  try {
    const options = { timeout: DUPLICATE_CHECK_TIMEOUT_MS };
    await api.call(rideEndpoints.get, { params: { rideId } }, options);
    return true;
  } catch (error) {
    if (hasErrorCode(error, 'not_found') || isTransientError(error)) return false;
    throw error;
  }
}

async function addRide(runtime: AccountRuntime, upload: RideUpload): Promise<boolean> {
  if (await isKnownRide(runtime, upload.id)) return false;
  await runtime.outbox.enqueue(createRideOperation, upload.id, upload);
  return true;
}

/** Adds a GPX file as a private ride, or as a saved route if it has no times. Null if aborted. */
export async function importDocument(
  runtime: AccountRuntime,
  document: PickedDocument,
  options: ImportOptions,
): Promise<ImportResult | null> {
  const gpx = await readDocument(document, runtime.services.clock, options).finally(() =>
    document.close(),
  );
  if (!gpx) return null;

  const id = await deriveImportId(runtime.accountId, gpx);
  const ride = { ...gpx.measurements, id, title: createTitle(gpx.name, document.name) };
  if (!gpx.hasTimes) {
    const isNew = await runtime.routes.saveRoute(createSavedRoute(createFullView(ride)));
    return { kind: 'route', id, isNew };
  }
  const fields = { difficulty: 'easy', terrain: 'paved', visibility: 'private' } as const;
  return { kind: 'ride', id, isNew: await addRide(runtime, { ...ride, ...fields }) };
}
