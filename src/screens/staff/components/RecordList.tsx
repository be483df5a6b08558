import type {ReactElement} from 'react';
import {View} from 'react-native';

import {OfflineBanner} from '../../../components/feedback/OfflineBanner';
import {RowsSkeleton} from '../../../components/feedback/Skeleton';
import {QueryList} from '../../../components/layout/QueryList';
import {useIsOffline} from '../../../hooks/connectivity/useIsOffline';
import type {PagedQuery} from '../../../hooks/lists/usePagedQuery';
import {useRefetchOnFocus} from '../../../hooks/lists/useRefetchOnFocus';

interface RecordListProps<Item> {
  query: PagedQuery<Item>;
  renderCard: (item: Item) => ReactElement;
  emptyState: ReactElement;
}

export function RecordList<Item extends {id: string}>({
  query,
  renderCard,
  emptyState,
}: RecordListProps<Item>) {
  const isOffline = useIsOffline();
  useRefetchOnFocus(query.refetch);

  return (
    <>
      {isOffline && query.data && (
        <View className="px-gutter pb-3">
          <OfflineBanner savedAt={query.dataUpdatedAt} />
        </View>
      )}
      <QueryList
        query={query}
        keyExtractor={item => item.id}
        renderItem={({item}) => renderCard(item)}
        skeleton={<RowsSkeleton />}
        emptyState={emptyState}
      />
    </>
  );
}
