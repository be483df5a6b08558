import {useTranslation} from 'react-i18next';

import {APPEARANCE_BY_CATEGORY} from '../../../components/activity/categories';
import {Chip} from '../../../components/controls/Chip';
import {HorizontalRow} from '../../../components/layout/HorizontalRow';
import {Category} from '../../../services/generated/models';
import {updateFilters, useFiltersStore} from '../../../store/filtersStore';

export function CategoryChips() {
  const {t} = useTranslation();
  const selectedCategory = useFiltersStore(state => state.filters.category);
  const leadingCategory = useFiltersStore(state => state.leadingCategory);
  const otherCategories = Object.values(Category).filter(category => category !== leadingCategory);
  const categories = leadingCategory ? [leadingCategory, ...otherCategories] : otherCategories;

  return (
    // The key scrolls a reordered row to its start.
    <HorizontalRow key={leadingCategory} role="radiogroup" aria-label={t('home.categories.title')}>
      <Chip
        icon="grid"
        label={t('home.categories.all')}
        isSelected={!selectedCategory}
        onPress={() => updateFilters({category: undefined})}
      />
      {categories.map(category => (
        <Chip
          key={category}
          icon={APPEARANCE_BY_CATEGORY[category].icon}
          iconColor={APPEARANCE_BY_CATEGORY[category].tone}
          label={t(`categories.${category}`)}
          isSelected={category === selectedCategory}
          onPress={() => updateFilters({category})}
        />
      ))}
    </HorizontalRow>
  );
}
