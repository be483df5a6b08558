/** Applies Home's filters on the phone, to search matches and to the cards saved for offline use. */
import type {ActivityListing, ActivitySearchEntry} from '../../services/generated/models';
import type {ActivityFilters} from '../../store/filtersStore';
import {getKuwaitDay, shiftDay} from '../../utils/kuwaitTime';
import {getWeekendDays} from '../../utils/kuwaitWeek';

export function matchesCategoryAndArea(
  activity: Pick<ActivitySearchEntry, 'category' | 'areaId'>,
  {category, areaIds = []}: ActivityFilters,
): boolean {
  return (
    (!category || activity.category === category) &&
    (areaIds.length === 0 || areaIds.includes(activity.areaId))
  );
}

/** Returns the days that `period` or `day` allows, or undefined if neither is set. */
function getAllowedDays({period, day}: ActivityFilters, today: string) {
  switch (period) {
    case 'today':
      return [today];
    case 'tomorrow':
      return [shiftDay(today, 1)];
    case 'weekend':
      return getWeekendDays(today);
    default:
      return day ? [day] : undefined;
  }
}

/** Returns the first of `listings` that matches `filters`, for each activity. */
export function filterListings(
  listings: ActivityListing[],
  filters: ActivityFilters,
  today: string,
): ActivityListing[] {
  const {audience = 'all', maxPriceFils} = filters;
  const allowedDays = getAllowedDays(filters, today);
  const listingByActivityId = new Map<string, ActivityListing>();

  for (const listing of listings) {
    const {activity} = listing;
    const isMatch =
      matchesCategoryAndArea({category: activity.category, areaId: activity.area.id}, filters) &&
      (audience === 'all' || activity.audience === audience) &&
      listing.priceFils <= (maxPriceFils ?? Infinity) &&
      (!allowedDays || allowedDays.includes(getKuwaitDay(listing.startsAt)));
    if (isMatch && !listingByActivityId.has(activity.id)) {
      listingByActivityId.set(activity.id, listing);
    }
  }
  return [...listingByActivityId.values()];
}

/** Returns the `listings` of `activityIds`, in the order of those ids. */
export function selectListings(
  listings: ActivityListing[],
  activityIds: string[],
): ActivityListing[] {
  const listingByActivityId = new Map(listings.map(listing => [listing.activity.id, listing]));
  return activityIds.flatMap(activityId => listingByActivityId.get(activityId) ?? []);
}
