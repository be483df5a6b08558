import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {showToast} from '../../components/feedback/toast';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import type {RootStackScreenProps} from '../../navigation/types';
import {useListWaitlistEntries} from '../../services/generated/waitlist';
import {PERSISTED_QUERY_OPTIONS} from '../../services/queryPersistence';
import {QuotePlaceholder} from './components/QuotePlaceholder';

/**
 * The target of an offer's notification, which can be pressed long after it arrives. It asks the
 * server, and is replaced by Checkout if the offer is open or by the activity if it has ended.
 */
export function WaitlistOfferScreen({navigation, route}: RootStackScreenProps<'WaitlistOffer'>) {
  const {t} = useTranslation();
  const {activityId, sessionId} = route.params;
  const query = useListWaitlistEntries({query: PERSISTED_QUERY_OPTIONS});
  const isCurrent = query.isSuccess && query.isFetchedAfterMount;
  const offeredQty = query.data?.find(
    ({session, offerExpiresAt}) => session.id === sessionId && offerExpiresAt !== null,
  )?.qty;

  useEffect(() => {
    if (!isCurrent) {
      return;
    }
    if (offeredQty === undefined) {
      showToast('warning', t('waitlist.offer.missed'));
      navigation.replace('ActivityDetail', {activityId, sessionId});
    } else {
      navigation.replace('Checkout', {sessionId, qty: offeredQty});
    }
  }, [activityId, isCurrent, navigation, offeredQty, sessionId, t]);

  return (
    <Screen>
      <ScreenHeader title={t('waitlist.title')} />
      <QuotePlaceholder error={query.isFetching ? null : query.error} onRetry={query.refetch} />
    </Screen>
  );
}
