import {
  DEFAULT_ACTIVITY_BY_PROFILE,
  ROUTING_PROFILES,
  type RoutingProfile,
} from '@forcella/core/model/activity';
import { setProfile } from '@forcella/core/planner/editPlan';
import { mdiChevronDown } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ACTIVITY_ICONS } from '../../components/activityIcons';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { OptionSheet } from '../../components/OptionSheet';
import { Row } from '../../components/Row';
import { useStores } from '../../context/AppContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useStoreState } from '../../hooks/useStoreState';
import { ModeControl } from './ModeControl';
import { useIsNarrow } from './useIsNarrow';

function getProfileIcon(profile: RoutingProfile): string {
  return ACTIVITY_ICONS[DEFAULT_ACTIVITY_BY_PROFILE[profile]];
}

export function RoutingControls() {
  const { t } = useTranslation();
  const { planner } = useStores();
  const { plan, mode } = useStoreState(planner);
  const isOnline = useIsOnline();
  const isNarrow = useIsNarrow();
  const [isChoosingProfile, setIsChoosingProfile] = useState(false);
  const profileName = t(`common.profile.${plan.profile}`);
  const profileLabel = `${t('planner.profile.title')}: ${profileName}`;
  const profileButton = {
    icon: getProfileIcon(plan.profile),
    onPress: () => setIsChoosingProfile(true),
  };

  return (
    <Row>
      <View style={styles.mode}>
        <ModeControl
          label={t('planner.mode.nextSegment')}
          mode={isOnline ? mode : 'hand'}
          onChange={planner.setMode}
        />
      </View>
      {isNarrow ? (
        <IconButton {...profileButton} variant="outlined" label={profileLabel} />
      ) : (
        <Chip
          {...profileButton}
          label={profileName}
          accessibilityLabel={profileLabel}
          trailingIcon={mdiChevronDown}
        />
      )}
      {isChoosingProfile && (
        <OptionSheet
          title={t('planner.profile.title')}
          options={ROUTING_PROFILES.map((value) => ({
            value,
            icon: getProfileIcon(value),
            label: t(`common.profile.${value}`),
            description: t(`planner.profile.${value}`),
          }))}
          value={plan.profile}
          onChange={(profile) => planner.editPlan((current) => setProfile(current, profile))}
          onClose={() => setIsChoosingProfile(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ mode: { flex: 1 } });
