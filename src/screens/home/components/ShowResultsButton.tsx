import {keepPreviousData} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/controls/Button';
import {useCountActivities} from '../../../services/generated/catalog';
import type {ActivityFilters} from '../../../store/filtersStore';
import {type ActivitySearch, getMatchingIds} from '../hooks/useActivitySearch';

interface ShowResultsButtonProps {
  filters: ActivityFilters;
  search: ActivitySearch;
  onPress: () => void;
}

/** Reads "Show 7 activities", or "Show activities" while the count is unknown. */
export function ShowResultsButton({filters, search, onPress}: ShowResultsButtonProps) {
  const {t} = useTranslation();
  const activityIds = getMatchingIds(search, filters);
  const hasCandidates = activityIds?.length !== 0;
  const {data} = useCountActivities(
    {...filters, activityIds},
    {query: {enabled: hasCandidates, placeholderData: keepPreviousData}},
  );
  const count = hasCandidates ? data?.count : 0;

  function getLabel() {
    if (count === undefined) {
      return t('home.filters.show');
    }
    return count === 0 ? t('home.filters.noResults') : t('home.filters.showCount', {count});
  }

  return <Button label={getLabel()} onPress={onPress} />;
}
