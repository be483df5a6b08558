import {keepPreviousData} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import type {RootStackScreenProps} from '../../navigation/types';
import {useGetQuote} from '../../services/generated/checkout';
import type {BookingResponse} from '../../services/generated/models';
import {CheckoutForm} from './components/CheckoutForm';
import type {PackageChoice} from './components/PackageToggle';
import {QuotePlaceholder} from './components/QuotePlaceholder';
import {NothingDueView} from './components/SuccessView';
import {type CheckoutInput, useCheckout} from './hooks/useCheckout';

const MAX_QTY = 10;

/** A link can carry any `qty`, and the server quotes only from 1 to MAX_QTY. */
function getInitialQty(qty = 1) {
  return Number.isInteger(qty) && qty >= 1 && qty <= MAX_QTY ? qty : 1;
}

export function CheckoutScreen({navigation, route}: RootStackScreenProps<'Checkout'>) {
  const {t} = useTranslation();
  const [qty, setQty] = useState(getInitialQty(route.params.qty));
  const [packageChoice, setPackageChoice] = useState<PackageChoice>({isEnabled: true});
  const [confirmedBooking, setConfirmedBooking] = useState<BookingResponse>();
  const checkout = useCheckout();
  // With a gcTime of 0, returning to a choice never shows its earlier quote as current.
  const quoteQuery = useGetQuote(
    {
      sessionId: route.params.sessionId,
      qty,
      ...(packageChoice.isEnabled && {
        packageOwnershipId: packageChoice.ownershipId,
        usePreselectedPackage: true,
      }),
    },
    {query: {placeholderData: keepPreviousData, gcTime: 0}},
  );

  // The chosen package can expire or be spent elsewhere. No other one is applied in its place.
  const isChoiceIneligible =
    packageChoice.ownershipId !== undefined &&
    quoteQuery.data?.packageOptions.every(
      ({ownership}) => ownership.id !== packageChoice.ownershipId,
    );
  if (isChoiceIneligible) {
    setPackageChoice({isEnabled: false});
  }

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
      return <QuotePlaceholder error={error} onRetry={refetch} />;
    }
    return (
      <CheckoutForm
        quote={quote}
        isQuoteStale={isPlaceholderData}
        quoteError={error}
        onQuoteRetry={refetch}
        qty={qty}
        onQtyChange={setQty}
        packageChoice={packageChoice}
        onPackageChoiceChange={setPackageChoice}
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
