import { mdiCheckCircleOutline } from '@mdi/js';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStores } from '../../context/AppContext';
import { useStoreSelection } from '../../hooks/useStoreState';
import { FLOATING_SHADOW, RADIUS, SPACING } from '../../styles/theme';
import { useTheme } from '../../styles/useTheme';
import { Notice } from '../Notice';
import { TONE_COLORS } from '../tones';

const DURATIONS_MS = { success: 3500, error: 15_000 };
/** The toast's top offset, which leaves the header's buttons uncovered. */
const HEADER_HEIGHT_DP = 64;
/** The toast's top offset during guidance, which leaves the instruction banner uncovered. */
const GUIDANCE_BANNER_HEIGHT_DP = 216;

/** Shows the prompt store's toast. */
export function ToastPresenter() {
  const { t } = useTranslation();
  const { guidance, prompts } = useStores();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const toast = useStoreSelection(prompts, (state) => state.toast);
  const isGuiding = useStoreSelection(guidance, (state) => state.status === 'active');

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(prompts.dismissToast, DURATIONS_MS[toast.kind]);
    return () => clearTimeout(timer);
  }, [toast, prompts]);

  if (!toast) return null;
  const { foreground, background } = TONE_COLORS[toast.kind === 'success' ? 'success' : 'danger'];
  return (
    <View
      style={[
        styles.toast,
        toast.kind === 'success' && styles.nonInteractive,
        { borderColor: colors[foreground], backgroundColor: colors[background] },
        { top: insets.top + (isGuiding ? GUIDANCE_BANNER_HEIGHT_DP : HEADER_HEIGHT_DP) },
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
    minHeight: 52,
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.input,
    boxShadow: FLOATING_SHADOW,
  },
  nonInteractive: { pointerEvents: 'none' },
});
