import {WebView} from 'react-native-webview';

import type {PaymentPageProps} from '../types';

export function PaymentWebView({pageUrl, returnUrl, onReturn, onError}: PaymentPageProps) {
  function handleNavigation({url}: {url: string}) {
    if (url.startsWith(returnUrl)) {
      onReturn();
    }
  }

  function shouldStartLoad({url}: {url: string}) {
    handleNavigation({url});
    // Each bank has its own 3-D Secure host, and its page uses blank frames.
    return url === pageUrl || /^(https:|about:)/.test(url);
  }

  return (
    <WebView
      source={{uri: pageUrl}}
      startInLoadingState
      // The WebView hands a URL outside this list to the system, bypassing shouldStartLoad.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={shouldStartLoad}
      // Android does not call onShouldStartLoadWithRequest for a form POST.
      onNavigationStateChange={handleNavigation}
      onError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
    />
  );
}
