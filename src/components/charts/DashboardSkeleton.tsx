import {View} from 'react-native';

import {Skeleton, SkeletonBlock} from '../feedback/Skeleton';

export function DashboardSkeleton() {
  return (
    <Skeleton className="gap-3">
      <SkeletonBlock className="h-24 rounded-card" />
      <View className="flex-row gap-3">
        <SkeletonBlock className="h-20 flex-1 rounded-card" />
        <SkeletonBlock className="h-20 flex-1 rounded-card" />
      </View>
      <SkeletonBlock className="h-52 rounded-card" />
      <SkeletonBlock className="h-44 rounded-card" />
    </Skeleton>
  );
}
