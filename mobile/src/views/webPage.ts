import type { Ref } from 'react';

export interface WebPageHandle {
  /** Reaches the page as the `data` of a `message` event. */
  postMessage: (message: string) => void;
}

/** A view that shows one bundled HTML page and never navigates away from it. */
export interface WebPageProps {
  ref: Ref<WebPageHandle>;
  /** The page loads again whenever this changes. */
  source: { html: string; baseUrl: string };
  /** Receives what the page passes to `ReactNativeWebView.postMessage`. */
  onMessage: (message: string) => void;
  /** Called when the system has ended the page's process, usually to free memory. */
  onTerminated: () => void;
}
