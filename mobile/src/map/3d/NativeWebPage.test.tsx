import { render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { WebView } from 'react-native-webview';
import { createOnShouldStartLoadWithRequest } from 'react-native-webview/src/WebViewShared';
import { NativeWebPage } from './NativeWebPage';

const BASE_URL = 'https://maps.example/';

/** Passes a navigation through the library's own check, which both platforms use. */
function isNavigationAllowed(url) {
  render(<NativeWebPage source={{ html: '', baseUrl: BASE_URL }} />);
  const { originWhitelist, onShouldStartLoadWithRequest } = screen.UNSAFE_getByType(WebView).props;
  const answerRequest = jest.fn();
  createOnShouldStartLoadWithRequest(
    answerRequest,
    originWhitelist,
    onShouldStartLoadWithRequest,
  )({ nativeEvent: { url } });
  return answerRequest.mock.calls[0][0];
}

describe('NativeWebPage', () => {
  it('loads the bundled page', () => {
    expect(isNavigationAllowed(BASE_URL)).toBe(true);
  });

  it.each(['https://other.example/', 'https://maps.example.other.example/', `${BASE_URL}tours`])(
    'does not navigate to %s',
    (url) => {
      expect(isNavigationAllowed(url)).toBe(false);
    },
  );

  it('does not pass a refused URL to another app', () => {
    isNavigationAllowed('mailto:someone@other.example');
    expect(Linking.canOpenURL).not.toHaveBeenCalled();
  });
});
