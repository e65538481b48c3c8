import type { AlternativeKind } from '@forcella/core/guidance/rerouting/alternative';
import type { Fix } from '@forcella/core/model/fix';
import { useNavigation } from '@react-navigation/native';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { SPACING } from '../../styles/theme';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';
import { AlternativeCard } from './AlternativeCard';
import { usePlanChange } from './usePlanChange';

interface PlanChangeSheetProps {
  fix: Fix;
  onClose: () => void;
}

/** Pressing a card only selects it. The footer button replaces the route. */
export function PlanChangeSheet({ fix, onClose }: PlanChangeSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { planChange, results, hasFailed, repeatSearch } = usePlanChange(fix);
  const [selectedKind, setSelectedKind] = useState<AlternativeKind | null>(null);
  const [isPathBlocked, setIsPathBlocked] = useState(false);
  const selected = selectedKind && results[selectedKind];

  const accept = useAsyncAction(async () => {
    if (!selectedKind || selected?.status !== 'found') return;
    await planChange.acceptAlternative(selectedKind, selected);
    onClose();
    navigation.navigate('Guidance', undefined, { pop: true });
  }, t('guidance.start.failed'));
  const block = useAsyncAction(async () => {
    await planChange.blockPathAhead();
    setIsPathBlocked(true);
    setSelectedKind(null);
    repeatSearch();
  });
  const isBlockOffered = !isPathBlocked && selected?.status === 'found' && selected.usesPathAhead;

  return (
    <Sheet
      title={t('rerouting.plan.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('rerouting.plan.accept')}
          isDisabled={selected?.status !== 'found'}
          isLoading={accept.isRunning}
          onPress={accept.runAction}
          style={styles.accept}
        />
      }
    >
      {hasFailed && (
        <Notice
          tone="danger"
          message={t('rerouting.plan.failed')}
          action={{ label: t('common.retry'), onPress: repeatSearch }}
        />
      )}
      {planChange.isOnSnow && <Notice tone="warning" message={t('rerouting.plan.onSnow')} />}
      {isPathBlocked && <Notice message={t('rerouting.plan.blocked')} />}
      <View role="radiogroup" aria-label={t('rerouting.plan.title')} style={styles.cards}>
        {planChange.kinds.map((kind) => (
          <Fragment key={kind}>
            <AlternativeCard
              kind={kind}
              result={results[kind]}
              isSelected={kind === selectedKind}
              onSelect={() => setSelectedKind(kind)}
            />
            {kind === selectedKind && isBlockOffered && (
              <Notice
                message={t('rerouting.plan.usesPathAhead')}
                action={{ label: t('rerouting.plan.block'), onPress: block.runAction }}
              />
            )}
          </Fragment>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.sm },
  accept: { flexGrow: 1, minHeight: 56 },
});
