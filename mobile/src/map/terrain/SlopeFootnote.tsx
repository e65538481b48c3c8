import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { MapViewport } from '../../views/mapDescription';
import { MapFootnote } from '../notices/MapFootnote';
import { SlopeScale } from './SlopeScale';
import { useSlopeStatus } from './useSlopeStatus';
import { areTilesAvailable } from './useTileStatus';

/**
 * The compact slope legend. It reports missing tiles, which are indistinguishable from flat
 * terrain.
 */
export function SlopeFootnote({ viewport }: { viewport: MapViewport | null }) {
  const { t } = useTranslation();
  const tileStatus = useSlopeStatus(viewport);
  return (
    <MapFootnote>
      <View style={styles.content}>
        {!areTilesAvailable(tileStatus) && (
          <AppText variant="caption" color="warning" maxFontSizeMultiplier={1.3}>
            {t('terrain.slope.missing')}
          </AppText>
        )}
        <SlopeScale />
      </View>
    </MapFootnote>
  );
}

const styles = StyleSheet.create({ content: { width: 182, paddingTop: 2, gap: 2 } });
