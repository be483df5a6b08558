import {View} from 'react-native';

import {RadioCard} from '../controls/RadioCard';
import type {Option} from '../controls/SegmentedControl';
import {AppText} from '../primitives/AppText';
import {Sheet, type SheetControlProps} from './Sheet';

interface OptionSheetProps<Value> extends SheetControlProps {
  title: string;
  description?: string;
  options: Option<Value>[];
  value: Value | undefined;
  /** Called only when the user chooses another option than `value`. */
  onChange: (value: Value) => void;
}

/** A sheet that closes when the user chooses one of `options`. */
export function OptionSheet<Value extends string | number | null>({
  description,
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>) {
  function selectOption(option: Option<Value>) {
    sheetProps.onClose();
    if (option.value !== value) {
      onChange(option.value);
    }
  }

  return (
    <Sheet {...sheetProps}>
      {description !== undefined && <AppText color="textSecondary">{description}</AppText>}
      <View role="radiogroup" aria-label={sheetProps.title} className="gap-2">
        {options.map(option => (
          <RadioCard
            key={String(option.value)}
            isSelected={option.value === value}
            onPress={() => selectOption(option)}
            className="min-h-control px-4 py-2">
            <AppText weight="Medium" className="flex-1">
              {option.label}
            </AppText>
          </RadioCard>
        ))}
      </View>
    </Sheet>
  );
}
