import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { RoutingProfile } from '@forcella/core/model/activity';

export const MAX_EXCLUDED_POINT_COUNT = 1000;
/** Each of the four worker threads has a cache of its own for each graph. */
const TILE_CACHE_BYTES = 96 * 1024 ** 2;
/** Valhalla reserves 2 million labels per search by default, far more than a leg needs. */
const RESERVED_LABEL_COUNT = 100_000;
/** Requests are limited before they reach Valhalla. It only requires that these keys exist. */
const COSTING_LIMITS = {
  max_distance: 500_000,
  max_locations: 2,
  max_matrix_distance: 0,
  max_matrix_location_pairs: 0,
};

export function getRoutingDirectory(importDirectory: string): string {
  return join(importDirectory, 'routing');
}

/** Replaces `getConfig` of the Valhalla package, which needs Python. */
export function createValhallaConfig(importDirectory: string, profile: RoutingProfile) {
  return {
    // Valhalla's log would hold coordinates.
    logging: { type: '' },
    mjolnir: {
      tile_dir: join(getRoutingDirectory(importDirectory), profile),
      graph_lua_name: fileURLToPath(new URL('graph.lua', import.meta.url)),
      max_cache_size: TILE_CACHE_BYTES,
      use_lru_mem_cache: true,
      // The road hierarchy would draw long legs onto main roads.
      hierarchy: false,
      shortcuts: false,
      data_processing: { use_admin_db: false, infer_internal_intersections: false },
    },
    loki: {
      actions: ['route'],
      use_connectivity: true,
      service_defaults: {
        radius: 0,
        minimum_reachability: 50,
        search_cutoff: 35_000,
        node_snap_tolerance: 5,
        street_side_tolerance: 5,
        street_side_max_distance: 1000,
        heading_tolerance: 60,
        mvt_min_zoom_road_class: [7, 7, 8, 11, 11, 12, 13, 14],
        mvt_cache_min_zoom: 11,
      },
    },
    thor: {
      max_reserved_labels_count_astar: RESERVED_LABEL_COUNT,
      max_reserved_labels_count_bidir_astar: RESERVED_LABEL_COUNT,
    },
    // Map matching is not used, but the actor does not start without its settings.
    meili: {
      customizable: [],
      default: {
        sigma_z: 4.07,
        gps_accuracy: 5,
        beta: 3,
        max_route_distance_factor: 5,
        max_route_time_factor: 5,
        max_search_radius: 100,
        breakage_distance: 2000,
        interpolation_distance: 10,
        search_radius: 50,
        turn_penalty_factor: 0,
      },
      grid: { size: 500, cache_size: 100_240 },
    },
    service_limits: {
      pedestrian: {
        ...COSTING_LIMITS,
        min_multimodal_walking_distance: 1,
        max_multimodal_walking_distance: 1,
      },
      auto: COSTING_LIMITS,
      status: { allow_verbose: false },
      skadi: { max_shape: 0, min_resample: 10 },
      isochrone: {
        max_contours: 0,
        max_time_contour: 0,
        max_distance: 0,
        max_locations: 0,
        max_distance_contour: 0,
      },
      trace: {
        max_distance: 0,
        max_gps_accuracy: 0,
        max_search_radius: 0,
        max_shape: 0,
        max_alternates: 0,
        max_alternates_shape: 0,
      },
      max_exclude_locations: MAX_EXCLUDED_POINT_COUNT,
      max_exclude_polygons_length: 0,
      max_exclude_polygons_vertices: 0,
      max_reachability: 100,
      max_radius: 200,
      max_timedep_distance: 500_000,
      max_alternates: 0,
    },
  };
}
