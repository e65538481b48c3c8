import { findLeg } from '@forcella/core/routing/findLeg';
import { createTileGraph } from '@forcella/core/routing/tileGraph';
import { runTileTask, type ReadTile } from '@forcella/core/routing/tileTask';
import type { Router } from '@forcella/server/routing/router';
import pLimit from 'p-limit';

/** The phone's router behind the server's interface. */
export function createTileRouter(readTile: ReadTile): Router {
  const graph = createTileGraph();
  const runAlone = pLimit(1);
  return {
    async findLeg(request) {
      const result = await runAlone(() => runTileTask(findLeg(graph, request), readTile));
      if (result.status === 'found') return { status: 'found', line: result.path.line, ways: result.path.ways };
      return result.status === 'noPathNearby' ? result : { status: 'noConnection' };
    },
  };
}
