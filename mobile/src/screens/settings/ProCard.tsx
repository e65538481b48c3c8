import { mdiCheckDecagram, mdiChevronRight, mdiImageFilterHdr } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useIsPro } from '../../hooks/useProGate';
import { createStyleHook } from '../../styles/createStyleHook';
import { RADIUS, SPACING } from '../../styles/theme';

export function ProCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isPro = useIsPro();
  return (
    <Touchable onPress={() => navigation.navigate('Paywall')} style={styles.card}>
      <Icon path={isPro ? mdiCheckDecagram : mdiImageFilterHdr} size={36} color="onPrimary" />
      <View style={styles.texts}>
        <AppText variant="subheading" color="onPrimary">
          {t('pro.title')}
        </AppText>
        <AppText variant="detail" color="onPrimary">
          {t(isPro ? 'settings.pro.active' : 'settings.pro.free')}
        </AppText>
      </View>
      <Icon path={mdiChevronRight} size={20} color="onPrimary" />
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.primary,
  },
  texts: { flex: 1 },
}));
