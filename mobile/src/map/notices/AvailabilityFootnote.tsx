import { mdiCloudOffOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { useStores } from '../../context/AppContext';
import { MIN_TOUCH_SIZE } from '../../styles/theme';
import { useIsServerFailing } from '../useTileFailures';
import { MapFootnote } from './MapFootnote';
import { WarningLine } from './WarningLine';

/** Reports a failing server or a missing premium map, on screens with no room for a notice. */
export function AvailabilityFootnote({ missingMapName }: { missingMapName: string | null }) {
  const { t } = useTranslation();
  const { mapTiles } = useStores();
  if (useIsServerFailing()) {
    return (
      <Touchable onPress={mapTiles.reloadTiles} style={styles.button}>
        <MapFootnote>
          <AppText variant="caption" color="warning" maxFontSizeMultiplier={1.3}>
            {t('map.notLoading')}
          </AppText>
          <AppText
            variant="caption"
            color="secondary"
            maxFontSizeMultiplier={1.3}
            style={styles.action}
          >
            {t('common.retry')}
          </AppText>
        </MapFootnote>
      </Touchable>
    );
  }
  if (missingMapName === null) return null;
  return (
    <MapFootnote>
      <WarningLine
        icon={mdiCloudOffOutline}
        message={t('map.notDownloaded', { name: missingMapName })}
      />
    </MapFootnote>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'flex-end' },
  action: { textDecorationLine: 'underline' },
});
