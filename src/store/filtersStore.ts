import {create} from 'zustand';

import type {ListActivitiesParams} from '../services/generated/models';

export type ActivityFilters = Pick<
  ListActivitiesParams,
  'category' | 'audience' | 'areaIds' | 'period' | 'day' | 'maxPriceFils'
>;

interface FiltersState {
  searchText: string;
  filters: ActivityFilters;
  /** A category that another screen selected. Its chip comes first, so that it is in view. */
  leadingCategory: ActivityFilters['category'];
}

/** What Home lists. Other screens set it before they open Home. */
export const useFiltersStore = create<FiltersState>(() => ({
  searchText: '',
  filters: {},
  leadingCategory: undefined,
}));

export function setSearchText(searchText: string): void {
  useFiltersStore.setState({searchText});
}

export function updateFilters(changes: ActivityFilters): void {
  useFiltersStore.setState(({filters}) => ({filters: {...filters, ...changes}}));
}

/** Replaces the search and every filter with `category`, or with nothing if it is undefined. */
export function filterByCategory(category: ActivityFilters['category']): void {
  useFiltersStore.setState({searchText: '', filters: {category}, leadingCategory: category});
}

export function clearSearchAndFilters(): void {
  useFiltersStore.setState(useFiltersStore.getInitialState());
}

/** Counts the choices made in the filters sheet: each area is one, and the category is none. */
export function countSheetFilters(filters: ActivityFilters): number {
  const {period, day, areaIds = [], maxPriceFils, audience = 'all'} = filters;
  const choices = [period, day, typeof maxPriceFils === 'number', audience !== 'all', ...areaIds];
  return choices.filter(Boolean).length;
}
