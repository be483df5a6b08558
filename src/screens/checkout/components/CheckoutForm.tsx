import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {RefusalBanner} from '../../../components/activity/RefusalBanner';
import {Button} from '../../../components/controls/Button';
import {Stepper} from '../../../components/controls/Stepper';
import {Banner} from '../../../components/feedback/Banner';
import {ErrorBanner} from '../../../components/feedback/ErrorBanner';
import {OfflineBanner} from '../../../components/feedback/OfflineBanner';
import {ActionBar} from '../../../components/layout/ActionBar';
import {Card, Divider} from '../../../components/layout/Card';
import {DetailRow} from '../../../components/layout/DetailRow';
import {ScreenScrollView} from '../../../components/layout/ScreenScrollView';
import {CancellationNote} from '../../../components/payments/CancellationNote';
import {PaymentMethodPicker} from '../../../components/payments/PaymentMethodPicker';
import {TotalsCard} from '../../../components/payments/TotalsCard';
import {AppText} from '../../../components/primitives/AppText';
import {useIsOffline} from '../../../hooks/connectivity/useIsOffline';
import {useSelectedMethod} from '../../../hooks/payments/usePaymentMethods';
import {formatMoney} from '../../../i18n/formatters';
import {type ApiError} from '../../../services/apiError';
import type {QuoteResponse} from '../../../services/generated/models';
import type {CheckoutInput} from '../hooks/useCheckout';
import {useLiveQuoteRefresh} from '../hooks/useLiveQuoteRefresh';
import {SessionRow} from './SessionRow';

interface CheckoutFormProps {
  quote: QuoteResponse;
  /** Whether `quote` is for the previous quantity. */
  isQuoteStale: boolean;
  quoteError: ApiError | null;
  onQuoteRetry: () => void;
  qty: number;
  onQtyChange: (qty: number) => void;
  isSubmitting: boolean;
  submitError: ApiError | null;
  onSubmit: (input: CheckoutInput) => void;
}

export function CheckoutForm({
  quote,
  isQuoteStale,
  quoteError,
  onQuoteRetry,
  qty,
  onQtyChange,
  isSubmitting,
  submitError,
  onSubmit,
}: CheckoutFormProps) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const {activity, session, refusal, totalFils} = quote;
  const methods = totalFils > 0 ? quote.paymentMethods : [];
  const [method, setMethod] = useSelectedMethod(methods);
  useLiveQuoteRefresh(session);

  return (
    <>
      <ScreenScrollView>
        <OfflineBanner message={t('offline.bookingPaused')} />
        {!isOffline && <ErrorBanner error={quoteError} onRetry={onQuoteRetry} />}
        <Card className="gap-3 px-4 pb-3 pt-4">
          <SessionRow activity={activity} session={session} />
          <Divider />
          <Stepper
            label={t('checkout.places')}
            decrementLabel={t('checkout.removePlace')}
            incrementLabel={t('checkout.addPlace')}
            value={qty}
            min={1}
            max={quote.maxQty}
            onChange={onQtyChange}
            isDisabled={isOffline || isSubmitting}
          />
        </Card>
        {activity.audience !== 'all' && qty > 1 && (
          <Banner
            tone="accent"
            icon="people"
            message={t(`checkout.companions.${activity.audience}`)}
          />
        )}
        {methods.length > 0 && (
          <View className="gap-2">
            <AppText role="heading" variant="subheading">
              {t('checkout.payWith')}
            </AppText>
            <PaymentMethodPicker methods={methods} value={method} onChange={setMethod} />
          </View>
        )}
        <TotalsCard totalFils={totalFils} isStale={isQuoteStale}>
          <DetailRow
            label={t('checkout.lineItem', {qty: quote.qty, price: formatMoney(session.priceFils)})}
            value={formatMoney(totalFils)}
          />
        </TotalsCard>
        <CancellationNote cancellableUntil={quote.cancellableUntil} />
      </ScreenScrollView>
      <ActionBar>
        {refusal ? (
          <RefusalBanner refusal={refusal} audience={activity.audience} />
        ) : (
          <ErrorBanner error={submitError} />
        )}
        <Button
          label={
            totalFils > 0
              ? t('checkout.pay', {amount: formatMoney(totalFils)})
              : t('checkout.confirm')
          }
          icon={totalFils > 0 ? 'lock' : 'checkCircle'}
          isBusy={isSubmitting || isQuoteStale}
          isDisabled={isOffline || refusal !== null || quoteError !== null}
          onPress={() =>
            onSubmit({sessionId: session.id, qty: quote.qty, expectedTotalFils: totalFils, method})
          }
        />
      </ActionBar>
    </>
  );
}
