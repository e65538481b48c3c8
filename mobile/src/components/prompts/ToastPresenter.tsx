import { mdiCheckCircleOutline } from '@mdi/js';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStores } from '../../context/AppContext';
import { useStoreSelection } from '../../hooks/useStoreState';
import { FLOATING_SHADOW, RADIUS, SPACING } from '../../styles/theme';
import { Notice } from '../Notice';

const SUCCESS_DURATION_MS = 3500;

/** Shows the prompt store's toast. A success fades by itself; an error waits for the user. */
export function ToastPresenter() {
  const { t } = useTranslation();
  const { prompts } = useStores();
  const insets = useSafeAreaInsets();
  const toast = useStoreSelection(prompts, (state) => state.toast);

  useEffect(() => {
    if (toast) AccessibilityInfo.announceForAccessibility(toast.message);
    if (toast?.kind !== 'success') return undefined;
    const timer = setTimeout(prompts.dismissToast, SUCCESS_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, prompts]);

  if (!toast) return null;
  return (
    <View
      style={[
        styles.toast,
        toast.kind === 'success' && styles.untouchable,
        { top: insets.top + SPACING.sm },
      ]}
    >
      {toast.kind === 'success' ? (
        <Notice tone="success" icon={mdiCheckCircleOutline} message={toast.message} />
      ) : (
        <Notice
          tone="danger"
          message={toast.message}
          action={{ label: t('common.ok'), onPress: prompts.dismissToast }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    borderRadius: RADIUS.input,
    boxShadow: FLOATING_SHADOW,
  },
  untouchable: { pointerEvents: 'none' },
});
