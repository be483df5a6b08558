import type {AuditEntryResponse} from '../../../services/generated/models';
import {getKuwaitDay} from '../../../utils/kuwaitTime';
/** An entry, or the Kuwait day whose heading precedes that day's entries. */
type AuditRow = AuditEntryResponse | string;

/** Inserts a day before each run of `entries` that share it. `entries` are in order of time. */
export function buildAuditRows(entries: AuditEntryResponse[]): AuditRow[] {
  return entries.flatMap<AuditRow>((entry, index) => {
    const day = getKuwaitDay(entry.createdAt);
    const previousEntry = entries[index - 1];
    return previousEntry && getKuwaitDay(previousEntry.createdAt) === day ? [entry] : [day, entry];
  });
}
