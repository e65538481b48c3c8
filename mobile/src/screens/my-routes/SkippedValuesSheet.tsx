import type { SkippedValues } from '@forcella/core/gpx/gpxModel';
import {
  mdiChartBellCurveCumulative,
  mdiClockRemoveOutline,
  mdiElevationRise,
  mdiMapMarkerRemoveOutline,
} from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/Section';
import { Sheet } from '../../components/Sheet';

const ROWS = [
  { key: 'pointCount', icon: mdiMapMarkerRemoveOutline },
  { key: 'elevationCount', icon: mdiElevationRise },
  { key: 'timeCount', icon: mdiClockRemoveOutline },
  { key: 'noisyProfileCount', icon: mdiChartBellCurveCumulative },
] as const;

interface SkippedValuesSheetProps {
  skipped: SkippedValues;
  onClose: () => void;
}

export function SkippedValuesSheet({ skipped, onClose }: SkippedValuesSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('routes.import.skipped.title')}
      onClose={onClose}
      footer={<Button label={t('common.ok')} onPress={onClose} />}
    >
      <AppText>{t('routes.import.skipped.message')}</AppText>
      <ListSection>
        {ROWS.filter(({ key }) => skipped[key] > 0).map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`routes.import.skipped.${key}`, { count: skipped[key] })}
            subtitle={t(`routes.import.skipped.reason.${key}`)}
          />
        ))}
      </ListSection>
    </Sheet>
  );
}
