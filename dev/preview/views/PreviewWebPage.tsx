import type { WebPageProps } from '@forcella/mobile/src/views/webPage';
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

/** Runs the phone's page in a frame, with the bridge that react-native-webview has on Android. */
export function PreviewWebPage({ ref, source, onMessage }: WebPageProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const receiveMessage = useEffectEvent(onMessage);

  useImperativeHandle(
    ref,
    () => ({
      postMessage: (data) =>
        frameRef.current?.contentDocument?.dispatchEvent(new MessageEvent('message', { data })),
    }),
    [],
  );

  useEffect(() => {
    const pageWindow = frameRef.current?.contentWindow;
    if (!pageWindow) return;
    const bridge = { postMessage: (message: string) => setTimeout(() => receiveMessage(message)) };
    // Unlike `srcdoc`, writing keeps the window, so the bridge exists before the page's script runs.
    Object.assign(pageWindow, { ReactNativeWebView: bridge });
    pageWindow.document.write(source.html);
    pageWindow.document.close();
  }, [source]);

  return (
    <iframe ref={frameRef} data-testid="web-page" title="WebView" style={{ flex: 1, border: 0 }} />
  );
}
