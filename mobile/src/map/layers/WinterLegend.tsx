import { createWinterLegend, SWATCH_SIZE } from '@forcella/core/map-style/legend';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Row';
import { useTheme } from '../../styles/useTheme';

const SWATCH_SCALE = 0.5;
/** `easyPiste` represents every piste difficulty. The legend screen lists each. */
const KEY_IDS = ['skiRoute', 'easyPiste', 'nordicTrail', 'sanctuary'] as const;

export function WinterLegend() {
  const { t } = useTranslation();
  const { colorScheme } = useTheme();
  const entries = useMemo(() => createWinterLegend(colorScheme), [colorScheme]);
  return (
    <Row isWrapping style={styles.keys}>
      {KEY_IDS.map((keyId) => (
        <Row key={keyId} gap={4}>
          <View aria-hidden style={styles.swatch}>
            <SvgXml
              xml={entries.find(({ id }) => id === keyId)?.svg ?? null}
              width={SWATCH_SIZE.widthPx * SWATCH_SCALE}
              height={SWATCH_SIZE.heightPx * SWATCH_SCALE}
            />
          </View>
          <AppText variant="caption" maxFontSizeMultiplier={1.3}>
            {t(`map.winterKeys.${keyId}`)}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  keys: { rowGap: 2 },
  swatch: { width: 20, borderRadius: 4, overflow: 'hidden' },
});
