import clsx from 'clsx';
import {View} from 'react-native';

import {shadows} from '../../theme/shadows';
import {AppText} from '../primitives/AppText';
import {Touchable} from '../primitives/Touchable';

// Larger labels break inside a word.
const MAX_LABEL_SCALE = 1.2;

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** `tab` if the choice switches the content below it. */
  role?: 'radio' | 'tab';
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  role = 'radio',
}: SegmentedControlProps<Value>) {
  const isTabList = role === 'tab';

  return (
    <View
      role={isTabList ? 'tablist' : 'radiogroup'}
      aria-label={label}
      className="flex-row rounded-full bg-surface-muted p-1">
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={role}
            aria-selected={isTabList ? isSelected : undefined}
            aria-checked={isTabList ? undefined : isSelected}
            hitSlop={{top: 4, bottom: 4}}
            onPress={() => onChange(option.value)}
            style={isSelected && shadows.raised}
            className={clsx(
              'min-h-10 shrink grow justify-center rounded-full px-2',
              isSelected ? 'bg-surface-raised' : 'bg-surface-muted',
            )}>
            <AppText
              weight="Medium"
              color={isSelected ? 'text' : 'textSecondary'}
              align="center"
              maxFontSizeMultiplier={MAX_LABEL_SCALE}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
