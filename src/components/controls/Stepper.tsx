import {View} from 'react-native';

import {AppText} from '../primitives/AppText';
import {IconButton} from './IconButton';

interface StepperProps {
  label: string;
  decrementLabel: string;
  incrementLabel: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  isDisabled?: boolean;
}

/** A labelled integer with minus and plus buttons. Minus takes a `value` above `max` to `max`. */
export function Stepper({
  label,
  decrementLabel,
  incrementLabel,
  value,
  min,
  max,
  onChange,
  isDisabled = false,
}: StepperProps) {
  return (
    <View className="flex-row items-center gap-1">
      <AppText variant="label" className="flex-1">
        {label}
      </AppText>
      <IconButton
        icon="minus"
        label={decrementLabel}
        isDisabled={isDisabled || value <= min}
        onPress={() => onChange(Math.max(min, Math.min(value - 1, max)))}
      />
      <AppText variant="subheading" align="center" aria-live="polite" className="min-w-8">
        {value}
      </AppText>
      <IconButton
        icon="add"
        label={incrementLabel}
        isDisabled={isDisabled || value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
