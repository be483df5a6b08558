import {useTranslation} from 'react-i18next';

import {Chip} from '../../../components/controls/Chip';
import {HorizontalRow} from '../../../components/layout/HorizontalRow';
import {useAreas} from '../../../hooks/catalog/useAreas';
import {formatDate, formatMoney, getLocalizedText} from '../../../i18n/formatters';
import {
  type ActivityFilters,
  countSheetFilters,
  updateFilters,
  useFiltersStore,
} from '../../../store/filtersStore';

/** `removal` is the change to the filters that a press applies. */
function RemovableChip({label, removal}: {label: string; removal: ActivityFilters}) {
  const {t} = useTranslation();

  return (
    <Chip
      isSelected
      role="button"
      label={label}
      accessibilityLabel={t('home.filters.remove', {label})}
      trailingIcon="closeCircle"
      onPress={() => updateFilters(removal)}
    />
  );
}

export function ActiveFilterChips() {
  const {t} = useTranslation();
  const {data: areas = []} = useAreas();
  const filters = useFiltersStore(state => state.filters);
  const {period, day, areaIds = [], maxPriceFils, audience = 'all'} = filters;

  if (countSheetFilters(filters) === 0) {
    return null;
  }
  return (
    <HorizontalRow>
      {period && (
        <RemovableChip label={t(`home.periods.${period}`)} removal={{period: undefined}} />
      )}
      {typeof day === 'string' && (
        <RemovableChip label={formatDate(day)} removal={{day: undefined}} />
      )}
      {areas
        .filter(area => areaIds.includes(area.id))
        .map(area => (
          <RemovableChip
            key={area.id}
            label={getLocalizedText(area, 'name')}
            removal={{areaIds: areaIds.filter(id => id !== area.id)}}
          />
        ))}
      {typeof maxPriceFils === 'number' && (
        <RemovableChip
          label={
            maxPriceFils === 0
              ? t('common.free')
              : t('home.filters.upTo', {amount: formatMoney(maxPriceFils)})
          }
          removal={{maxPriceFils: undefined}}
        />
      )}
      {audience !== 'all' && (
        <RemovableChip label={t(`audiences.${audience}`)} removal={{audience: undefined}} />
      )}
    </HorizontalRow>
  );
}
