import { mdiMapMarkerPath, mdiMapMarkerStarOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import type { DuplicatePrompt } from '../../stores/import/importStore';

/** With more than 3 duplicate routes, their count replaces their names. */
const MAX_NAMED_ROUTE_COUNT = 3;

interface DuplicateSheetProps {
  fileName: string;
  prompt: DuplicatePrompt;
  onClose: () => void;
}

export function DuplicateSheet({ fileName, prompt, onClose }: DuplicateSheetProps) {
  const { t } = useTranslation();
  const { routeNames, poiCount } = prompt.duplicates;
  const routeTitles =
    routeNames.length > MAX_NAMED_ROUTE_COUNT
      ? [t('routes.import.routeCount', { count: routeNames.length })]
      : routeNames;
  return (
    <Sheet
      title={t('routes.import.duplicates.title')}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t('routes.import.duplicates.skip')}
            onPress={() => prompt.submitChoice('skip')}
          />
          <Button
            variant="plain"
            label={t('routes.import.duplicates.importAgain')}
            onPress={() => prompt.submitChoice('importAgain')}
          />
        </>
      }
    >
      <AppText>{t('routes.import.duplicates.message', { fileName })}</AppText>
      <ListSection>
        {routeTitles.map((title, index) => (
          <ListRow key={index} icon={mdiMapMarkerPath} title={title} />
        ))}
        {poiCount > 0 && (
          <ListRow
            icon={mdiMapMarkerStarOutline}
            title={t('routes.import.poiCount', { count: poiCount })}
          />
        )}
      </ListSection>
    </Sheet>
  );
}
