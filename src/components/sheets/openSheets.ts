import {create} from 'zustand';

/** The ids of the open sheets, from the lowest to the topmost. */
const useOpenSheetIds = create<string[]>(() => []);

/** Records `sheetId` as the topmost sheet, and returns the function that removes it. */
export function registerOpenSheet(sheetId: string): () => void {
  useOpenSheetIds.setState(ids => [...ids, sheetId], true);
  return () => useOpenSheetIds.setState(ids => ids.filter(id => id !== sheetId), true);
}

/** Returns whether a sheet is open above the sheet `sheetId`, or else above the screens. */
export function useIsCoveredBySheet(sheetId?: string): boolean {
  return useOpenSheetIds(ids => ids.length > 0 && ids.at(-1) !== sheetId);
}
