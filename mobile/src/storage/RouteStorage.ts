import { idSchema, SerialQueue } from '@kelok/core';
import { z } from 'zod';

import type { FileStore } from '@/device/FileStore';
import {
  savedRouteSchema,
  savedRouteSummarySchema,
  type SavedRoute,
  type SavedRouteSummary,
} from '@/lib/rides/savedRoute';

import { JsonFile } from './JsonFile';

const indexSchema = z.object({ version: z.literal(1), routes: z.array(savedRouteSummarySchema) });
const routeFileSchema = savedRouteSchema.extend({ version: z.literal(1) });
type RouteFile = JsonFile<z.infer<typeof routeFileSchema>>;

/** Saved routes, each in a file of its own, with an index so that the list reads no tracks. */
export class RouteStorage {
  private readonly queue = new SerialQueue();
  private readonly index: JsonFile<z.infer<typeof indexSchema>>;
  private readonly followedRoute: RouteFile;

  constructor(private readonly files: FileStore) {
    this.index = new JsonFile(files, 'routes/index.json', indexSchema);
    this.followedRoute = this.getRouteFile('followed');
  }

  /** Most recently saved first. */
  async listRoutes(): Promise<SavedRouteSummary[]> {
    return (await this.index.read())?.routes ?? [];
  }

  async readRoute(routeId: string): Promise<SavedRoute | null> {
    // The id can come from a link, and must not name a file outside this directory.
    if (!idSchema.safeParse(routeId).success) return null;
    return this.queue.runTask(() => this.getRouteFile(routeId).read());
  }

  /** Returns false when the route was already saved. */
  saveRoute(route: SavedRoute): Promise<boolean> {
    return this.queue.runTask(async () => {
      const routes = await this.listRoutes();
      if (routes.some(({ id }) => id === route.id)) return false;
      // In this order, a kill never leaves an index entry with no file.
      await this.getRouteFile(route.id).write({ ...route, version: 1 });
      const summary = savedRouteSummarySchema.parse(route);
      await this.index.write({ version: 1, routes: [summary, ...routes] });
      return true;
    });
  }

  deleteRoute(routeId: string): Promise<void> {
    return this.queue.runTask(async () => {
      const routes = (await this.listRoutes()).filter(({ id }) => id !== routeId);
      await this.index.write({ version: 1, routes });
      await this.getRouteFile(routeId).delete();
    });
  }

  /** The route that the recorder draws under the live line. */
  readFollowedRoute(): Promise<SavedRoute | null> {
    return this.followedRoute.read();
  }

  writeFollowedRoute(route: SavedRoute | null): Promise<void> {
    return route ? this.followedRoute.write({ ...route, version: 1 }) : this.followedRoute.delete();
  }

  private getRouteFile(name: string): RouteFile {
    return new JsonFile(this.files, `routes/${name}.json`, routeFileSchema);
  }
}
