import type { OsmFixture } from '@forcella/test/builders/osm';
import type { LocalPoint } from '@forcella/test/builders/track';
import type { PlanePoint } from './plane';

export type SampleTags = Record<string, string>;

export interface SampleOsmNode {
  point: PlanePoint;
  tags: SampleTags;
}

/** Ways are connected where they have an equal point. */
export interface SampleOsmWay {
  points: PlanePoint[];
  tags: SampleTags;
}

export interface SampleOsmRelation {
  members: { way: SampleOsmWay; role: string }[];
  tags: SampleTags;
}

export interface OsmData {
  nodes: SampleOsmNode[];
  ways: SampleOsmWay[];
  relations: SampleOsmRelation[];
}

/** Rounds to centimetres, so that a crossing computed from either of its ways is one node. */
function convertToLocalPoint({ x, y }: PlanePoint): LocalPoint {
  return [Math.round(x * 100) / 100, Math.round(y * 100) / 100];
}

/** The id of each of `ways` is its index plus 1. Relation members that it lacks are appended. */
export function convertToFixture({ nodes, ways, relations }: OsmData): OsmFixture {
  const memberWays = relations.flatMap(({ members }) => members.map(({ way }) => way));
  const allWays = [...new Set([...ways, ...memberWays])];
  return {
    nodes: nodes.map(({ point, tags }) => ({ point: convertToLocalPoint(point), tags })),
    ways: allWays.map(({ points, tags }) => ({ points: points.map(convertToLocalPoint), tags })),
    relations: relations.map(({ members, tags }) => ({
      members: members.map(({ way, role }) => [allWays.indexOf(way) + 1, role]),
      tags,
    })),
  };
}
