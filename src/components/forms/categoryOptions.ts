import i18next from 'i18next';

import {Category} from '../../services/generated/models';
import {APPEARANCE_BY_CATEGORY} from '../activity/categories';
import type {TileOption} from './TileGroup';

export function listCategoryOptions(): TileOption<Category>[] {
  return Object.values(Category).map(category => ({
    ...APPEARANCE_BY_CATEGORY[category],
    value: category,
    label: i18next.t(`categories.${category}`),
  }));
}
