/** Applies the server's filters to the ranked `activityIds` of a search, one batch at a time. */
import type {Page} from '../../hooks/lists/usePagedQuery';
import {countActivities, listActivities} from '../../services/generated/catalog';
import type {ActivityListing} from '../../services/generated/models';
import type {ActivityFilters} from '../../store/filtersStore';
import {selectListings} from './localFilters';

// The server's limit for both `activityIds` and the page size.
const BATCH_SIZE = 100;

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

/** Counts the activities that match `filters`, among `activityIds` if it is defined. */
export async function countResults(
  filters: ActivityFilters,
  activityIds: string[] | undefined,
  signal?: AbortSignal,
): Promise<number> {
  const batches = activityIds ? splitIntoBatches(activityIds) : [undefined];
  const responses = await Promise.all(
    batches.map(batch => countActivities({...filters, activityIds: batch}, undefined, signal)),
  );
  return responses.reduce((total, {count}) => total + count, 0);
}
