import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

import {ScreenHeader} from '../../../components/layout/ScreenHeader';

interface FadingHeaderProps {
  title: string;
  action: ReactNode;
  isOpaque: boolean;
}

/** A header over the gallery. Its background and title appear while `isOpaque` is set. */
export function FadingHeader({title, action, isOpaque}: FadingHeaderProps) {
  const backgroundStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isOpaque ? 1 : 0, {duration: 150}),
  }));

  return (
    <View className="absolute z-10 w-full">
      <Animated.View style={[StyleSheet.absoluteFill, backgroundStyle]}>
        <View className="flex-1 bg-background" />
      </Animated.View>
      <ScreenHeader title={isOpaque ? title : undefined} action={action} />
    </View>
  );
}
