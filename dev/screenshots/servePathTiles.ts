import { formatTileAddress } from '@forcella/core/geometry/tiles';
import type { JunctionTile } from '@forcella/core/junctions/junctionTile';
import { encodeJunctionTile } from '@forcella/core/junctions/tileCodec';
import type { Page } from 'playwright-core';

/** Replaces the server's path tiles, for a scene that needs ways that the sample region lacks. */
export async function servePathTiles(page: Page, tiles: JunctionTile[]): Promise<void> {
  for (const tile of tiles) {
    await page.route(`**/tiles/junctions/${formatTileAddress(tile.address)}*`, (route) =>
      route.fulfill({ body: Buffer.from(encodeJunctionTile(tile)) }),
    );
  }
}
