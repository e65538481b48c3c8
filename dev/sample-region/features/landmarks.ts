import type { LocatedPlace, Places } from '../network/locatePlaces';
import type { SamplePlaceKind } from '../network/places';
import type { SampleOsmNode, SampleOsmWay, SampleTags } from '../osmData';
import { sampleGrid, type SquareGrid } from '../terrain/grid';

const TAGS_BY_KIND: Record<Exclude<SamplePlaceKind, 'junction'>, SampleTags> = {
  village: { place: 'village' },
  hamlet: { place: 'hamlet' },
  peak: { natural: 'peak' },
  saddle: { natural: 'saddle' },
  hut: {
    tourism: 'alpine_hut',
    phone: '+39 0000 000000',
    website: 'https://hut.example',
    opening_hours: 'Jun 15-Oct 10',
    capacity: '48',
    winter_room: 'yes',
  },
  chapel: { amenity: 'place_of_worship', building: 'chapel' },
  viewpoint: { tourism: 'viewpoint' },
  waterfall: { waterway: 'waterfall' },
  locality: { place: 'locality' },
  spring: { natural: 'spring', drinking_water: 'yes' },
  parking: { amenity: 'parking' },
  station: { aerialway: 'station' },
};

export function createLandmarkNodes(
  places: LocatedPlace[],
  elevation: SquareGrid,
): SampleOsmNode[] {
  return places.flatMap(({ kind, point, name }) => {
    if (kind === 'junction') return [];
    const ele = sampleGrid(elevation, point).toFixed(0);
    return { point, tags: { ...TAGS_BY_KIND[kind], ele, ...(name && { name }) } };
  });
}

export function createGondola({ valleyStation, topStation }: Places): SampleOsmWay {
  return {
    points: [valleyStation.point, topStation.point],
    tags: { aerialway: 'gondola', name: 'Larchhornbahn' },
  };
}
