import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {SearchField} from '../../../../components/controls/SearchField';
import {OfflineBanner} from '../../../../components/feedback/OfflineBanner';
import {RowsSkeleton} from '../../../../components/feedback/Skeleton';
import {QueryList} from '../../../../components/layout/QueryList';
import {usePagedQuery} from '../../../../hooks/lists/usePagedQuery';
import {useRefetchOnFocus} from '../../../../hooks/lists/useRefetchOnFocus';
import {useSearchQuery} from '../../../../hooks/lists/useSearchQuery';
import {
  getListStaffActivitiesQueryKey,
  listStaffActivities,
} from '../../../../services/generated/staff';
import {FilterChips} from '../../components/FilterChips';
import {NoMatchesState} from '../../components/NoMatchesState';
import {ActivityListItem} from './ActivityListItem';
import {EmptyCatalog} from './EmptyCatalog';

/** Every activity, with a search field and a filter by publication state. */
export function ActivityList({onSelect}: {onSelect: (activityId: string) => void}) {
  const {t} = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [published, setPublished] = useState<boolean>();
  const search = useSearchQuery(searchText);
  const query = usePagedQuery({
    queryKey: getListStaffActivitiesQueryKey({search, published}),
    fetchPage: (cursor, signal) =>
      listStaffActivities({search, published, cursor}, undefined, signal),
  });
  useRefetchOnFocus(query.refetch);
  const isFiltered = search !== '' || published !== undefined;
  const isCatalogEmpty = !isFiltered && query.data?.length === 0;

  function clearFilters() {
    setSearchText('');
    setPublished(undefined);
  }

  return (
    <>
      <View className="gap-3 px-gutter pb-3">
        {!isCatalogEmpty && (
          <>
            <SearchField
              value={searchText}
              onChangeText={setSearchText}
              placeholder={t('staff.catalog.activities.search')}
            />
            <FilterChips
              options={[
                {value: true, label: t('staff.filters.published')},
                {value: false, label: t('staff.filters.drafts')},
              ]}
              value={published}
              onChange={setPublished}
            />
          </>
        )}
        <OfflineBanner savedAt={query.dataUpdatedAt} />
      </View>
      <QueryList
        query={query}
        keyExtractor={activity => activity.id}
        renderItem={({item}) => (
          <ActivityListItem activity={item} onPress={() => onSelect(item.id)} />
        )}
        skeleton={<RowsSkeleton />}
        emptyState={isFiltered ? <NoMatchesState onClear={clearFilters} /> : <EmptyCatalog />}
      />
    </>
  );
}
