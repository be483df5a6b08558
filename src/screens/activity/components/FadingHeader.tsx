import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

import {ScreenHeader} from '../../../components/layout/ScreenHeader';

/** A header over the gallery. Its background and title appear while `isOpaque` is set. */
export function FadingHeader({title, isOpaque}: {title: string; isOpaque: boolean}) {
  const backgroundStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isOpaque ? 1 : 0, {duration: 150}),
  }));

  return (
    <View className="absolute z-10 w-full">
      <Animated.View style={[StyleSheet.absoluteFill, backgroundStyle]}>
        <View className="flex-1 bg-background" />
      </Animated.View>
      <ScreenHeader title={isOpaque ? title : undefined} />
    </View>
  );
}
