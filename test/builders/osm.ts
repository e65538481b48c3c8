import { expandBounds, getBounds } from '@forcella/core/geometry/bounds';
import { createPoint, type LocalPoint } from './track';

type FixtureTags = Record<string, string>;

/** Ways that list the same point share its node. Ids default to the position, counted from 1. */
export interface OsmFixture {
  nodes?: { point: LocalPoint; tags: FixtureTags }[];
  ways?: { id?: number; points: LocalPoint[]; tags: FixtureTags }[];
  /** A member is a way id, or an id with a role and a type. */
  relations?: {
    id?: number;
    members: (number | [id: number, role: string, type?: 'relation'])[];
    tags: FixtureTags;
  }[];
}

const BOUNDS_MARGIN_M = 100;

/** Parses a text such as "highway=path access:conditional=no @ (Nov-Apr)". */
export function parseTags(text = ''): FixtureTags {
  const tagTexts = text.split(/ (?=[\w:]+=)/).filter(Boolean);
  return Object.fromEntries(tagTexts.map((tagText) => tagText.split('='))) as FixtureTags;
}

function formatTags(tags: FixtureTags): string {
  const escapeXml = (text: string) =>
    text.replace(/[&<>"]/g, (match) => `&#${match.charCodeAt(0)};`);
  return Object.entries(tags)
    .map(([key, value]) => `<tag k="${escapeXml(key)}" v="${escapeXml(value)}"/>`)
    .join('');
}

export function createOsmXml({ nodes = [], ways = [], relations = [] }: OsmFixture): string {
  const nodesByPoint = new Map<
    string,
    { id: number; lat: number; lon: number; tags: FixtureTags }
  >();

  function getNode(point: LocalPoint) {
    const key = `${point[0]},${point[1]}`;
    const node = nodesByPoint.get(key) ?? {
      id: nodesByPoint.size + 1,
      ...createPoint(point),
      tags: {},
    };
    nodesByPoint.set(key, node);
    return node;
  }

  for (const { point, tags } of nodes) getNode(point).tags = tags;
  const wayElements = ways.map(({ id, points, tags }, index) => {
    const references = points.map((point) => `<nd ref="${getNode(point).id}"/>`).join('');
    return `<way id="${id ?? index + 1}">${references}${formatTags(tags)}</way>`;
  });
  const relationElements = relations.map(({ id, members, tags }, index) => {
    const references = members
      .map((member) => (typeof member === 'number' ? [member, ''] : member))
      .map(
        ([memberId, role, type = 'way']) =>
          `<member type="${type}" ref="${memberId}" role="${role}"/>`,
      );
    return `<relation id="${id ?? index + 1}">${references.join('')}${formatTags(tags)}</relation>`;
  });
  const allNodes = [...nodesByPoint.values()];
  const [west, south, east, north] = expandBounds(getBounds(allNodes), BOUNDS_MARGIN_M).map(
    (degrees) => degrees.toFixed(7),
  );

  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<osm version="0.6">',
    `<bounds minlon="${west}" minlat="${south}" maxlon="${east}" maxlat="${north}"/>`,
    ...allNodes.map(
      ({ id, lat, lon, tags }) =>
        `<node id="${id}" lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}">${formatTags(tags)}</node>`,
    ),
    ...wayElements,
    ...relationElements,
    '</osm>',
  ].join('\n');
}
