import type { PlaceKind } from '@forcella/core/model/placeKind';
import { describePlace } from '@forcella/server/places/describePlace';
import { parseTags } from './osm';
import { createPoint, type LocalPoint } from './track';

export function createPlaceRecord(kind: PlaceKind, name: string, point: LocalPoint, tagText = '') {
  const tags = { ...parseTags(tagText), name };
  return describePlace({ kind, ...createPoint(point), tags, ele: null, settlementTags: null });
}
