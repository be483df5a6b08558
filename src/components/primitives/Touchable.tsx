import {cssInterop} from 'nativewind';
import {Pressable, type PressableProps, type StyleProp, type ViewStyle} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';

const PRESSED_SCALE = 0.97;
const TIMING = {duration: 110};

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
}

/** A Pressable that shrinks while it is pressed. Its default role is `button`. */
export function Touchable({style, ...pressableProps}: TouchableProps) {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({transform: [{scale: scale.get()}]}));

  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => scale.set(withTiming(PRESSED_SCALE, TIMING))}
      onPressOut={() => scale.set(withTiming(1, TIMING))}
      style={[style, animatedStyle]}
      {...pressableProps}
    />
  );
}

// An animated component ignores `className`, so NativeWind converts it to `style` first.
cssInterop(Touchable, {className: 'style'});
