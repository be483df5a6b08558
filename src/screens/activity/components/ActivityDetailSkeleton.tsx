import {View} from 'react-native';

import {Skeleton, SkeletonBlock} from '../../../components/feedback/Skeleton';
import {Screen} from '../../../components/layout/Screen';
import {ScreenHeader} from '../../../components/layout/ScreenHeader';
import {useGalleryHeight} from '../hooks/useGalleryHeight';

export function ActivityDetailSkeleton() {
  const height = useGalleryHeight();

  return (
    <Screen glow="none">
      <Skeleton>
        <View style={{height}}>
          <SkeletonBlock className="flex-1" />
        </View>
        <View className="-mt-7 gap-3 rounded-t-sheet bg-background p-gutter">
          <SkeletonBlock className="h-8 w-40 rounded-full" />
          <SkeletonBlock className="h-7 w-3/4 rounded-full" />
          <SkeletonBlock className="h-4 rounded-full" />
          <SkeletonBlock className="mb-4 h-4 w-2/3 rounded-full" />
          <SkeletonBlock className="h-[68px] rounded-card" />
          <SkeletonBlock className="h-[68px] rounded-card" />
          <SkeletonBlock className="h-[68px] rounded-card" />
        </View>
      </Skeleton>
      <View className="absolute w-full">
        <ScreenHeader />
      </View>
    </Screen>
  );
}
