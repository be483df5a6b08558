import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {RefusalBanner} from '../../../components/activity/RefusalBanner';
import {Button} from '../../../components/controls/Button';
import {ErrorBanner} from '../../../components/feedback/ErrorBanner';
import {OfflineBanner} from '../../../components/feedback/OfflineBanner';
import {ActionBar} from '../../../components/layout/ActionBar';
import {ScreenScrollView} from '../../../components/layout/ScreenScrollView';
import {PaymentMethodPicker} from '../../../components/payments/PaymentMethodPicker';
import {TotalsCard} from '../../../components/payments/TotalsCard';
import {AppText} from '../../../components/primitives/AppText';
import {useIsOffline} from '../../../hooks/connectivity/useIsOffline';
import {useSelectedMethod} from '../../../hooks/payments/useSelectedMethod';
import {formatMoney} from '../../../i18n/formatters';
import type {ApiError} from '../../../services/apiError';
import type {
  Audience,
  PackageQuote,
  PaymentMethod,
  QuoteResponse,
} from '../../../services/generated/models';

export interface CheckoutRequestState {
  /** Whether the quote is for the user's previous choices. */
  isQuoteStale?: boolean;
  quoteError: ApiError | null;
  onQuoteRetry: () => void;
  isSubmitting: boolean;
  submitError: ApiError | null;
}

interface CheckoutLayoutProps extends CheckoutRequestState {
  quote: QuoteResponse | PackageQuote;
  audience?: Audience;
  offlineMessage: string;
  /** What is being bought, and its options. */
  children: ReactNode;
  lineItems: ReactNode;
  /** Shown under the total. */
  note: ReactNode;
  /** `method` is undefined if nothing is due. */
  onSubmit: (method: PaymentMethod | undefined) => void;
}

export function CheckoutLayout({
  quote: {paymentMethods, refusal, totalFils},
  audience = 'all',
  offlineMessage,
  children,
  lineItems,
  note,
  isQuoteStale = false,
  quoteError,
  onQuoteRetry,
  isSubmitting,
  submitError,
  onSubmit,
}: CheckoutLayoutProps) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const methods = totalFils > 0 ? paymentMethods : [];
  const [method, setMethod] = useSelectedMethod(methods);

  return (
    <>
      <ScreenScrollView>
        <OfflineBanner message={offlineMessage} />
        {!isOffline && <ErrorBanner error={quoteError} onRetry={onQuoteRetry} />}
        {children}
        {methods.length > 0 && (
          <View className="gap-2">
            <AppText role="heading" variant="subheading">
              {t('checkout.payWith')}
            </AppText>
            <PaymentMethodPicker methods={methods} value={method} onChange={setMethod} />
          </View>
        )}
        <TotalsCard totalFils={totalFils} isStale={isQuoteStale}>
          {lineItems}
        </TotalsCard>
        {note}
      </ScreenScrollView>
      <ActionBar>
        {refusal ? (
          <RefusalBanner refusal={refusal} audience={audience} />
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
          onPress={() => onSubmit(method)}
        />
      </ActionBar>
    </>
  );
}
