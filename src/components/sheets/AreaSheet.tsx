import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useAreas} from '../../hooks/catalog/useAreas';
import {useSearchQuery} from '../../hooks/lists/useSearchQuery';
import {getLocalizedText} from '../../i18n/formatters';
import type {AreaResponse} from '../../services/generated/models';
import {toggleItem} from '../../utils/arrays';
import {createTextSearch} from '../../utils/textSearch';
import {Button} from '../controls/Button';
import {Chip} from '../controls/Chip';
import {ChipGroup} from '../controls/ChipGroup';
import {SearchField} from '../controls/SearchField';
import {TextButton} from '../controls/TextButton';
import {EmptyState} from '../feedback/EmptyState';
import {ErrorState} from '../feedback/ErrorState';
import {Skeleton, SkeletonBlock} from '../feedback/Skeleton';
import {Sheet, type SheetControlProps, type SheetProps} from './Sheet';

function getSearchableFields(area: AreaResponse) {
  return [
    {texts: [area.nameEn, area.nameAr, ...area.aliases], weight: 2},
    {texts: [area.governorateEn, area.governorateAr], weight: 1},
  ];
}

function groupByGovernorate(areas: AreaResponse[]) {
  const groups = new Map<string, AreaResponse[]>();
  for (const area of areas) {
    const governorate = getLocalizedText(area, 'governorate');
    groups.set(governorate, [...(groups.get(governorate) ?? []), area]);
  }
  return [...groups];
}

function AreasSkeleton() {
  return (
    <Skeleton className="flex-row flex-wrap gap-2">
      {Array.from({length: 12}, (_, index) => (
        <SkeletonBlock key={index} className="h-10 w-24 rounded-full" />
      ))}
    </Skeleton>
  );
}

interface AreaOptionsProps {
  role: 'checkbox' | 'radio';
  selectedIds: string[];
  onPressArea: (areaId: string) => void;
}

function AreaOptions({role, selectedIds, onPressArea, query}: AreaOptionsProps & {query: string}) {
  const {t} = useTranslation();
  const {data: areas, error, refetch} = useAreas();
  const searchAreas = useMemo(() => createTextSearch(areas ?? [], getSearchableFields), [areas]);
  const matchingAreas = useMemo(
    () => (query ? searchAreas(query) : (areas ?? [])),
    [areas, query, searchAreas],
  );

  if (!areas) {
    return error ? <ErrorState error={error} onRetry={refetch} /> : <AreasSkeleton />;
  }
  return (
    <>
      {matchingAreas.length === 0 && (
        <EmptyState
          illustration="search"
          title={t('home.areas.emptyTitle')}
          message={t('home.areas.emptyMessage')}
        />
      )}
      {groupByGovernorate(matchingAreas).map(([governorate, governorateAreas]) => (
        <ChipGroup key={governorate} label={governorate}>
          {governorateAreas.map(area => (
            <Chip
              key={area.id}
              role={role}
              label={getLocalizedText(area, 'name')}
              isSelected={selectedIds.includes(area.id)}
              onPress={() => onPressArea(area.id)}
            />
          ))}
        </ChipGroup>
      ))}
    </>
  );
}

type AreaSearchSheetProps = AreaOptionsProps & Omit<SheetProps, 'children'>;

function AreaSearchSheet({role, selectedIds, onPressArea, ...sheetProps}: AreaSearchSheetProps) {
  const {t} = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useSearchQuery(searchText);
  if (!sheetProps.isOpen && searchText !== '') {
    setSearchText('');
  }

  return (
    <Sheet
      {...sheetProps}
      searchField={
        <SearchField
          isOnSurface
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('home.areas.searchPlaceholder')}
        />
      }>
      <AreaOptions role={role} selectedIds={selectedIds} onPressArea={onPressArea} query={query} />
    </Sheet>
  );
}

interface AreaSheetProps<Value> extends SheetControlProps {
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** Chooses one area id, then closes. */
export function AreaSheet({value, onChange, ...sheetProps}: AreaSheetProps<string>) {
  const {t} = useTranslation();

  function selectArea(areaId: string) {
    sheetProps.onClose();
    onChange(areaId);
  }

  return (
    <AreaSearchSheet
      {...sheetProps}
      title={t('home.areas.chooseOne')}
      role="radio"
      selectedIds={value ? [value] : []}
      onPressArea={selectArea}
    />
  );
}

/** Chooses any number of area ids. */
export function MultiAreaSheet({value = [], onChange, ...sheetProps}: AreaSheetProps<string[]>) {
  const {t} = useTranslation();

  return (
    <AreaSearchSheet
      {...sheetProps}
      title={t('home.areas.chooseSeveral')}
      headerAction={
        value.length > 0 && (
          <TextButton
            label={t('home.areas.clear', {selectedCount: value.length})}
            onPress={() => onChange([])}
          />
        )
      }
      footer={<Button label={t('common.done')} onPress={sheetProps.onClose} />}
      role="checkbox"
      selectedIds={value}
      onPressArea={areaId => onChange(toggleItem(value, areaId))}
    />
  );
}
