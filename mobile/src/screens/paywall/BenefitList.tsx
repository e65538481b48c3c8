import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Row';
import { useStores } from '../../context/AppContext';
import { useStoreState } from '../../hooks/useStoreState';
import { PRO_FEATURES, type ProFeature } from '../../stores/entitlement/entitlementStore';
import { SPACING } from '../../styles/theme';
import { BenefitPicture } from './BenefitPicture';

/** What Pro unlocks. Premium maps are promised only when the server has some, and by name. */
export function BenefitList({ firstFeature = 'offline' }: { firstFeature?: ProFeature }) {
  const { t } = useTranslation();
  const premiumMaps = useStoreState(useStores().serverInfo).info?.premiumMaps ?? [];
  const features = [...new Set([firstFeature, ...PRO_FEATURES])].filter(
    (feature) => feature !== 'premiumMaps' || premiumMaps.length > 0,
  );

  return features.map((feature) => (
    <Row key={feature} gap={SPACING.md}>
      <BenefitPicture feature={feature} />
      <View style={styles.texts}>
        <AppText variant="subheading">{t(`pro.benefit.${feature}.title`)}</AppText>
        <AppText variant="detail" color="textMuted">
          {feature === 'premiumMaps'
            ? premiumMaps.map(({ name }) => name).join(', ')
            : t(`pro.benefit.${feature}.text`)}
        </AppText>
      </View>
    </Row>
  ));
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
