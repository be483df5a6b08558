import {View} from 'react-native';

import {Skeleton, SkeletonBlock} from '../../../components/feedback/Skeleton';
import {Card} from '../../../components/layout/Card';

export function PackagesSkeleton({cardCount}: {cardCount: number}) {
  return (
    <Skeleton className="gap-3">
      {Array.from({length: cardCount}, (_, index) => (
        <Card key={index} className="gap-4 p-4">
          <View className="flex-row items-center gap-3">
            <SkeletonBlock className="h-11 w-11 rounded-full" />
            <View className="flex-1 gap-2.5">
              <SkeletonBlock className="h-4 w-1/2 rounded-full" />
              <SkeletonBlock className="h-3 w-2/3 rounded-full" />
            </View>
          </View>
          <SkeletonBlock className="h-5 w-1/3 rounded-full" />
          <View className="flex-row items-center justify-between">
            <SkeletonBlock className="h-5 w-28 rounded-full" />
            <SkeletonBlock className="h-11 w-24 rounded-full" />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}
