import { mdiLayersOutline } from '@mdi/js';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { LayersSheet } from './LayersSheet';

export const LayersButton = memo(function LayersButton() {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton
        variant="floating"
        icon={mdiLayersOutline}
        label={t('map.layers.title')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <LayersSheet isMapTab onClose={() => setIsSheetOpen(false)} />}
    </>
  );
});
