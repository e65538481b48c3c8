import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { useServices, useStores } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useStoreState } from '../../hooks/useStoreState';

export function PurchaseButtons() {
  const { t } = useTranslation();
  const { entitlement, prompts } = useStores();
  const { isPending } = useStoreState(entitlement);
  const price = useAsyncValue(useServices().billing.getPrice);

  const buyPro = useAsyncAction(async () => {
    const { state } = await entitlement.buyPro();
    if (state === 'notPurchased') prompts.showError(t('pro.purchaseFailed'));
  }, t('pro.purchaseFailed'));
  const redeemCode = useAsyncAction(entitlement.redeemCode, t('pro.storeUnreachable'));
  const restorePurchase = useAsyncAction(async () => {
    prompts.dismissError(t('pro.nothingToRestore'));
    const { state } = await entitlement.restorePurchase();
    if (state === 'notPurchased') prompts.showError(t('pro.nothingToRestore'));
  }, t('pro.storeUnreachable'));
  useEffect(() => {
    if (price.status === 'loaded') prompts.dismissError(t('pro.storeUnreachable'));
  }, [price.status, prompts, t]);

  return (
    <>
      {isPending && <Notice message={t('pro.pending')} />}
      {!isPending && price.status === 'failed' && (
        <Notice
          tone="warning"
          message={t('pro.storeUnreachable')}
          action={{ label: t('common.retry'), onPress: price.retryLoad }}
        />
      )}
      {!isPending && (
        <Button
          label={price.status === 'loaded' ? t('pro.buyFor', { price: price.value }) : t('pro.buy')}
          isDisabled={price.status === 'failed'}
          isLoading={price.status === 'loading' || buyPro.isRunning}
          onPress={buyPro.runAction}
        />
      )}
      <Row isWrapping gap={0} style={styles.secondaryButtons}>
        <Button
          variant="plain"
          label={t('pro.restore')}
          isLoading={restorePurchase.isRunning}
          onPress={restorePurchase.runAction}
        />
        <Button variant="plain" label={t('pro.redeem')} onPress={redeemCode.runAction} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  secondaryButtons: { justifyContent: 'space-evenly', marginBottom: -8 },
});
