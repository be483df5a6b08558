import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/controls/Button';
import {getCountActivitiesQueryKey} from '../../../services/generated/catalog';
import type {ActivityFilters} from '../../../store/filtersStore';
import {type ActivitySearch, getMatchingIds} from '../hooks/useActivitySearch';
import {countResults, MAX_RESULT_COUNT} from '../searchRequests';

interface ShowResultsButtonProps {
  filters: ActivityFilters;
  search: ActivitySearch;
  onPress: () => void;
}

/** Reads "Show 7 activities", or "Show activities" while the count is unknown. */
export function ShowResultsButton({filters, search, onPress}: ShowResultsButtonProps) {
  const {t} = useTranslation();
  const activityIds = getMatchingIds(search, filters);
  const {data: count} = useQuery({
    queryKey: [...getCountActivitiesQueryKey({...filters, activityIds}), 'total'],
    queryFn: ({signal}) => countResults(filters, activityIds, signal),
    placeholderData: keepPreviousData,
  });

  function getLabel() {
    if (count === undefined) {
      return t('home.filters.show');
    }
    if (count === MAX_RESULT_COUNT) {
      return t('home.filters.showAtLeast', {minimum: count});
    }
    return count === 0 ? t('home.filters.noResults') : t('home.filters.showCount', {count});
  }

  return <Button label={getLabel()} onPress={onPress} />;
}
