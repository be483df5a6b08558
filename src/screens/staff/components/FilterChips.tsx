import {useTranslation} from 'react-i18next';

import {Chip} from '../../../components/controls/Chip';
import type {Option} from '../../../components/controls/SegmentedControl';
import {HorizontalRow} from '../../../components/layout/HorizontalRow';

interface FilterChipsProps<Value> {
  options: Option<Value>[];
  /** Undefined selects "All". */
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

export function FilterChips<Value>({options, value, onChange}: FilterChipsProps<Value>) {
  const {t} = useTranslation();

  return (
    <HorizontalRow>
      {[{value: undefined, label: t('staff.filters.all')}, ...options].map(option => (
        <Chip
          key={option.label}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </HorizontalRow>
  );
}
