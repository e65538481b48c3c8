import type { TileAddress } from '@forcella/core/geometry/tiles';
import type { Bounds } from '@forcella/core/model/bounds';
import type { Coordinate } from '@forcella/core/model/track';
import type {
  CircleLayerSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
  RasterLayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { GeoJSON } from 'geojson';
import type { ReactElement } from 'react';

export type OverlayLayer =
  | Omit<CircleLayerSpecification, 'source'>
  | Omit<FillLayerSpecification, 'source'>
  | Omit<LineLayerSpecification, 'source'>
  | Omit<RasterLayerSpecification, 'source'>
  | Omit<SymbolLayerSpecification, 'source'>;

export type OverlaySource =
  | { type: 'geojson'; data: GeoJSON; lineMetrics?: boolean }
  | { type: 'raster'; tiles: string[]; tileSize: number; minzoom: number; maxzoom: number };

/**
 * A source with its layers. The renderer sends `source` again only when its identity changes, so
 * callers memoize it. A raster source cannot change: new tile URLs need a new overlay `id`.
 */
export interface MapOverlay {
  id: string;
  source: OverlaySource;
  /** Layer ids are unique across all overlays. */
  layers: OverlayLayer[];
  /** Id of the base style's layer under which the overlay is drawn. */
  beforeLayerId: string;
  /** Called whenever the map has loaded all its visible tiles, those of this overlay included. */
  onLoaded?: () => void;
}

/** A view that is centred on a coordinate. Use an overlay for more than a few dozen points. */
export interface MapMarker {
  id: string;
  coordinate: Coordinate;
  content: ReactElement;
  accessibilityLabel: string;
  onPress?: () => void;
  /** Makes the marker draggable. */
  onDragEnd?: (coordinate: Coordinate) => void;
}

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** A camera movement. An omitted zoom, bearing or pitch keeps its current value. */
export type CameraTarget = ({ center: Coordinate; zoom?: number } | { bounds: Bounds }) & {
  bearingDeg?: number;
  pitchDeg?: number;
  padding?: MapPadding;
  durationMs?: number;
};

export interface MapViewport {
  center: Coordinate;
  zoom: number;
  bearingDeg: number;
  pitchDeg: number;
  bounds: Bounds;
}

export interface MapPress {
  coordinate: Coordinate;
  /** Of one feature of `pressableLayerIds` within `PRESS_TOLERANCE_DP` of the press. */
  featureProperties: Record<string, unknown> | null;
  /** Set if that feature is a point. */
  featureCoordinate?: Coordinate;
}

export interface TileFailure {
  sourceId: string;
  address: TileAddress;
  /** The HTTP status, or `null` when no response came. */
  status: number | null;
}

export const PRESS_TOLERANCE_DP = 16;
export const MAX_MAP_ZOOM = 19;

/** The map as plain data. The phone renders it with MapLibre Native. */
export interface MapDescription {
  mapStyle: StyleSpecification;
  overlays: MapOverlay[];
  markers: MapMarker[];
  /** The initial camera. The map moves again whenever this object's identity changes. */
  camera: CameraTarget;
  isInteractive: boolean;
  isRotationLocked?: boolean;
  pressableLayerIds?: string[];
  onPress?: (press: MapPress) => void;
  onLongPress?: (coordinate: Coordinate) => void;
  /** Called when the user starts to pan, zoom or rotate. */
  onGestureStarted?: () => void;
  /** Called once the map has its size, and after every camera movement. */
  onViewportChanged?: (viewport: MapViewport) => void;
  /** Called when the last pending tile has loaded or failed. */
  onTilesLoaded?: () => void;
  /** Can also receive the failures of other mounted maps. */
  onTileFailed?: (failure: TileFailure) => void;
}
