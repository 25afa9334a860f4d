import type { MapRegion } from '@kelok/core';
import { createStore } from 'zustand';

import { calculateChecksum } from '@/lib/downloads/calculateChecksum';
import type { RuntimeContext } from '@/lib/runtime/RuntimeContext';
import { JsonFile } from '@/storage/JsonFile';

import { classifyDownloadError, downloadRegion } from './downloadRegion';
import {
  getRegionPath,
  REGION_DIRECTORY,
  REGION_LIST_QUERY_KEY,
  regionIndexSchema,
  type OfflineMapsState,
  type RegionDownload,
} from './regionState';

interface Transfer {
  controller: AbortController;
  completion: Promise<void>;
}

/** One account's downloaded map regions, and its downloads in progress. */
export class OfflineMaps {
  readonly store = createStore<OfflineMapsState>(() => ({ installed: [], downloads: [] }));
  private readonly transferById = new Map<string, Transfer>();
  private readonly indexFile;

  constructor(private readonly context: RuntimeContext) {
    this.indexFile = new JsonFile(context.files, 'map-regions.json', regionIndexSchema);
  }

  /** An interrupted download comes back paused, because the rider may now be on mobile data. */
  async restore(): Promise<void> {
    const index = await this.indexFile.read();
    if (!index) return;
    const installed = await Promise.all(index.installed.map((region) => this.readProgress(region)));
    this.store.setState({
      installed: installed
        .filter(({ region, receivedByteCount }) => receivedByteCount === region.byteCount)
        .map(({ region }) => region),
      downloads: await Promise.all(index.incomplete.map((region) => this.readProgress(region))),
    });
  }

  /** Also resumes and updates. It never rejects: a failure becomes the download's status. */
  async startDownload(region: MapRegion): Promise<void> {
    if (this.transferById.has(region.id)) return;
    const controller = new AbortController();
    const completion = this.runDownload(region, controller.signal)
      .catch((error: unknown) => this.handleFailure(region.id, error, controller.signal))
      .finally(() => this.transferById.delete(region.id));
    this.transferById.set(region.id, { controller, completion });
    await completion;
  }

  async pauseDownload(regionId: string): Promise<void> {
    const transfer = this.transferById.get(regionId);
    transfer?.controller.abort();
    await transfer?.completion;
  }

  pauseAllDownloads(): void {
    for (const { controller } of this.transferById.values()) controller.abort();
  }

  /** Deletes the partial file. An installed version stays. */
  async cancelDownload(regionId: string): Promise<void> {
    await this.pauseDownload(regionId);
    this.setDownload(regionId, null);
    await this.deleteUnlistedFiles();
    await this.writeIndex();
  }

  async deleteRegion(regionId: string): Promise<void> {
    await this.pauseDownload(regionId);
    this.setInstalled(regionId, null);
    await this.cancelDownload(regionId);
  }

  /** Returns whether the file is intact. A damaged one is deleted and offered for download again. */
  async verifyRegion(region: MapRegion): Promise<boolean> {
    const checksum = await calculateChecksum(this.context.files, getRegionPath(region));
    if (checksum === region.checksum) return true;
    await this.deleteRegion(region.id);
    this.setDownload(region.id, { region, status: 'damaged', receivedByteCount: 0 });
    return false;
  }

  private async runDownload(region: MapRegion, signal: AbortSignal): Promise<void> {
    this.setDownload(region.id, { ...(await this.readProgress(region)), status: 'downloading' });
    await this.deleteUnlistedFiles();
    await this.writeIndex();
    await downloadRegion(this.context, region, signal, (changes) =>
      this.updateDownload(region.id, changes),
    );
    this.setInstalled(region.id, region);
    // The download ends, and the previous version is deleted, only once the index is stored.
    await this.writeIndex();
    this.setDownload(region.id, null);
    await this.deleteUnlistedFiles();
  }

  private handleFailure(regionId: string, error: unknown, signal: AbortSignal): void {
    const status = signal.aborted ? 'paused' : classifyDownloadError(error);
    this.updateDownload(regionId, { status });
    if (status === 'replaced') {
      void this.context.queryClient.invalidateQueries({ queryKey: REGION_LIST_QUERY_KEY });
    }
  }

  private async readProgress(region: MapRegion): Promise<RegionDownload> {
    const receivedByteCount = await this.context.files.getByteCount(getRegionPath(region));
    return { region, status: 'paused', receivedByteCount };
  }

  private setInstalled(regionId: string, region: MapRegion | null): void {
    this.store.setState(({ installed }) => ({
      installed: installed.filter(({ id }) => id !== regionId).concat(region ?? []),
    }));
  }

  private setDownload(regionId: string, download: RegionDownload | null): void {
    this.store.setState(({ downloads }) => ({
      downloads: downloads.filter(({ region }) => region.id !== regionId).concat(download ?? []),
    }));
  }

  private updateDownload(regionId: string, changes: Partial<RegionDownload>): void {
    const download = this.store.getState().downloads.find(({ region }) => region.id === regionId);
    if (download) this.setDownload(regionId, { ...download, ...changes });
  }

  private writeIndex(): Promise<void> {
    const { installed, downloads } = this.store.getState();
    const incomplete = downloads
      .map(({ region }) => region)
      .filter((region) => !installed.includes(region));
    return this.indexFile.write({ version: 1, installed, incomplete });
  }

  private async deleteUnlistedFiles(): Promise<void> {
    const { files } = this.context;
    const fileNames = await files.listFileNames(REGION_DIRECTORY);
    const { installed, downloads } = this.store.getState();
    const listedPaths = [...installed, ...downloads.map(({ region }) => region)].map(getRegionPath);
    await Promise.all(
      fileNames
        .map((fileName) => `${REGION_DIRECTORY}/${fileName}`)
        .filter((path) => !listedPaths.includes(path))
        .map((path) => files.deleteFile(path)),
    );
  }
}
