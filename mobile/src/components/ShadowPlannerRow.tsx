import { mdiWhiteBalanceSunny } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useProGate } from '../hooks/useProGate';
import type { StackParams } from '../navigation/screenParams';
import { LinkRow } from './ListRow';
import { ProBadge } from './ProBadge';

export function ShadowPlannerRow({ source }: { source: StackParams['ShadowPlanner'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requirePro = useProGate();
  const openShadowPlanner = () => navigation.navigate('ShadowPlanner', source);
  return (
    <LinkRow
      icon={mdiWhiteBalanceSunny}
      title={t('map.layers.shadow')}
      onPress={() => requirePro('shadow', openShadowPlanner)}
    >
      <ProBadge />
    </LinkRow>
  );
}
