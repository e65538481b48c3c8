import { createGpxExporter, type GpxFile } from '@forcella/core/gpx/gpxExporter';
import { convertRouteToGpx, type GpxContent } from '@forcella/core/gpx/gpxModel';
import type { FileService } from '../../services/files/fileService';
import { runInSlices } from '../../tasks/runInSlices';
import type { RouteStore } from '../routes/routeStore';

export interface ExportRequest extends Partial<GpxContent> {
  /** Becomes the file name. */
  title: string;
  /** Stored routes. They are read one at a time, so a library of any size fits in memory. */
  routeIds?: readonly string[];
}

/** Writes GPX files and opens the share sheet. A corrupt route is left out and counted. */
export async function shareGpxFiles(
  { title, routes = [], waypoints = [], routeIds = [] }: ExportRequest,
  routeStore: RouteStore,
  files: FileService,
): Promise<{ corruptCount: number }> {
  const exporter = createGpxExporter(title);
  let corruptCount = 0;

  async function* generateFiles(): AsyncGenerator<GpxFile> {
    yield* await runInSlices(exporter.addContent({ routes, waypoints }));
    for (const id of routeIds) {
      const route = await routeStore.getRoute(id);
      if (route.status === 'corrupt') corruptCount++;
      if (route.status !== 'found') continue;
      const content = { routes: [convertRouteToGpx(route.value)], waypoints: [] };
      yield* await runInSlices(exporter.addContent(content));
    }
    if (corruptCount === routes.length + waypoints.length + routeIds.length) {
      throw new Error(`request must hold a readable item, received ${corruptCount} corrupt routes`);
    }
    yield await runInSlices(exporter.writeLastFile());
  }

  await files.shareFiles(generateFiles());
  return { corruptCount };
}
