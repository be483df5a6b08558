import {useTranslation} from 'react-i18next';

import {DetailRow} from '../../components/layout/DetailRow';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import {PackageCard} from '../../components/packages/PackageCard';
import {AppText} from '../../components/primitives/AppText';
import {formatDateWithYear, formatMoney} from '../../i18n/formatters';
import type {RootStackScreenProps} from '../../navigation/types';
import {useGetPackageQuote} from '../../services/generated/checkout';
import type {PackageResponse, PaymentMethod} from '../../services/generated/models';
import {CheckoutLayout} from './components/CheckoutLayout';
import {QuotePlaceholder} from './components/QuotePlaceholder';
import {usePackagePurchase} from './hooks/usePackagePurchase';

function LineItem({item: {credits, priceFils}}: {item: PackageResponse}) {
  const {t} = useTranslation();
  const label =
    credits === null ? t('packages.types.membership') : t('units.credits', {count: credits});
  return <DetailRow label={label} value={formatMoney(priceFils)} />;
}

export function PackageCheckoutScreen({
  navigation,
  route,
}: RootStackScreenProps<'PackageCheckout'>) {
  const {t} = useTranslation();
  const {packageId} = route.params;
  const {data: quote, error, refetch} = useGetPackageQuote(packageId, {query: {gcTime: 0}});
  const purchase = usePackagePurchase();

  function submitPurchase(method: PaymentMethod | undefined) {
    if (quote && method) {
      purchase.mutate({packageId, version: quote.package.version, method}, payment =>
        navigation.replace('Payment', {paymentId: payment.id}),
      );
    }
  }

  return (
    <Screen>
      <ScreenHeader title={t('checkout.title', {context: 'package'})} />
      {quote ? (
        <CheckoutLayout
          quote={quote}
          quoteError={error}
          onQuoteRetry={refetch}
          offlineMessage={t('packages.offline')}
          lineItems={<LineItem item={quote.package} />}
          note={
            <AppText variant="caption" color="textSecondary" align="center">
              {t('checkout.package.terms', {date: formatDateWithYear(quote.expiresAt)})}
            </AppText>
          }
          isSubmitting={purchase.isPending}
          submitError={purchase.error}
          onSubmit={submitPurchase}>
          <PackageCard item={quote.package} />
        </CheckoutLayout>
      ) : (
        <QuotePlaceholder error={error} onRetry={refetch} />
      )}
    </Screen>
  );
}
