import type { Coordinate } from './track';

export const POI_CATEGORIES = ['viewpoint', 'hut', 'water', 'parking', 'danger', 'other'] as const;
export type PoiCategory = (typeof POI_CATEGORIES)[number];

export interface Poi extends Coordinate {
  id: string;
  name: string;
  category: PoiCategory;
  note: string;
  createdAtMs: number;
}
