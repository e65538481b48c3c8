import { RASTER_TILE_SIZE_PX } from '@forcella/core/api/tileSets';
import { getTileBounds, type TileAddress } from '@forcella/core/geometry/tiles';
import type { TileSource } from '@forcella/server/tiles/tileSource';
import sharp from 'sharp';
import type { SampleOsmNode, SampleTags } from '../osmData';
import { getSquareBounds, TERRAIN_RADIUS_M, type PlanePoint } from '../plane';
import type { Region } from '../region';
import { createGrid, getGradient, type SquareGrid } from '../terrain/grid';
import { tracePolygons } from '../terrain/tracePolygons';

const CONTOUR_ELEVATIONS_M = Array.from({ length: 26 }, (_, index) => 500 + index * 100);
const LIGHT_ANGLE_RAD = (3 * Math.PI) / 4;
const WEBP_QUALITY = 55;

/** The first entry that matches one of a feature's tags draws it. Widths are in metres. */
const STYLES: [tagPattern: RegExp, attributes: string][] = [
  [/landuse=forest/, 'fill="#6fb04c" fill-opacity="0.4"'],
  [/natural=bare_rock/, 'fill="#6b6257" fill-opacity="0.2"'],
  [/natural=water/, 'fill="#a9dcf5" stroke="#1b84c4" stroke-width="8"'],
  [/waterway=river/, 'stroke="#1b84c4" stroke-width="20"'],
  [/waterway=/, 'stroke="#1b84c4" stroke-width="8"'],
  [/highway=secondary/, 'stroke="#e08a00" stroke-width="26"'],
  [
    /highway=via_ferrata|sac_scale=.*alpine/,
    'stroke="#d0101c" stroke-width="16" stroke-dasharray="16 24"',
  ],
  [/highway=(path|footway)/, 'stroke="#d0101c" stroke-width="13"'],
  [/highway=|aerialway=/, 'stroke="#3a3632" stroke-width="11"'],
  [/building=/, 'fill="#222222"'],
];

function drawLines(lines: PlanePoint[][], attributes: string): string {
  const commands = lines.map(
    (line) => `M${line.map(({ x, y }) => `${x.toFixed(0)} ${(-y).toFixed(0)}`).join(' ')}`,
  );
  return `<path ${attributes} d="${commands.join('')}"/>`;
}

function drawFeature(lines: PlanePoint[][], tags: SampleTags): string {
  const tagText = Object.entries(tags)
    .map((tag) => tag.join('='))
    .join('\n');
  const style = STYLES.find(([tagPattern]) => tagPattern.test(tagText));
  return style ? drawLines(lines, style[1]) : '';
}

export function drawLabel({ point: { x, y }, tags }: SampleOsmNode): string {
  const text = tags.place || !tags.ele ? tags.name : `${tags.name} ${tags.ele}`;
  const font = tags.place
    ? 'font-size="130" font-weight="bold"'
    : 'font-size="95" font-style="italic"';
  return `<circle cx="${x}" cy="${-y}" r="20"/><text x="${x + 40}" y="${-y - 40}" ${font}>${text}</text>`;
}

async function drawRelief(elevation: SquareGrid): Promise<string> {
  const { size } = elevation;
  const brightness = createGrid(size, (point) => {
    const { slope, uphillAngleRad } = getGradient(elevation, point);
    return 232 - 70 * Math.atan(slope) * Math.cos(uphillAngleRad - LIGHT_ANGLE_RAD);
  });
  const raw = { width: size, height: size, channels: 1 } as const;
  const png = await sharp(Uint8ClampedArray.from(brightness.values), { raw }).png().toBuffer();
  const frame = `x="${-TERRAIN_RADIUS_M}" y="${-TERRAIN_RADIUS_M}" width="${2 * TERRAIN_RADIUS_M}" height="${2 * TERRAIN_RADIUS_M}"`;
  return `<image ${frame} href="data:image/png;base64,${png.toString('base64')}"/><rect ${frame} fill="#ffeeb8" fill-opacity="0.3"/>`;
}

function getViewBox(address: TileAddress): number[] {
  const [west, south, east, north] = getTileBounds(address);
  const [minLon, minLat, maxLon, maxLat] = getSquareBounds(TERRAIN_RADIUS_M);
  const metersPerLon = (2 * TERRAIN_RADIUS_M) / (maxLon - minLon);
  const metersPerLat = (2 * TERRAIN_RADIUS_M) / (maxLat - minLat);
  return [
    (west - minLon) * metersPerLon - TERRAIN_RADIUS_M,
    (maxLat - north) * metersPerLat - TERRAIN_RADIUS_M,
    (east - west) * metersPerLon,
    (north - south) * metersPerLat,
  ];
}

/** Draws the region like a printed hiking map, with "SAMPLE" on every tile. */
export async function createPremiumTileSource({
  elevation,
  nodes,
  ways,
  relations,
}: Region): Promise<TileSource> {
  const shapes = [
    await drawRelief(elevation),
    ...relations.map(({ members, tags }) =>
      drawFeature(
        members.map(({ way }) => way.points),
        tags,
      ),
    ),
    ...CONTOUR_ELEVATIONS_M.map((elevationM) =>
      drawLines(tracePolygons(elevation, elevationM).flat(), 'stroke="#a8703a" stroke-width="4"'),
    ),
    ...ways.map(({ points, tags }) => drawFeature([points], tags)),
  ].join('');
  const labels = nodes
    .filter(({ tags }) => tags.name)
    .map(drawLabel)
    .join('');
  const size = `width="${RASTER_TILE_SIZE_PX}" height="${RASTER_TILE_SIZE_PX}"`;
  return {
    contentType: 'image/webp',
    getTile(address) {
      const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${size} font-family="serif">
        <svg ${size} viewBox="${getViewBox(address).join(' ')}" preserveAspectRatio="none">
          <g fill="none" fill-rule="evenodd" stroke-linejoin="round">${shapes}</g>${labels}
        </svg>
        <text x="50%" y="50%" font-size="30" text-anchor="middle" opacity="0.25">SAMPLE</text>
      </svg>`;
      return sharp(Buffer.from(svg), { unlimited: true })
        .webp({ quality: WEBP_QUALITY })
        .toBuffer();
    },
  };
}
