import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Introduction } from '../../components/Introduction';
import { Notice } from '../../components/Notice';
import { ScrollContent, StackScreen } from '../../components/Screen';
import { useStores } from '../../context/AppContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsPro } from '../../hooks/useProGate';
import type { StackRouteProps } from '../screenParams';
import { BenefitList } from './BenefitList';
import { PurchaseButtons } from './PurchaseButtons';

export function PaywallScreen({ route }: StackRouteProps<'Paywall'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { entitlement, prompts } = useStores();
  const isPro = useIsPro();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const [wasProAtOpening] = useState(isPro);

  const openUnlockedFeature = useEffectEvent(() => {
    const openFeature = entitlement.takePendingAction();
    prompts.dismissToast();
    navigation.goBack();
    if (openFeature) openFeature();
    else prompts.showSuccess(t('pro.unlocked'));
  });
  useEffect(() => {
    if (isPro && !wasProAtOpening && isFocused) openUnlockedFeature();
  }, [isPro, wasProAtOpening, isFocused]);
  useEffect(() => () => void entitlement.takePendingAction(), [entitlement]);

  return (
    <StackScreen
      title={t('pro.title')}
      footer={
        isPro ? (
          <Notice tone="success" message={t('pro.unlocked')} />
        ) : (
          // The key loads the price again when the connection returns.
          <PurchaseButtons key={String(isOnline)} />
        )
      }
    >
      <ScrollContent>
        <Introduction heading={t('pro.tagline')} text={t('pro.terms')} />
        <BenefitList firstFeature={route.params?.feature} />
      </ScrollContent>
    </StackScreen>
  );
}
