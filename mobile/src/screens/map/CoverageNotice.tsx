import {
  containsCoordinate,
  getBoundsCenter,
  intersectsBounds,
} from '@forcella/core/geometry/bounds';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useStores } from '../../context/AppContext';
import { useStoreSelection } from '../../hooks/useStoreState';
import { useBaseMap } from '../../map/useBaseMap';
import type { CameraTarget, MapViewport } from '../../views/mapDescription';

export interface CoverageNoticeProps {
  viewport: MapViewport;
  onMoveCamera: (camera: CameraTarget) => void;
}

/** Shows why the base map is not drawn in `viewport`. Its action moves the camera into coverage. */
export function CoverageNotice({ viewport, onMoveCamera }: CoverageNoticeProps) {
  const { t } = useTranslation();
  const baseMap = useBaseMap();
  const serverBounds = useStoreSelection(useStores().serverInfo, ({ info }) => info?.bounds);
  const { name, bounds, minZoom } =
    typeof baseMap === 'string'
      ? { name: t('map.coverage.freeMap'), bounds: serverBounds, minZoom: 0 }
      : baseMap;
  if (!bounds) return null;

  const isCovered = intersectsBounds(bounds, viewport.bounds);
  if (isCovered && Math.round(viewport.zoom) >= minZoom) return null;

  const camera = {
    center: containsCoordinate(bounds, viewport.center) ? viewport.center : getBoundsCenter(bounds),
    zoom: Math.max(viewport.zoom, minZoom),
  };
  return (
    <Notice
      message={t(isCovered ? 'map.coverage.zoomIn' : 'map.coverage.notCovered', { name })}
      action={{ label: t('map.coverage.show'), onPress: () => onMoveCamera(camera) }}
    />
  );
}
