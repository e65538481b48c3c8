import { mdiExportVariant } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useGpxExport } from '../../hooks/useGpxExport';
import type { ExportRequest } from '../../stores/export/shareGpxFiles';
import { useTheme } from '../../styles/useTheme';
import { ActionRow } from '../ListRow';

interface ExportRowProps {
  request: ExportRequest;
  title?: string;
  subtitle?: string;
  onShared?: () => void;
}

export function ExportRow({ request, title, subtitle, onShared }: ExportRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const gpxExport = useGpxExport(onShared);
  return (
    <ActionRow
      icon={mdiExportVariant}
      title={title ?? t('routes.export.action')}
      subtitle={subtitle}
      onPress={() => gpxExport.runAction(request)}
    >
      {gpxExport.isRunning && <ActivityIndicator aria-hidden color={colors.secondary} />}
    </ActionRow>
  );
}
