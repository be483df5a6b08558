import {keepPreviousData} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ErrorState} from '../../components/feedback/ErrorState';
import {Skeleton, SkeletonBlock} from '../../components/feedback/Skeleton';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import type {RootStackScreenProps} from '../../navigation/types';
import {useGetQuote} from '../../services/generated/checkout';
import type {BookingResponse} from '../../services/generated/models';
import {CheckoutForm} from './components/CheckoutForm';
import {NothingDueView} from './components/SuccessView';
import {type CheckoutInput, useCheckout} from './hooks/useCheckout';

const MAX_QTY = 10;

/** A link can carry any `qty`, and the server quotes only from 1 to MAX_QTY. */
function getInitialQty(qty = 1) {
  return Number.isInteger(qty) && qty >= 1 && qty <= MAX_QTY ? qty : 1;
}

function CheckoutSkeleton() {
  return (
    <Skeleton className="gap-4 px-gutter">
      <SkeletonBlock className="h-40 rounded-card" />
      <SkeletonBlock className="h-5 w-24 rounded-full" />
      <SkeletonBlock className="h-14 rounded-card" />
      <SkeletonBlock className="h-28 rounded-card" />
    </Skeleton>
  );
}

export function CheckoutScreen({navigation, route}: RootStackScreenProps<'Checkout'>) {
  const {t} = useTranslation();
  const [qty, setQty] = useState(getInitialQty(route.params.qty));
  const [confirmedBooking, setConfirmedBooking] = useState<BookingResponse>();
  const checkout = useCheckout();
  // With a gcTime of 0, returning to a quantity never shows its earlier quote as current.
  const quoteQuery = useGetQuote(
    {sessionId: route.params.sessionId, qty},
    {query: {placeholderData: keepPreviousData, gcTime: 0}},
  );

  function submitCheckout(input: CheckoutInput) {
    checkout.mutate(input, ({booking, payment}) => {
      if (payment) {
        navigation.replace('Payment', {paymentId: payment.id});
      } else {
        setConfirmedBooking(booking);
      }
    });
  }

  function renderContent() {
    const {data: quote, error, isPlaceholderData, refetch} = quoteQuery;
    if (!quote) {
      return error ? <ErrorState error={error} onRetry={refetch} /> : <CheckoutSkeleton />;
    }
    return (
      <CheckoutForm
        quote={quote}
        isQuoteStale={isPlaceholderData}
        quoteError={error}
        onQuoteRetry={refetch}
        qty={qty}
        onQtyChange={setQty}
        isSubmitting={checkout.isPending}
        submitError={checkout.error}
        onSubmit={submitCheckout}
      />
    );
  }

  if (confirmedBooking) {
    return <NothingDueView booking={confirmedBooking} />;
  }
  return (
    <Screen>
      <ScreenHeader title={t('checkout.title')} />
      {renderContent()}
    </Screen>
  );
}
