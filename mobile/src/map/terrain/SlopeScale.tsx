import { SLOPE_CLASSES } from '@forcella/core/terrain/slope';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ColorScale } from './ColorScale';

const CLASS_COLORS = SLOPE_CLASSES.map(({ color }) => color);
const TICK_LABELS = [...SLOPE_CLASSES.map(({ minDeg }) => `${minDeg}°`), '50°+'];

export const SlopeScale = memo(function SlopeScale() {
  const { t } = useTranslation();
  return (
    <ColorScale label={t('terrain.slope.scale')} colors={CLASS_COLORS} tickLabels={TICK_LABELS} />
  );
});
