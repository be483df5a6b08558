/** Applies the server's filters to the ranked `activityIds` of a search, one batch at a time. */
import type {Page} from '../../hooks/lists/usePagedQuery';
import {countActivities, listActivities} from '../../services/generated/catalog';
import type {ActivityListing} from '../../services/generated/models';
import type {ActivityFilters} from '../../store/filtersStore';
import {selectListings} from './localFilters';

// The server's limit for both `activityIds` and the page size.
const BATCH_SIZE = 100;
// An exact count would read every matching activity.
export const MAX_RESULT_COUNT = 100;

/** No batch is empty, which matters because the server reads an empty array as no filter. */
function splitIntoBatches(activityIds: string[]) {
  return Array.from({length: Math.ceil(activityIds.length / BATCH_SIZE)}, (_, index) =>
    activityIds.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}

/** Returns the listings of the first batch that has any. `cursor` is the batch index to start at. */
export async function fetchSearchPage(
  filters: ActivityFilters,
  activityIds: string[],
  cursor: string | undefined,
  signal?: AbortSignal,
): Promise<Page<ActivityListing>> {
  const batches = splitIntoBatches(activityIds);
  for (const [index, batch] of [...batches.entries()].slice(Number(cursor ?? 0))) {
    const params = {...filters, activityIds: batch, limit: BATCH_SIZE};
    const {items} = await listActivities(params, undefined, signal);
    if (items.length > 0) {
      const nextCursor = index + 1 < batches.length ? String(index + 1) : null;
      return {items: selectListings(items, batch), nextCursor};
    }
  }
  return {items: [], nextCursor: null};
}

/** Counts, up to MAX_RESULT_COUNT, the matches of `filters`, among `activityIds` if defined. */
export async function countResults(
  filters: ActivityFilters,
  activityIds: string[] | undefined,
  signal?: AbortSignal,
): Promise<number> {
  let resultCount = 0;
  for (const batch of activityIds ? splitIntoBatches(activityIds) : [undefined]) {
    const params = {...filters, activityIds: batch, limit: MAX_RESULT_COUNT};
    resultCount += (await countActivities(params, undefined, signal)).count;
    if (resultCount >= MAX_RESULT_COUNT) {
      return MAX_RESULT_COUNT;
    }
  }
  return resultCount;
}
