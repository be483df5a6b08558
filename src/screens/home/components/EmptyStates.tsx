import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../../components/feedback/EmptyState';
import {useIsOffline} from '../../../hooks/connectivity/useIsOffline';
import {clearSearchAndFilters} from '../../../store/filtersStore';

export function NoMatches({isSearching}: {isSearching: boolean}) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const hint = isSearching ? t('home.noMatches.searchHint') : t('home.noMatches.filterHint');

  return (
    <EmptyState
      illustration="search"
      title={t('home.noMatches.title')}
      message={isOffline ? t('home.noMatches.offlineHint') : hint}
      action={{label: t('home.noMatches.clear'), onPress: clearSearchAndFilters}}
    />
  );
}

export function EmptyCatalog({onRefresh}: {onRefresh: () => void}) {
  const {t} = useTranslation();

  return (
    <EmptyState
      illustration="calendar"
      title={t('home.emptyCatalog.title')}
      message={t('home.emptyCatalog.message')}
      action={{label: t('home.emptyCatalog.refresh'), onPress: onRefresh}}
    />
  );
}
