import {render} from '@testing-library/react-native';
import {WebView} from 'react-native-webview';

import {PaymentWebView} from './PaymentWebView';

jest.mock('react-native-webview', () => ({WebView: jest.fn(() => null)}));

const RETURN_URL = 'https://yamaa.test/return';

async function renderWebView() {
  const callbacks = {onReturn: jest.fn(), onError: jest.fn()};
  await render(
    <PaymentWebView pageUrl="https://gateway.test/pay" returnUrl={RETURN_URL} {...callbacks} />,
  );
  return {...callbacks, webViewProps: WebView.mock.lastCall[0]};
}

it.each(['onShouldStartLoadWithRequest', 'onNavigationStateChange'])(
  'detects the return URL in %s',
  async eventName => {
    const {webViewProps, onReturn} = await renderWebView();

    webViewProps[eventName]({url: `${RETURN_URL}?result=1`});

    expect(onReturn).toHaveBeenCalled();
  },
);

it('ignores the return URL inside a query string', async () => {
  const {webViewProps, onReturn} = await renderWebView();

  webViewProps.onNavigationStateChange({url: `https://bank.test/?next=${RETURN_URL}`});

  expect(onReturn).not.toHaveBeenCalled();
});

it.each([
  ['https://bank.test/3ds', true],
  ['about:blank', true],
  ['http://bank.test/3ds', false],
  ['yamaa://bookings', false],
])('for %s, onShouldStartLoadWithRequest returns %s', async (url, expected) => {
  const {webViewProps} = await renderWebView();

  expect(webViewProps.onShouldStartLoadWithRequest({url})).toBe(expected);
});

it.each(['onError', 'onRenderProcessGone', 'onContentProcessDidTerminate'])(
  'reports %s as an error',
  async eventName => {
    const {webViewProps, onError} = await renderWebView();

    webViewProps[eventName]();

    expect(onError).toHaveBeenCalled();
  },
);
