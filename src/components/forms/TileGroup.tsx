import clsx from 'clsx';
import {useWindowDimensions, View} from 'react-native';

import type {Tone} from '../../theme/colors';
import type {Option} from '../controls/SegmentedControl';
import {AppText} from '../primitives/AppText';
import {Icon} from '../primitives/Icon';
import type {IconName} from '../primitives/icons';
import {Touchable} from '../primitives/Touchable';
const MIN_TILE_WIDTH = 88;

export interface TileOption<Value> extends Option<Value> {
  icon: IconName;
  tone: Tone;
}

interface TileGroupProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: TileOption<Value>[];
  selectedValues: Value[];
  onSelect: (value: Value) => void;
  /** `checkbox` if several options can be selected at once. */
  role?: 'radio' | 'checkbox';
}

/** A grid of choices, each an icon above its label. A row holds three at most. */
export function TileGroup<Value extends string>({
  label,
  options,
  selectedValues,
  onSelect,
  role = 'radio',
}: TileGroupProps<Value>) {
  const {fontScale} = useWindowDimensions();

  return (
    <View
      role={role === 'radio' ? 'radiogroup' : 'group'}
      aria-label={label}
      className="flex-row flex-wrap gap-2">
      {options.map(option => {
        const isSelected = selectedValues.includes(option.value);
        return (
          <Touchable
            key={option.value}
            role={role}
            aria-checked={isSelected}
            onPress={() => onSelect(option.value)}
            style={{minWidth: MIN_TILE_WIDTH * fontScale}}
            className={clsx(
              'grow basis-[28%] items-center justify-center gap-1 rounded-[20px] px-0.5 py-3',
              isSelected ? 'bg-brand-tint' : 'bg-surface',
            )}>
            <View
              className={clsx(
                'absolute inset-0 items-end rounded-[20px] p-1',
                isSelected ? 'border-2 border-brand' : 'border border-border',
              )}>
              {isSelected && <Icon name="checkCircle" size={16} color="brand" isFilled />}
            </View>
            <Icon name={option.icon} size={24} color={option.tone} isFilled />
            <AppText variant="caption" weight="SemiBold" align="center">
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
