import type { Route } from '@forcella/core/model/route';
import { hasOnlyTurnPoints } from '@forcella/core/planner/turnPoints';
import { mdiVectorPolyline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';

/** Offers to replace the straight lines between an imported route's turn points with paths. */
export function TurnPointNotice({ route }: { route: Route }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!hasOnlyTurnPoints(route)) return null;
  return (
    <Notice
      tone="warning"
      icon={mdiVectorPolyline}
      message={t('routes.turnPoints.message', { pointCount: route.track.length })}
      action={{
        label: t('routes.turnPoints.action'),
        onPress: () =>
          navigation.navigate('Planner', { routeId: route.id, shouldFollowPaths: true }),
      }}
    />
  );
}
