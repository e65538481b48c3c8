import { getTilePath } from '@forcella/core/api/tileSets';
import { getTileRange, listTiles } from '@forcella/core/geometry/tiles';
import { FONT_STACKS } from '@forcella/core/map-style/mapAssets';
import type { PackDefinition } from '@forcella/mobile/src/services/offline-packs/offlinePackService';

const GLYPHS_PER_RANGE = 256;
const GLYPH_RANGE_COUNT = 256;

export interface PackStyle {
  glyphs?: string;
  sprite?: string;
  sources: Record<string, { tiles: string[]; minzoom: number; maxzoom: number }>;
}

function listGlyphUrls(template: string): string[] {
  return Object.values(FONT_STACKS).flatMap(([fontName]) =>
    Array.from({ length: GLYPH_RANGE_COUNT }, (_, index) => {
      const range = `${index * GLYPHS_PER_RANGE}-${(index + 1) * GLYPHS_PER_RANGE - 1}`;
      return template.replace('{fontstack}', fontName).replace('{range}', range);
    }),
  );
}

/** Lists the URLs that MapLibre Native downloads for a pack, other than the style's own. */
export function listPackResources(
  { glyphs, sprite, sources }: PackStyle,
  definition: PackDefinition,
): string[] {
  const urls = glyphs ? listGlyphUrls(glyphs) : [];
  if (sprite)
    urls.push(...['.json', '.png', '@2x.json', '@2x.png'].map((suffix) => sprite + suffix));
  for (const { tiles, minzoom, maxzoom } of Object.values(sources)) {
    const tileSet = {
      path: tiles[0],
      minZoom: Math.max(minzoom, definition.minZoom),
      maxZoom: Math.min(maxzoom, definition.maxZoom),
    };
    for (let zoom = tileSet.minZoom; zoom <= tileSet.maxZoom; zoom++) {
      for (const address of listTiles(getTileRange(definition.bounds, zoom)))
        urls.push(getTilePath(tileSet, address));
    }
  }
  return urls;
}
