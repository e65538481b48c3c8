import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Android's double-tap timeout of 300 ms, plus a tolerance of 100 ms. */
const DOUBLE_TAP_TIMEOUT_MS = 400;

/**
 * Blocks touches for `DOUBLE_TAP_TIMEOUT_MS`, so that a double tap cannot both open a modal and
 * press one of its buttons.
 */
export function DoubleTapGuard() {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);
  return isActive ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
