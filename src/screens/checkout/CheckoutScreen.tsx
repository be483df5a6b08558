import {CommonActions} from '@react-navigation/native';
import {keepPreviousData} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import type {RootStackScreenProps} from '../../navigation/types';
import {useGetQuote} from '../../services/generated/checkout';
import type {BookingResponse, Refusal} from '../../services/generated/models';
import {MAX_QTY} from '../../utils/bookingLimits';
import {isMembersRefusal} from '../../utils/tournament';
import {CheckoutForm} from './components/CheckoutForm';
import type {PackageChoice} from './components/PackageToggle';
import {QuotePlaceholder} from './components/QuotePlaceholder';
import {NothingDueView} from './components/SuccessView';
import {type CheckoutInput, useCheckout} from './hooks/useCheckout';

/** A link can carry any `qty`, and the server quotes only from 1 to MAX_QTY. */
function getInitialQty(qty = 1) {
  return Number.isInteger(qty) && qty >= 1 && qty <= MAX_QTY ? qty : 1;
}

export function CheckoutScreen({navigation, route}: RootStackScreenProps<'Checkout'>) {
  const {t} = useTranslation();
  const {sessionId, registration} = route.params;
  const [qty, setQty] = useState(getInitialQty(route.params.qty));
  const [packageChoice, setPackageChoice] = useState<PackageChoice>({isEnabled: true});
  const [confirmedBooking, setConfirmedBooking] = useState<BookingResponse>();
  // With a gcTime of 0, returning to a choice never shows its earlier quote as current.
  const quoteQuery = useGetQuote(
    {
      sessionId,
      kind: registration?.kind,
      qty,
      ...(packageChoice.isEnabled && {
        packageOwnershipId: packageChoice.ownershipId,
        usePreselectedPackage: true,
      }),
    },
    {query: {placeholderData: keepPreviousData, gcTime: 0}},
  );
  const checkout = useCheckout(handleRefusal);

  // The chosen package can expire or be spent elsewhere. No other one is applied in its place.
  const isChoiceIneligible =
    packageChoice.ownershipId !== undefined &&
    quoteQuery.data?.packageOptions.every(
      ({ownership}) => ownership.id !== packageChoice.ownershipId,
    );
  if (isChoiceIneligible) {
    setPackageChoice({isEnabled: false});
  }

  function handleRefusal(refusal: Refusal) {
    if (isMembersRefusal(refusal) && quoteQuery.data && navigation.isFocused()) {
      const activityId = quoteQuery.data.activity.id;
      navigation.popTo('Registration', {activityId, sessionId, membersRefusal: refusal});
    }
  }

  /** Makes Back lead to the tournament instead of a form that is already submitted. */
  function removeRegistrationRoute() {
    navigation.dispatch(state => {
      const routes = state.routes.filter(({name}) => name !== 'Registration');
      return CommonActions.reset({...state, routes, index: routes.length - 1});
    });
  }

  function submitCheckout(input: CheckoutInput) {
    checkout.mutate(input, ({booking, payment}) => {
      if (registration) {
        removeRegistrationRoute();
      }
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
        registration={registration}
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
