import { mdiAlertCircleOutline, mdiCloudOffOutline, mdiMagnifyPlusOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useStores } from '../../context/AppContext';
import { WarningLine } from '../notices/WarningLine';
import { areTilesAvailable, type TileStatus } from './useTileStatus';

const REASONS = {
  offline: { icon: mdiCloudOffOutline, textKey: 'common.notAvailableOffline', tone: 'warning' },
  zoomedOut: { icon: mdiMagnifyPlusOutline, textKey: 'terrain.zoomIn', tone: 'info' },
  failed: { icon: mdiAlertCircleOutline, textKey: 'terrain.loadFailed', tone: 'warning' },
} as const;

interface TileStatusNoticeProps {
  tileStatus: TileStatus;
  /** Makes it a caption with no action, which replaces that layer's legend. */
  layerName?: string;
}

/** Shows why an overlay is missing, so that its absence is not read as flat or sunlit terrain. */
export function TileStatusNotice({ tileStatus, layerName }: TileStatusNoticeProps) {
  const { t } = useTranslation();
  const { mapTiles } = useStores();
  if (areTilesAvailable(tileStatus)) return null;

  const { icon, textKey, tone } = REASONS[tileStatus];
  if (layerName) return <WarningLine icon={icon} message={`${layerName}: ${t(textKey)}`} />;
  const retry = { label: t('common.retry'), onPress: mapTiles.reloadTiles };
  const action = tileStatus === 'failed' ? retry : undefined;
  return <Notice tone={tone} icon={icon} message={t(textKey)} action={action} />;
}
