import type { FoundPlace } from '@forcella/core/places/foundPlace';
import { mdiBedOutline, mdiCalendarClock, mdiPhone, mdiSnowflake, mdiWeb } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatter } from '../../hooks/useFormatter';
import { formatOpeningHours } from '../../i18n/openingHoursText';
import { SPACING } from '../../styles/theme';
import { Chip } from '../Chip';
import { IconLabel } from '../IconLabel';

/** The season, lodging and contact attributes of `place`. */
export function PlaceAttributes({ place }: { place: FoundPlace }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const openUrl = useAsyncAction(useServices().device.openUrl, t('places.linkFailed')).runAction;
  const { season, bedCount, hasWinterRoom, phone, website } = place;
  return (
    <>
      <View style={styles.attributes}>
        {season !== undefined && (
          <IconLabel
            icon={mdiCalendarClock}
            iconLabel={t('places.season')}
            text={formatOpeningHours({ t, formatter }, season)}
          />
        )}
        {bedCount !== undefined && (
          <IconLabel
            icon={mdiBedOutline}
            iconLabel={t('places.lodging')}
            text={t('places.beds', { count: bedCount })}
          />
        )}
        {hasWinterRoom !== undefined && (
          <IconLabel
            icon={mdiSnowflake}
            iconLabel={t('places.lodging')}
            text={t(hasWinterRoom ? 'places.winterRoom' : 'places.noWinterRoom')}
          />
        )}
      </View>
      <View style={styles.links}>
        {phone !== undefined && (
          <Chip
            icon={mdiPhone}
            label={phone}
            accessibilityLabel={t('places.call', { phone })}
            onPress={() => openUrl(getDialerUrl(phone))}
          />
        )}
        {website !== undefined && (
          <Chip icon={mdiWeb} label={t('places.website')} onPress={() => openUrl(website)} />
        )}
      </View>
    </>
  );
}

/** The zero of "+43 (0)512" is dialled only without the country code. */
function getDialerUrl(phone: string): string {
  return `tel:${phone.replace(/(\d) ?\(0\)/, '$1').replace(/[^+\d]/g, '')}`;
}

const styles = StyleSheet.create({
  attributes: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.xs, columnGap: SPACING.md },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
