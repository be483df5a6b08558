import clsx from 'clsx';
import {type ReactNode, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import {Card} from '../layout/Card';

/** Pulses its children, which are SkeletonBlocks in the shape of the loading content. */
export function Skeleton({children, className}: {children: ReactNode; className?: string}) {
  const {t} = useTranslation();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, {duration: 800}), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={animatedStyle}>
      <View className={className}>{children}</View>
    </Animated.View>
  );
}

/** `className` sets the size and the radius. */
export function SkeletonBlock({className}: {className: string}) {
  return <View className={clsx('bg-border', className)} />;
}

/** A card with a thumbnail and three lines, for use inside a Skeleton. */
export function SkeletonRowCard() {
  return (
    <Card className="flex-row items-center gap-3 p-3">
      <SkeletonBlock className="h-16 w-16 rounded-input" />
      <View className="flex-1 gap-2.5">
        <SkeletonBlock className="h-4 w-3/4 rounded-full" />
        <SkeletonBlock className="h-3 w-1/2 rounded-full" />
        <SkeletonBlock className="h-3 w-1/3 rounded-full" />
      </View>
    </Card>
  );
}

/** A card with `rowCount` pairs of a label and a value, for use inside a Skeleton. */
export function SkeletonDetailsCard({rowCount}: {rowCount: number}) {
  return (
    <Card className="gap-5 px-4 py-5">
      {Array.from({length: rowCount}, (_, index) => (
        <View key={index} className="flex-row justify-between">
          <SkeletonBlock className="h-3 w-1/4 rounded-full" />
          <SkeletonBlock className="h-3 w-1/3 rounded-full" />
        </View>
      ))}
    </Card>
  );
}

export function RowsSkeleton({rowCount = 4}: {rowCount?: number}) {
  return (
    <Skeleton className="gap-3">
      {Array.from({length: rowCount}, (_, index) => (
        <SkeletonRowCard key={index} />
      ))}
    </Skeleton>
  );
}
