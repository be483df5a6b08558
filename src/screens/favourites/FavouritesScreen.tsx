import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ActivityCardsSkeleton} from '../../components/activity/ActivityCard';
import {CoachCard} from '../../components/coach/CoachCard';
import {SegmentedControl} from '../../components/controls/SegmentedControl';
import {EmptyState} from '../../components/feedback/EmptyState';
import {OfflineBanner} from '../../components/feedback/OfflineBanner';
import {RowsSkeleton} from '../../components/feedback/Skeleton';
import {QueryList} from '../../components/layout/QueryList';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import type {RootStackScreenProps} from '../../navigation/types';
import type {ApiError} from '../../services/apiError';
import {useListFavourites} from '../../services/generated/favourites';
import type {CoachSummary, FavouriteActivity, Favourites} from '../../services/generated/models';
import {PERSISTED_QUERY_OPTIONS} from '../../services/queryPersistence';
import {FavouriteActivityCard} from './components/FavouriteActivityCard';

const TABS = ['activities', 'coaches'] as const;

function renderCard({item}: {item: FavouriteActivity | CoachSummary}) {
  return 'activity' in item ? <FavouriteActivityCard {...item} /> : <CoachCard coach={item} />;
}

export function FavouritesScreen({navigation}: RootStackScreenProps<'Favourites'>) {
  const {t} = useTranslation();
  const [tab, setTab] = useState<keyof Favourites>('activities');
  const {data, dataUpdatedAt, error, refetch} = useListFavourites<Favourites, ApiError>({
    query: PERSISTED_QUERY_OPTIONS,
  });

  function browseCatalog() {
    if (tab === 'coaches') {
      navigation.navigate('Coaches');
    } else {
      navigation.popTo('Tabs', {screen: 'Discover'});
    }
  }

  return (
    <Screen glow="danger">
      <ScreenHeader title={t('favourites.title')} />
      <View className="gap-3 px-gutter pb-3">
        <SegmentedControl
          role="tab"
          label={t('favourites.title')}
          options={TABS.map(value => ({value, label: t(`favourites.${value}.tab`)}))}
          value={tab}
          onChange={setTab}
        />
        <OfflineBanner savedAt={dataUpdatedAt} />
      </View>
      <QueryList<FavouriteActivity | CoachSummary>
        key={tab}
        query={{data: data?.[tab], error, refetch}}
        keyExtractor={item => ('activity' in item ? item.activity.id : item.id)}
        renderItem={renderCard}
        skeleton={tab === 'coaches' ? <RowsSkeleton /> : <ActivityCardsSkeleton />}
        emptyState={
          <EmptyState
            illustration="heart"
            title={t(`favourites.${tab}.emptyTitle`)}
            message={t(`favourites.${tab}.emptyMessage`)}
            action={{label: t(`favourites.${tab}.browse`), onPress: browseCatalog}}
          />
        }
      />
    </Screen>
  );
}
