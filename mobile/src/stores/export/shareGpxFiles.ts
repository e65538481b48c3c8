import { createGpxExporter, type GpxFile } from '@forcella/core/gpx/gpxExporter';
import { convertRouteToGpx, type GpxContent } from '@forcella/core/gpx/gpxModel';
import type { FileService } from '../../services/files/fileService';
import { runInSlices } from '../../tasks/runInSlices';
import type { PoiStore } from '../pois/poiStore';
import type { RouteStore } from '../routes/routeStore';

export interface ExportRequest extends Partial<GpxContent> {
  /** Becomes the file name. */
  title: string;
  /** Stored routes. They are read one at a time, so a library of any size fits in memory. */
  routeIds?: readonly string[];
  /** Stores whose items are all exported, in place of `routeIds` and `waypoints`. */
  collections?: readonly ('routes' | 'pois')[];
}

interface ExportDependencies {
  routes: RouteStore;
  pois: PoiStore;
  files: FileService;
}

/** Repeats the reads of `collections` that have failed, and counts the items that still do. */
async function listItems(request: ExportRequest, { routes, pois }: ExportDependencies) {
  const { routeIds = [], waypoints = [], collections = [] } = request;
  const items = { routeIds, waypoints, corruptCount: 0 };
  if (collections.includes('routes')) {
    await routes.loadState();
    items.routeIds = routes.getState().summaries.map(({ id }) => id);
    items.corruptCount += routes.getState().corruptCount;
  }
  if (collections.includes('pois')) {
    await pois.loadState();
    items.waypoints = pois.getState().pois.slice();
    items.corruptCount += pois.getState().corruptCount;
  }
  return items;
}

/** Writes GPX files and opens the share sheet. Counts the routes, moments and POIs left out. */
export async function shareGpxFiles(
  request: ExportRequest,
  dependencies: ExportDependencies,
): Promise<{ unreadableCount: number }> {
  const { title, routes = [] } = request;
  const { routeIds, waypoints, corruptCount } = await listItems(request, dependencies);
  const exporter = createGpxExporter(title);
  let unreadableCount = corruptCount;

  async function* generateFiles(): AsyncGenerator<GpxFile> {
    yield* await runInSlices(exporter.addContent({ routes, waypoints }));
    let exportedCount = routes.length + waypoints.length;
    for (const id of routeIds) {
      const route = await dependencies.routes.getRoute(id);
      if (route.status === 'corrupt') unreadableCount++;
      if (route.status !== 'found') continue;
      exportedCount++;
      unreadableCount += route.value.unreadableMomentCount;
      const content = { routes: [convertRouteToGpx(route.value)], waypoints: [] };
      yield* await runInSlices(exporter.addContent(content));
    }
    if (exportedCount === 0) {
      throw new Error(
        `request must hold a readable item, received ${unreadableCount} corrupt ones`,
      );
    }
    yield await runInSlices(exporter.writeLastFile());
  }

  await dependencies.files.shareFiles(generateFiles());
  return { unreadableCount };
}
