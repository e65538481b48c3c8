import { findNextMilestone } from '@forcella/core/guidance/session/milestones';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { PLACE_ICONS } from '../../../components/places/placeIcons';
import { Row } from '../../../components/Row';
import { useFormatter } from '../../../hooks/useFormatter';
import { formatRoundedDistance } from '../../../i18n/instructions/distanceText';
import type { ActiveGuidance } from '../../../stores/guidance/guidanceState';
import { useIsCompact } from '../useIsCompact';

const MIN_SHOWN_DURATION_SEC = 60;

/** The next summit, hut or water, with its distance and time. */
export function NextMilestone({ route, session }: Pick<ActiveGuidance, 'route' | 'session'>) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isCompact = useIsCompact();
  const milestone = findNextMilestone(route, session);
  if (!milestone) return null;

  const { kind, distanceM, durationSec } = milestone;
  const name = milestone.name ?? t(`places.kind.${kind}`);
  const distance = formatRoundedDistance(formatter, distanceM);
  const duration = formatter.formatDuration(Math.max(MIN_SHOWN_DURATION_SEC, durationSec));
  return (
    <Row
      accessible
      role="group"
      aria-label={t('position.nextMilestone', { name, distance, duration })}
      gap={6}
    >
      <Icon path={PLACE_ICONS[kind]} size={20} color="secondary" />
      <AppText variant="label" numberOfLines={1} style={styles.name}>
        {name}
      </AppText>
      <AppText variant={isCompact ? 'caption' : 'label'}>{`${distance} · ${duration}`}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 } });
