import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Chip} from '../../../components/controls/Chip';
import {ChipGroup} from '../../../components/controls/ChipGroup';
import {SegmentedControl} from '../../../components/controls/SegmentedControl';
import {TextButton} from '../../../components/controls/TextButton';
import {Field} from '../../../components/forms/Field';
import {PickerButton} from '../../../components/forms/PickerButton';
import {MultiAreaSheet} from '../../../components/sheets/AreaSheet';
import {CalendarSheet} from '../../../components/sheets/CalendarSheet';
import {Sheet, type SheetControlProps} from '../../../components/sheets/Sheet';
import {useSheet} from '../../../components/sheets/useSheet';
import {useAreas} from '../../../hooks/catalog/useAreas';
import {formatDate, formatList, getLocalizedText} from '../../../i18n/formatters';
import {Audience, Period} from '../../../services/generated/models';
import {
  type ActivityFilters,
  countSheetFilters,
  useFiltersStore,
} from '../../../store/filtersStore';
import {FILS_PER_DINAR} from '../../../utils/money';
import type {ActivitySearch} from '../hooks/useActivitySearch';
import {ShowResultsButton} from './ShowResultsButton';

const PRICE_LIMITS_FILS = [0, 5000, 10_000, 25_000];

/** Edits a draft of the filters. Its button applies the draft; dismissing the sheet discards it. */
export function FiltersSheet({
  isOpen,
  onClose,
  search,
}: SheetControlProps & {search: ActivitySearch}) {
  const {t} = useTranslation();
  const {data: areas = []} = useAreas();
  const calendarSheet = useSheet();
  const areaSheet = useSheet();
  const appliedFilters = useFiltersStore(state => state.filters);
  const [editedFilters, setEditedFilters] = useState<ActivityFilters>();
  const draft = editedFilters ?? appliedFilters;
  const selectedAreas = areas.filter(area => draft.areaIds?.includes(area.id));

  function updateDraft(changes: ActivityFilters) {
    setEditedFilters(current => ({...(current ?? appliedFilters), ...changes}));
  }

  function closeSheet() {
    setEditedFilters(undefined);
    onClose();
  }

  function applyDraft() {
    useFiltersStore.setState({filters: draft});
    closeSheet();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={t('home.filters.title')}
      headerAction={
        <TextButton
          label={t('home.filters.clearAll')}
          isDisabled={countSheetFilters(draft) === 0}
          onPress={() => setEditedFilters({category: draft.category})}
        />
      }
      footer={<ShowResultsButton filters={draft} search={search} onPress={applyDraft} />}>
      <ChipGroup label={t('home.filters.date')}>
        {Object.values(Period).map(period => (
          <Chip
            key={period}
            label={t(`home.periods.${period}`)}
            isSelected={draft.period === period}
            onPress={() =>
              updateDraft({period: draft.period === period ? undefined : period, day: undefined})
            }
          />
        ))}
        <Chip
          role="button"
          icon="calendar"
          label={draft.day ? formatDate(draft.day) : t('home.filters.pickDate')}
          isSelected={Boolean(draft.day)}
          onPress={calendarSheet.open}
        />
      </ChipGroup>
      <Field label={t('home.filters.area')}>
        <PickerButton
          icon="location"
          label={t('home.filters.area')}
          value={formatList(selectedAreas.map(area => getLocalizedText(area, 'name')))}
          placeholder={t('home.filters.anyArea')}
          onPress={areaSheet.open}
        />
      </Field>
      <ChipGroup label={t('home.filters.price')}>
        {PRICE_LIMITS_FILS.map(fils => (
          <Chip
            key={fils}
            label={
              fils === 0
                ? t('common.free')
                : t('home.filters.upTo', {amount: fils / FILS_PER_DINAR})
            }
            isSelected={draft.maxPriceFils === fils}
            onPress={() =>
              updateDraft({maxPriceFils: draft.maxPriceFils === fils ? undefined : fils})
            }
          />
        ))}
      </ChipGroup>
      <Field label={t('home.filters.audience')}>
        <SegmentedControl
          label={t('home.filters.audience')}
          options={Object.values(Audience).map(value => ({
            value,
            label: t(`audiences.${value}`),
          }))}
          value={draft.audience ?? 'all'}
          onChange={audience => updateDraft({audience})}
        />
      </Field>
      <CalendarSheet
        {...calendarSheet.props}
        title={t('home.filters.pickDate')}
        value={draft.day ?? undefined}
        onChange={day => updateDraft({day, period: undefined})}
      />
      <MultiAreaSheet
        {...areaSheet.props}
        value={draft.areaIds}
        onChange={areaIds => updateDraft({areaIds})}
      />
    </Sheet>
  );
}
