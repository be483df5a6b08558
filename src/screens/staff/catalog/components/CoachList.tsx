import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {CoachRow} from '../../../../components/coach/CoachRow';
import {SearchField} from '../../../../components/controls/SearchField';
import {EmptyState} from '../../../../components/feedback/EmptyState';
import {OfflineBanner} from '../../../../components/feedback/OfflineBanner';
import {RowsSkeleton} from '../../../../components/feedback/Skeleton';
import {TouchableCard} from '../../../../components/layout/Card';
import {QueryList} from '../../../../components/layout/QueryList';
import {Icon} from '../../../../components/primitives/Icon';
import {useCoaches} from '../../../../hooks/catalog/useCoaches';
import {useCoachSearch} from '../../../../hooks/catalog/useCoachSearch';
import {useRefetchOnFocus} from '../../../../hooks/lists/useRefetchOnFocus';
import {NoMatchesState} from '../../components/NoMatchesState';

export function CoachList() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const {data: coaches, dataUpdatedAt, error, refetch} = useCoaches();
  const matchingCoaches = useCoachSearch(coaches, searchText);
  useRefetchOnFocus(refetch);

  const emptyState = coaches?.length ? (
    <NoMatchesState onClear={() => setSearchText('')} />
  ) : (
    <EmptyState
      illustration="clipboard"
      title={t('staff.catalog.coaches.emptyTitle')}
      message={t('staff.catalog.coaches.emptyMessage')}
      action={{
        label: t('staff.catalog.coaches.createFirst'),
        onPress: () => navigation.navigate('CoachEditor'),
      }}
    />
  );

  return (
    <>
      <View className="gap-3 px-gutter pb-3">
        {coaches?.length !== 0 && (
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            placeholder={t('staff.catalog.coaches.search')}
          />
        )}
        <OfflineBanner savedAt={dataUpdatedAt} />
      </View>
      <QueryList
        query={{data: matchingCoaches, error, refetch}}
        keyExtractor={coach => coach.id}
        renderItem={({item}) => (
          <TouchableCard
            onPress={() => navigation.navigate('CoachEditor', {coachId: item.id})}
            className="p-3">
            <CoachRow coach={item} trailing={<Icon name="edit" size={18} color="outline" />} />
          </TouchableCard>
        )}
        skeleton={<RowsSkeleton />}
        emptyState={emptyState}
      />
    </>
  );
}
