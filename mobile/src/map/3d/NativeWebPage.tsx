import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { WebPageProps } from '../../views/webPage';

// The library opens a URL outside `originWhitelist` in the system's browser, without calling
// `onShouldStartLoadWithRequest`.
const ALL_ORIGINS = ['*'];

export function NativeWebPage({ ref, source, onMessage, onTerminated }: WebPageProps) {
  const webViewRef = useRef<WebView>(null);
  useImperativeHandle(
    ref,
    () => ({ postMessage: (message) => webViewRef.current?.postMessage(message) }),
    [],
  );

  return (
    <WebView
      ref={webViewRef}
      testID="web-page"
      source={source}
      originWhitelist={ALL_ORIGINS}
      // iOS also calls this for the bundled page, with `source.baseUrl`.
      onShouldStartLoadWithRequest={({ url }) => url.toLowerCase() === source.baseUrl.toLowerCase()}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      onContentProcessDidTerminate={onTerminated}
      onRenderProcessGone={onTerminated}
      allowsLinkPreview={false}
      bounces={false}
      overScrollMode="never"
      scrollEnabled={false}
      setBuiltInZoomControls={false}
      textInteractionEnabled={false}
      style={styles.page}
    />
  );
}

// The default is white, which would flash in the dark theme.
const styles = StyleSheet.create({ page: { backgroundColor: 'transparent' } });
