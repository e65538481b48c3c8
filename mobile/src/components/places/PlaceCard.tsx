import { getBearingDeg, getDistanceM } from '@forcella/core/geometry/sphere';
import type { FoundPlace } from '@forcella/core/places/foundPlace';
import { mdiClose, mdiNearMe } from '@mdi/js';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { useStores } from '../../context/AppContext';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useCurrentFix } from '../../hooks/usePosition';
import { useStoreState } from '../../hooks/useStoreState';
import { formatCompassPoint } from '../../i18n/instructions/directionText';
import { formatPlaceName, formatPlaceSummary } from '../../i18n/placeText';
import { SPACING } from '../../styles/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { IconLabel } from '../IconLabel';
import { Panel } from '../Panel';
import { Row } from '../Row';
import { PlaceActions } from './PlaceActions';
import { PlaceAttributes } from './PlaceAttributes';
import { getPlaceIcon } from './placeIcons';

interface PlaceCardProps extends Pick<ViewProps, 'onLayout'> {
  place: FoundPlace;
  bottomInset?: number;
  onAddToPlan?: () => void;
  onClose: () => void;
  /** The main action. */
  children: ReactNode;
}

/** A non-modal panel over the bottom of a map. */
export function PlaceCard({
  place,
  bottomInset = 0,
  onLayout,
  onAddToPlan,
  onClose,
  children,
}: PlaceCardProps) {
  const localization = useStoreState(useStores().localization);
  const { t, formatter } = localization;
  const fix = useCurrentFix();
  const name = formatPlaceName(localization, place);
  const summary = formatPlaceSummary(localization, place);
  useBackHandler(onClose, useIsScreenActive());

  return (
    <Panel onLayout={onLayout} style={[styles.card, { paddingBottom: bottomInset + SPACING.sm }]}>
      <Row gap={12} style={styles.header}>
        <Icon path={getPlaceIcon(place)} size={28} color="secondary" />
        <View aria-live="polite" style={styles.title}>
          <AppText role="heading" variant="subheading" numberOfLines={2}>
            {name}
          </AppText>
          {summary !== '' && (
            <AppText variant="detail" color="textMuted">
              {summary}
            </AppText>
          )}
        </View>
        <IconButton icon={mdiClose} label={t('common.close')} onPress={onClose} />
      </Row>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {fix && (
          <IconLabel
            icon={mdiNearMe}
            iconLabel={t('common.distance')}
            text={t('places.direction', {
              distance: formatter.formatDistance(getDistanceM(fix, place)),
              compass: formatCompassPoint(t, getBearingDeg(fix, place)),
            })}
          />
        )}
        <PlaceAttributes place={place} />
      </ScrollView>
      {children}
      <PlaceActions place={place} name={name} onAddToPlan={onAddToPlan} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    maxHeight: '66%',
    paddingTop: 12,
    gap: SPACING.sm,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  header: { marginRight: -SPACING.sm },
  title: { flex: 1 },
  content: { gap: SPACING.xs },
});
