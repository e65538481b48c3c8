import type { ElevationCoverage } from '@forcella/core/elevation/elevationCoverage';
import type { Activity } from '@forcella/core/model/activity';
import type { Coordinate } from '@forcella/core/model/track';
import { mdiArrowTopRight, mdiClockOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../hooks/useFormatter';
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen';
import { formatClimb } from '../i18n/statisticText';
import { SPACING } from '../styles/theme';
import { ACTIVITY_ICONS } from './activityIcons';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconLabel } from './IconLabel';
import { LineOutline } from './LineOutline';
import { Row } from './Row';
import { Touchable } from './Touchable';

interface LineCardProps {
  line: {
    name: string;
    activity: Activity;
    distanceM: number;
    ascentM: number;
    /** A tour always has all its elevations. */
    elevationCoverage?: ElevationCoverage;
    outline: readonly Coordinate[];
  };
  durationSec?: number;
  onPress: () => void;
  /** A button beside the card's content. */
  action?: ReactNode;
  /** Badges and labels for the last line. */
  children: ReactNode;
}

/** A tour or a route in a list. */
export function LineCard({ line, durationSec, onPress, action, children }: LineCardProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const outlineSize = useIsNarrowScreen() ? 48 : 72;
  return (
    <Card style={styles.card}>
      <Touchable onPress={onPress} style={styles.content}>
        <LineOutline outline={line.outline} size={outlineSize} />
        <View style={styles.texts}>
          <AppText variant="subheading" numberOfLines={2}>
            {line.name}
          </AppText>
          <Row isWrapping style={styles.details}>
            <IconLabel
              icon={ACTIVITY_ICONS[line.activity]}
              iconLabel={t(`common.activity.${line.activity}`)}
              text={formatter.formatDistance(line.distanceM)}
            />
            <IconLabel
              icon={mdiArrowTopRight}
              iconLabel={t('common.ascent')}
              text={formatClimb(formatter, line.ascentM, line.elevationCoverage ?? 'complete')}
            />
            {durationSec !== undefined && (
              <IconLabel
                icon={mdiClockOutline}
                iconLabel={t('common.duration')}
                text={formatter.formatDuration(durationSec)}
              />
            )}
          </Row>
          <Row isWrapping style={styles.details}>
            {children}
          </Row>
        </View>
      </Touchable>
      {action && <View style={styles.action}>{action}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', padding: 12, gap: 12 },
  texts: { flex: 1, gap: SPACING.xs },
  details: { columnGap: 12, rowGap: 2 },
  action: { marginLeft: -12 },
});
