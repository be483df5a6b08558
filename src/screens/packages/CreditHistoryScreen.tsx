import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {EmptyState} from '../../components/feedback/EmptyState';
import {RowsSkeleton} from '../../components/feedback/Skeleton';
import {ListScreen} from '../../components/layout/ListScreen';
import {QueryList} from '../../components/layout/QueryList';
import {OwnershipCard} from '../../components/packages/OwnershipCard';
import {usePagedQuery} from '../../hooks/lists/usePagedQuery';
import type {RootStackScreenProps} from '../../navigation/types';
import {getListCreditEntriesQueryKey, listCreditEntries} from '../../services/generated/packages';
import {CreditEntryCard} from './components/CreditEntryCard';
import {useOwnerships} from './hooks/useOwnerships';

export function CreditHistoryScreen({route}: RootStackScreenProps<'CreditHistory'>) {
  const {t} = useTranslation();
  const {ownershipId} = route.params;
  const ownershipsQuery = useOwnerships();
  const ownership = ownershipsQuery.data?.find(({id}) => id === ownershipId);
  const query = usePagedQuery({
    queryKey: getListCreditEntriesQueryKey(ownershipId),
    fetchPage: (cursor, signal) => listCreditEntries(ownershipId, {cursor}, undefined, signal),
    isPersisted: true,
  });

  return (
    <ListScreen title={t('packages.history.title')} savedAt={query.dataUpdatedAt}>
      <QueryList
        query={{...query, refetch: () => Promise.all([query.refetch(), ownershipsQuery.refetch()])}}
        keyExtractor={entry => entry.id}
        ListHeaderComponent={
          ownership && (
            <View className="pb-4">
              <OwnershipCard ownership={ownership} />
            </View>
          )
        }
        renderItem={({item}) => <CreditEntryCard entry={item} />}
        skeleton={<RowsSkeleton />}
        emptyState={
          <EmptyState
            illustration="clipboard"
            title={t('packages.history.emptyTitle')}
            message={t('packages.history.emptyMessage')}
          />
        }
      />
    </ListScreen>
  );
}
