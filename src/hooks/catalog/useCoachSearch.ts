import {useMemo} from 'react';

import {i18next} from '../../i18n';
import {type CoachSummary, Language} from '../../services/generated/models';
import {createTextSearch} from '../../utils/textSearch';
import {useSearchQuery} from '../lists/useSearchQuery';

function getSearchableFields({nameEn, nameAr, specialties}: CoachSummary) {
  const specialtyNames = specialties.flatMap(specialty =>
    Object.values(Language).map(lng => i18next.t(`disciplines.${specialty}`, {lng})),
  );
  return [
    {texts: [nameEn, nameAr], weight: 2},
    {texts: specialtyNames, weight: 1},
  ];
}

/** Returns the `coaches` whose name or specialty matches `searchText` in either language. */
export function useCoachSearch(
  coaches: CoachSummary[] | undefined,
  searchText: string,
): CoachSummary[] | undefined {
  const query = useSearchQuery(searchText);
  const searchCoaches = useMemo(
    () => coaches && createTextSearch(coaches, getSearchableFields),
    [coaches],
  );

  return useMemo(() => (query ? searchCoaches?.(query) : coaches), [coaches, query, searchCoaches]);
}
