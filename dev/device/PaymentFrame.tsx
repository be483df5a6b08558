import {useRef} from 'react';

import type {PaymentPageProps} from '../../src/device/types';

export function PaymentFrame({pageUrl, onReturn}: PaymentPageProps) {
  const hasLoaded = useRef(false);

  // A cross-origin frame hides its URL. The fake gateway's only navigation is to the return URL.
  function handleLoad() {
    if (hasLoaded.current) {
      onReturn();
    }
    hasLoaded.current = true;
  }

  return (
    <iframe title="Payment page" src={pageUrl} onLoad={handleLoad} className="payment-frame" />
  );
}
