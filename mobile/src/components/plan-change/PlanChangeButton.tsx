import type { Fix } from '@forcella/core/model/fix';
import { mdiSignDirection } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FLOATING_SHADOW } from '../../styles/theme';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { PlanChangeSheet } from './PlanChangeSheet';

/** A floating button that opens the plan change sheet. It is hidden while `fix` is `null`. */
export function PlanChangeButton({ fix, isIconOnly }: { fix: Fix | null; isIconOnly?: boolean }) {
  const { t } = useTranslation();
  const [openedAtFix, setOpenedAtFix] = useState<Fix | null>(null);
  const props = {
    icon: mdiSignDirection,
    label: t('rerouting.plan.title'),
    onPress: () => setOpenedAtFix(fix),
  };
  return (
    <>
      {fix && isIconOnly && <IconButton {...props} variant="floating" />}
      {fix && !isIconOnly && <Button {...props} variant="secondary" style={styles.floating} />}
      {openedAtFix && <PlanChangeSheet fix={openedAtFix} onClose={() => setOpenedAtFix(null)} />}
    </>
  );
}

const styles = StyleSheet.create({ floating: { flexShrink: 1, boxShadow: FLOATING_SHADOW } });
