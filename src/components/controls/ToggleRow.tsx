import clsx from 'clsx';
import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

import {isRtl} from '../../i18n';
import {AppText} from '../primitives/AppText';

const THUMB_TRAVEL = 20;

interface ToggleRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  /** Shown before the label, such as an IconTile. */
  leading?: ReactNode;
  isDisabled?: boolean;
}

/** A label with a switch. The whole row is the touch target. */
export function ToggleRow({
  label,
  description,
  value,
  onChange,
  leading,
  isDisabled,
}: ToggleRowProps) {
  const endOffset = isRtl() ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{translateX: withTiming(value ? endOffset : 0, {duration: 160})}],
  }));

  return (
    <Pressable
      role="switch"
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      className={clsx(
        'min-h-11 flex-row items-center gap-3 active:opacity-70',
        isDisabled && 'opacity-40',
      )}>
      {leading}
      <View className="flex-1">
        <AppText variant="label">{label}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      <View
        className={clsx(
          'w-[50px] flex-row rounded-full p-[3px]',
          value ? 'bg-switch-track' : 'bg-outline',
        )}>
        <Animated.View style={thumbStyle}>
          <View className={clsx('h-6 w-6 rounded-full', value ? 'bg-switch-thumb' : 'bg-white')} />
        </Animated.View>
      </View>
    </Pressable>
  );
}
