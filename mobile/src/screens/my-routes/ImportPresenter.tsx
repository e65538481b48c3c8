import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { Sheet } from '../../components/Sheet';
import { useStores } from '../../context/AppContext';
import { useStoreState } from '../../hooks/useStoreState';
import type { ImportedItems } from '../../stores/import/importStore';
import { DuplicateSheet } from './DuplicateSheet';
import { ImportFailureSheet } from './ImportFailureSheet';
import { SkippedValuesSheet } from './SkippedValuesSheet';

/** Shows an import above any screen, since another app can hand over a file at any time. */
export function ImportPresenter() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { gpxImport, prompts } = useStores();
  const { running, failedFiles, importedItems, skipped } = useStoreState(gpxImport);
  const { cancelImport, dismissFailures, dismissSkippedValues } = gpxImport;

  const showImportedItems = useEffectEvent(({ routeIds, poiCount }: ImportedItems) => {
    gpxImport.dismissImportedItems();
    const counts = [
      routeIds.length > 0 && t('routes.import.routeCount', { count: routeIds.length }),
      poiCount > 0 && t('routes.import.poiCount', { count: poiCount }),
    ];
    const items = counts.filter(Boolean).join(', ');
    // A toast would cover the sheet that lists the skipped values.
    if (!skipped) prompts.showSuccess(t('routes.import.done', { items }));
    if (routeIds.length === 1) navigation.navigate('RouteDetail', { routeId: routeIds[0] });
  });
  useEffect(() => {
    if (importedItems) showImportedItems(importedItems);
  }, [importedItems]);

  if (running?.prompt) {
    return (
      <DuplicateSheet fileName={running.fileName} prompt={running.prompt} onClose={cancelImport} />
    );
  }
  if (running) {
    return (
      <Sheet title={t('routes.import.running')} onClose={cancelImport}>
        <AppText numberOfLines={2}>{running.fileName}</AppText>
        <ProgressBar label={t('routes.import.running')} progress={running.progress} />
        <Button variant="secondary" label={t('common.cancel')} onPress={cancelImport} />
      </Sheet>
    );
  }
  if (failedFiles.length > 0) {
    return <ImportFailureSheet failedFiles={failedFiles} onClose={dismissFailures} />;
  }
  return skipped && <SkippedValuesSheet skipped={skipped} onClose={dismissSkippedValues} />;
}
