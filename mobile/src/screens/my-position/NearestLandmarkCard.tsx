import type { NearestLandmark } from '@forcella/core/places/nearestLandmark';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { PLACE_ICONS } from '../../components/places/placeIcons';
import { Row } from '../../components/Row';
import { useStores } from '../../context/AppContext';
import { useStoreState } from '../../hooks/useStoreState';
import { formatNearestLandmark } from '../../i18n/positionText';

export function NearestLandmarkCard({ nearest }: { nearest: NearestLandmark }) {
  const localization = useStoreState(useStores().localization);
  const { t, formatter } = localization;
  const { kind, ele } = nearest.landmark;
  return (
    <Card>
      <Row gap={12}>
        <Icon path={PLACE_ICONS[kind]} size={28} color="secondary" />
        <View style={styles.texts}>
          <AppText variant="subheading">{formatNearestLandmark(localization, nearest)}</AppText>
          <AppText variant="detail" color="textMuted">
            {t(`places.kind.${kind}`)}
            {ele !== null && ` · ${formatter.formatElevation(ele)}`}
          </AppText>
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
