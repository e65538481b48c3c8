import type { FreeMapId } from '@forcella/core/map-style/styleVariants';
import { mdiCheckCircle } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { ACTIVITY_ICONS } from '../../components/activityIcons';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { MapIllustration } from '../../components/MapIllustration';
import { Row } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import { createStyleHook } from '../../styles/createStyleHook';
import { RADIUS, SPACING } from '../../styles/theme';

const APPEARANCES = {
  hiking: { icon: ACTIVITY_ICONS.hiking, pathColor: '#D7301F' },
  mtb: { icon: ACTIVITY_ICONS.mountainBiking, pathColor: '#1565C0' },
};

interface BaseMapOptionProps {
  mapId: FreeMapId;
  isSelected: boolean;
  onPress: () => void;
}

export function BaseMapOption({ mapId, isSelected, onPress }: BaseMapOptionProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { icon, pathColor } = APPEARANCES[mapId];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      <MapIllustration height={72} pathColor={pathColor} />
      <Row gap={6} style={styles.caption}>
        <Icon path={isSelected ? mdiCheckCircle : icon} size={20} color="secondary" />
        <AppText variant="label" maxFontSizeMultiplier={1.3} style={styles.label}>
          {t(`map.layers.${mapId}`)}
        </AppText>
      </Row>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  option: {
    flex: 1,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  selected: { borderColor: colors.secondary, backgroundColor: colors.primarySoft },
  caption: { flexGrow: 1, padding: SPACING.sm },
  label: { flex: 1 },
}));
