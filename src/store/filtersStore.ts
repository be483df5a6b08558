import {create} from 'zustand';

import type {ListActivitiesParams} from '../services/generated/models';

export type ActivityFilters = Pick<
  ListActivitiesParams,
  'category' | 'audience' | 'areaIds' | 'period' | 'day' | 'maxPriceFils'
>;

interface FiltersState {
  searchText: string;
  filters: ActivityFilters;
}

/** What Home lists. Other screens set it before they open Home. */
export const useFiltersStore = create<FiltersState>(() => ({searchText: '', filters: {}}));
