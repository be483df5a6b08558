import {useTranslation} from 'react-i18next';

import {Stepper} from '../../../components/controls/Stepper';
import {Banner} from '../../../components/feedback/Banner';
import {Card, Divider} from '../../../components/layout/Card';
import {DetailRow} from '../../../components/layout/DetailRow';
import {CancellationNote} from '../../../components/payments/CancellationNote';
import {OfferBanner} from '../../../components/waitlist/OfferBanner';
import {useIsOffline} from '../../../hooks/connectivity/useIsOffline';
import {formatMoney} from '../../../i18n/formatters';
import type {QuoteResponse} from '../../../services/generated/models';
import type {Registration} from '../../../utils/tournament';
import type {CheckoutInput} from '../hooks/useCheckout';
import {useLiveQuoteRefresh} from '../hooks/useLiveQuoteRefresh';
import {CheckoutLayout, type CheckoutRequestState} from './CheckoutLayout';
import {type PackageChoice, PackageToggle} from './PackageToggle';
import {RegistrationSummary} from './RegistrationSummary';
import {SessionRow} from './SessionRow';

function LineItems({quote}: {quote: QuoteResponse}) {
  const {t} = useTranslation();
  const {appliedPackage, qty, unitPriceFils} = quote;

  if (unitPriceFils === 0) {
    return <DetailRow label={t('checkout.price')} value={t('common.free')} valueColor="success" />;
  }
  return (
    <>
      <DetailRow
        label={t('checkout.lineItem', {qty, price: formatMoney(unitPriceFils)})}
        value={formatMoney(quote.subtotalFils)}
      />
      {appliedPackage && (
        <DetailRow
          label={
            appliedPackage.ownership.type === 'credits'
              ? t('units.credits', {count: appliedPackage.creditsUsed})
              : t('checkout.package.membershipDiscount', {
                  percent: appliedPackage.ownership.discountPct,
                })
          }
          value={t('checkout.package.deduction', {
            amount: formatMoney(appliedPackage.discountFils),
          })}
          valueColor="success"
        />
      )}
    </>
  );
}

interface CheckoutFormProps extends CheckoutRequestState {
  quote: QuoteResponse;
  registration: Registration | undefined;
  qty: number;
  onQtyChange: (qty: number) => void;
  packageChoice: PackageChoice;
  onPackageChoiceChange: (choice: PackageChoice) => void;
  onSubmit: (input: CheckoutInput) => void;
}

export function CheckoutForm({
  quote,
  registration,
  qty,
  onQtyChange,
  packageChoice,
  onPackageChoiceChange,
  onSubmit,
  ...requestState
}: CheckoutFormProps) {
  const {t} = useTranslation();
  const isDisabled = useIsOffline() || requestState.isSubmitting;
  const {activity, session} = quote;
  const isQtyEditable = quote.kind === 'session' || quote.kind === 'supporter';
  useLiveQuoteRefresh(session);

  return (
    <CheckoutLayout
      {...requestState}
      quote={quote}
      audience={activity.audience}
      offlineMessage={t('offline.bookingPaused')}
      lineItems={<LineItems quote={quote} />}
      note={<CancellationNote cancellableUntil={quote.cancellableUntil} />}
      onSubmit={method =>
        onSubmit({
          ...registration,
          sessionId: session.id,
          qty: quote.qty,
          packageOwnershipId: quote.appliedPackage?.ownership.id,
          expectedTotalFils: quote.totalFils,
          method,
        })
      }>
      {quote.waitlistOffer && <OfferBanner {...quote.waitlistOffer} />}
      <Card className="gap-3 px-4 pb-3 pt-4">
        <SessionRow activity={activity} session={session} />
        <Divider />
        {registration && <RegistrationSummary {...registration} />}
        {isQtyEditable && (
          <Stepper
            label={t('checkout.places')}
            decrementLabel={t('checkout.removePlace')}
            incrementLabel={t('checkout.addPlace')}
            value={qty}
            min={1}
            max={quote.maxQty}
            onChange={onQtyChange}
            isDisabled={isDisabled}
          />
        )}
      </Card>
      {activity.audience !== 'all' && qty > 1 && (
        <Banner
          tone="accent"
          icon="people"
          message={t(`checkout.companions.${activity.audience}`)}
        />
      )}
      <PackageToggle
        quote={quote}
        value={packageChoice}
        onChange={onPackageChoiceChange}
        isDisabled={isDisabled}
      />
    </CheckoutLayout>
  );
}
