import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../components/feedback/EmptyState';
import {RowsSkeleton} from '../../components/feedback/Skeleton';
import {TouchableCard} from '../../components/layout/Card';
import {ListScreen} from '../../components/layout/ListScreen';
import {QueryList} from '../../components/layout/QueryList';
import {PaymentRow} from '../../components/payments/PaymentRow';
import {useRefetchOnFocus} from '../../hooks/lists/useRefetchOnFocus';
import type {RootStackScreenProps} from '../../navigation/types';
import {useReceiptList} from './hooks/useReceipts';

export function PaymentHistoryScreen({navigation}: RootStackScreenProps<'PaymentHistory'>) {
  const {t} = useTranslation();
  const query = useReceiptList();
  useRefetchOnFocus(query.refetch);

  return (
    <ListScreen title={t('payments.title')} savedAt={query.dataUpdatedAt}>
      <QueryList
        query={query}
        keyExtractor={payment => payment.id}
        renderItem={({item}) => (
          <TouchableCard
            className="p-4"
            onPress={() => navigation.navigate('Receipt', {paymentId: item.id})}>
            <PaymentRow payment={item} />
          </TouchableCard>
        )}
        skeleton={<RowsSkeleton />}
        emptyState={
          <EmptyState
            illustration="clipboard"
            title={t('payments.empty.title')}
            message={t('payments.empty.message')}
            action={{
              label: t('common.browse'),
              onPress: () => navigation.popTo('Tabs', {screen: 'Discover'}),
            }}
          />
        }
      />
    </ListScreen>
  );
}
