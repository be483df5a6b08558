import {View} from 'react-native';

import {Skeleton, SkeletonBlock, SkeletonRowCard} from '../../../components/feedback/Skeleton';
import {Card} from '../../../components/layout/Card';
import {useIsCompactHeight} from '../../../hooks/layout/useIsCompactHeight';

export function TicketSkeleton() {
  const isCompact = useIsCompactHeight();

  return (
    <Skeleton>
      {isCompact ? (
        <SkeletonRowCard />
      ) : (
        <Card className="p-2">
          <SkeletonBlock className="h-28 rounded-input" />
          <View className="gap-4 px-2 py-5">
            <SkeletonBlock className="h-5 w-2/3 rounded-full" />
            <SkeletonBlock className="h-3 w-1/2 rounded-full" />
            <SkeletonBlock className="h-3 w-1/3 rounded-full" />
          </View>
        </Card>
      )}
      <Card className="items-center gap-4 p-5">
        <SkeletonBlock className="h-52 w-52 rounded-input" />
        <SkeletonBlock className="h-4 w-32 rounded-full" />
      </Card>
    </Skeleton>
  );
}
