import { type ReactNode, use, useEffect, useState } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Pressable,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackHandler } from '../../hooks/useBackHandler';
import { createStyleHook } from '../../styles/createStyleHook';
import { SPACING } from '../../styles/theme';
import { IsTopModalContext } from './ModalHost';
import { DoubleTapGuard } from './DoubleTapGuard';

const ENTRANCE_DURATION_MS = 180;
const ENTRANCE_OFFSET_DP = 32;

interface ModalFrameProps {
  label: string;
  position: 'center' | 'flex-end';
  onClose: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The scrim, entrance animation, keyboard avoidance and back handler of sheets and dialogs. */
export function ModalFrame({ label, position, onClose, style, children }: ModalFrameProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [opacity] = useState(() => new Animated.Value(0));
  const translateY = opacity.interpolate({
    inputRange: [0, 1],
    outputRange: [ENTRANCE_OFFSET_DP, 0],
  });
  const isTopModal = use(IsTopModalContext);
  useBackHandler(onClose, isTopModal);
  useEffect(() => {
    Animated.timing(opacity, {
      toValue: 1,
      duration: ENTRANCE_DURATION_MS,
      useNativeDriver: true,
    }).start();
  }, [opacity]);

  return (
    <Animated.View style={[styles.scrim, { opacity }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View
          style={[styles.fill, { justifyContent: position, paddingTop: insets.top + SPACING.md }]}
        >
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
          <Animated.View
            role="dialog"
            aria-modal
            aria-label={label}
            onAccessibilityEscape={onClose}
            style={[styles.surface, style, { transform: [{ translateY }] }]}
          >
            {children}
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
      {isTopModal && <DoubleTapGuard key={label} />}
    </Animated.View>
  );
}

const useStyles = createStyleHook((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  fill: { flex: 1 },
  surface: { flexShrink: 1, backgroundColor: colors.elevated, overflow: 'hidden' },
}));
