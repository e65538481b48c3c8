import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { StatisticValue } from '../../../components/StatisticGrid';
import { useStores } from '../../../context/AppContext';
import { useFormatter } from '../../../hooks/useFormatter';
import { useStoreSelection } from '../../../hooks/useStoreState';

export function ElapsedTime() {
  const { t } = useTranslation();
  const { formatHours } = useFormatter();
  const label = t('guidance.figure.elapsed');
  const value = useStoreSelection(useStores().recording, ({ session }) =>
    formatHours(session?.statistics.durationSec ?? 0),
  );
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`}>
      <StatisticValue isFixedSize isSecondary value={value} />
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
    </View>
  );
}
