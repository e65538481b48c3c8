import { isDanger, type Maneuver } from '@forcella/core/guidance/maneuvers/maneuver';
import { listUpcomingManeuvers } from '@forcella/core/guidance/rerouting/upcomingManeuvers';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { useFormatter } from '../../../hooks/useFormatter';
import { formatRoundedDistance } from '../../../i18n/instructions/distanceText';
import { formatManeuver } from '../../../i18n/instructions/maneuverText';
import { createStyleHook } from '../../../styles/createStyleHook';
import { SPACING } from '../../../styles/theme';
import { ManeuverIcon } from '../banner/ManeuverIcon';
import { useActiveGuidance } from '../useActiveGuidance';

/** Lists every maneuver up to the destination, with its distance from the user. */
export function InstructionSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const guidance = useActiveGuidance()?.guidance;
  if (!guidance) return null;

  const entries = listUpcomingManeuvers(guidance);
  return (
    <Sheet title={t('guidance.instructions')} onClose={onClose} hasOwnScroll>
      <FlatList
        tabIndex={0}
        data={entries}
        keyExtractor={(_, index) => String(entries.length - index)}
        initialNumToRender={14}
        renderItem={({ item }) => (
          <InstructionRow
            maneuver={item.maneuver}
            distance={formatRoundedDistance(formatter, item.distanceM)}
          />
        )}
      />
    </Sheet>
  );
}

const InstructionRow = memo(function InstructionRow({
  maneuver,
  distance,
}: {
  maneuver: Maneuver;
  distance: string;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row accessible gap={12} style={styles.row}>
      <ManeuverIcon
        maneuver={maneuver}
        size={36}
        color={isDanger(maneuver) ? 'danger' : 'secondary'}
      />
      <AppText style={styles.instruction}>{formatManeuver(t, maneuver)}</AppText>
      <AppText variant="label" color="textMuted">
        {distance}
      </AppText>
    </Row>
  );
});

const useStyles = createStyleHook((colors) => ({
  row: {
    minHeight: 60,
    marginHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  instruction: { flex: 1 },
}));
