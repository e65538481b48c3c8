import {
  containsCoordinate,
  getBoundsCenter,
  intersectsBounds,
} from '@forcella/core/geometry/bounds';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import type { CameraTarget, MapViewport } from '../../map/mapDescription';
import { useBaseMap } from '../../map/useBaseMap';

interface PremiumMapNoticeProps {
  viewport: MapViewport;
  onMoveCamera: (camera: CameraTarget) => void;
}

/** Says why the hiking map shows in place of the chosen premium map, and leads to the latter. */
export function PremiumMapNotice({ viewport, onMoveCamera }: PremiumMapNoticeProps) {
  const { t } = useTranslation();
  const baseMap = useBaseMap();
  if (typeof baseMap === 'string') return null;

  const { name, bounds, minZoom } = baseMap;
  const isCovered = intersectsBounds(bounds, viewport.bounds);
  if (isCovered && Math.round(viewport.zoom) >= minZoom) return null;

  const camera = {
    center: containsCoordinate(bounds, viewport.center) ? viewport.center : getBoundsCenter(bounds),
    zoom: Math.max(viewport.zoom, minZoom),
  };
  return (
    <Notice
      message={t(isCovered ? 'map.premium.zoomIn' : 'map.premium.notCovered', { name })}
      action={{ label: t('map.premium.show'), onPress: () => onMoveCamera(camera) }}
    />
  );
}
