import { mdiWhiteBalanceSunny } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '../../components/ListRow';
import { ProBadge } from '../../components/ProBadge';
import { useProGate } from '../../hooks/useProGate';
import type { StackParams } from '../screenParams';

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
