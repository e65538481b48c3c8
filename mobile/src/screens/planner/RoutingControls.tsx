import { getPlanLimit, type SegmentMode } from '@forcella/core/planner/plan';
import { LIMITS } from '@forcella/core/ways/difficulty';
import { mdiChevronDown } from '@mdi/js';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { useStores } from '../../context/AppContext';
import { useStoreState } from '../../hooks/useStoreState';
import { ModeControl } from './ModeControl';
import { getProfileIcon, RoutingRulesSheet } from './RoutingRulesSheet';
import { useCanRoute } from './useCanRoute';
import { useIsPanelNarrow } from './useIsPanelNarrow';

export function RoutingControls() {
  const { t } = useTranslation();
  const { planner, prompts } = useStores();
  const { plan, mode } = useStoreState(planner);
  const canRoute = useCanRoute();
  const isNarrow = useIsPanelNarrow();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const limit = getPlanLimit(plan);
  const profileName = t(`common.profile.${plan.profile}`);
  const limitName =
    limit === 'viaFerrata'
      ? t('planner.rules.viaFerrata')
      : t('planner.rules.upTo', { grade: limit });
  const names = LIMITS[plan.profile].length > 1 ? [profileName, limitName] : [profileName];
  const description = `${t('planner.profile.title')}: ${names.join(', ')}`;
  const rulesButton = { icon: getProfileIcon(plan.profile), onPress: () => setIsSheetOpen(true) };

  useEffect(() => {
    if (canRoute) prompts.dismissError(t('common.notAvailableOffline'));
  }, [canRoute, prompts, t]);

  function handleModeChange(chosenMode: SegmentMode): void {
    planner.setMode(chosenMode);
    if (chosenMode === 'routed' && !canRoute) prompts.showError(t('common.notAvailableOffline'));
  }

  return (
    <Row>
      <View style={styles.mode}>
        <ModeControl
          label={t('planner.mode.nextSegment')}
          mode={canRoute ? mode : 'hand'}
          onChange={handleModeChange}
        />
      </View>
      {isNarrow ? (
        <IconButton {...rulesButton} variant="outlined" label={description} />
      ) : (
        <Chip
          {...rulesButton}
          label={names[names.length - 1]}
          accessibilityLabel={description}
          trailingIcon={mdiChevronDown}
        />
      )}
      {isSheetOpen && <RoutingRulesSheet onClose={() => setIsSheetOpen(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({ mode: { flex: 1 } });
