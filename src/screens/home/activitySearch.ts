import {i18next} from '../../i18n';
import {
  type ActivitySearchEntry,
  type AreaResponse,
  Category,
  Language,
  type SearchIndex,
  Sport,
} from '../../services/generated/models';
import {createTextSearch, type TextSearch} from '../../utils/textSearch';

function getAllTranslations(key: `categories.${Category}` | `disciplines.${Sport}`) {
  return Object.values(Language)
    .map(lng => i18next.t(key, {lng}))
    .join(' ');
}

/** Returns a search over the activities of `searchIndex`, in both languages. */
export function createActivitySearch(
  searchIndex: SearchIndex,
  areas: AreaResponse[],
): TextSearch<ActivitySearchEntry> {
  const areaById = new Map(areas.map(area => [area.id, area]));
  const coachById = new Map(searchIndex.coaches.map(coach => [coach.id, coach]));
  const namesByCategory = new Map(
    Object.values(Category).map(name => [name, getAllTranslations(`categories.${name}`)]),
  );
  const namesBySport = new Map<Sport | null, string>(
    Object.values(Sport).map(name => [name, getAllTranslations(`disciplines.${name}`)]),
  );

  return createTextSearch(searchIndex.activities, activity => {
    const area = areaById.get(activity.areaId);
    const coach = activity.coachId ? coachById.get(activity.coachId) : undefined;
    return [
      {texts: [activity.titleEn, activity.titleAr], weight: 4},
      {
        texts: [namesByCategory.get(activity.category), namesBySport.get(activity.sport)],
        weight: 3,
      },
      {texts: [area?.nameEn, area?.nameAr, ...(area?.aliases ?? [])], weight: 2},
      {texts: [coach?.nameEn, coach?.nameAr], weight: 2},
      {texts: [activity.venueNameEn, activity.venueNameAr], weight: 1},
    ];
  });
}
