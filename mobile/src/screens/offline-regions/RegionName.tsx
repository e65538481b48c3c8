import { MAX_NAME_LENGTH } from '@forcella/core/model/route';
import { mdiPencilOutline } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { Touchable } from '../../components/Touchable';
import { useStores } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import type { OfflineRegion } from '../../stores/regions/offlineRegion';
import { MIN_TOUCH_SIZE, SPACING } from '../../styles/theme';

/** The name of a region, which a tap renames. */
export function RegionName({ region }: { region: OfflineRegion }) {
  const { t } = useTranslation();
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('offline.rename.label', { name: region.name })}
        onPress={() => setIsRenaming(true)}
        style={styles.button}
      >
        <AppText variant="subheading" numberOfLines={3} style={styles.name}>
          {region.name}
        </AppText>
        <Icon path={mdiPencilOutline} size={18} color="textMuted" />
      </Touchable>
      {isRenaming && <RenameSheet region={region} onClose={() => setIsRenaming(false)} />}
    </>
  );
}

function RenameSheet({ region, onClose }: { region: OfflineRegion; onClose: () => void }) {
  const { t } = useTranslation();
  const { regions } = useStores();
  const confirmDiscard = useDiscardConfirmation();
  const [name, setName] = useState(region.name);
  const saving = useAsyncAction(async () => {
    await regions.renameRegion(region.id, name.trim() || region.name);
    onClose();
  });
  const closeSheet = useAsyncAction(async () => {
    if (name === region.name || (await confirmDiscard())) onClose();
  });
  const footer = (
    <Button label={t('common.save')} isLoading={saving.isRunning} onPress={saving.runAction} />
  );
  return (
    <Sheet title={t('offline.rename.title')} footer={footer} onClose={closeSheet.runAction}>
      <TextField
        label={t('common.name')}
        defaultValue={region.name}
        placeholder={region.name}
        maxLength={MAX_NAME_LENGTH}
        autoFocus
        selectTextOnFocus
        onChangeText={setName}
        onSubmitEditing={() => saving.runAction()}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 10,
  },
  name: { flexShrink: 1 },
});
