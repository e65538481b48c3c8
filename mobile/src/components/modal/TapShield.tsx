import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Android's double-tap timeout of 300 ms, plus 100 ms for slower taps in the cold. */
const DOUBLE_TAP_TIMEOUT_MS = 400;

/** Takes the second tap of a double tap, which would answer a modal that the first one opened. */
export function TapShield() {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);
  return isActive ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
