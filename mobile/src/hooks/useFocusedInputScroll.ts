import { type RefObject, useEffect, useRef } from 'react';
import { Keyboard, type ScrollView, TextInput } from 'react-native';

/** The input is scrolled to 48 dp below the top, so that its label stays visible. */
const TOP_MARGIN_DP = 48;

function scrollToFocusedInput(scrollView: ScrollView): void {
  const nativeScrollView = scrollView.getNativeScrollRef();
  if (!nativeScrollView) return;
  // The measurement ignores the scroll offset, and gives no result for an input outside the view.
  TextInput.State.currentlyFocusedInput()?.measureLayout(nativeScrollView, (_left, top) =>
    scrollView.scrollTo({ y: Math.max(0, top - TOP_MARGIN_DP) }),
  );
}

/** Returns a ref for a scroll view. iOS leaves the focused input hidden when the keyboard shrinks it. */
export function useFocusedInputScroll(): RefObject<ScrollView | null> {
  const scrollViewRef = useRef<ScrollView>(null);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (scrollViewRef.current) scrollToFocusedInput(scrollViewRef.current);
    });
    return () => subscription.remove();
  }, []);
  return scrollViewRef;
}
