import {Skeleton, SkeletonBlock} from '../../../components/feedback/Skeleton';

export function PackagesSkeleton({cardCount}: {cardCount: number}) {
  return (
    <Skeleton className="gap-3">
      {Array.from({length: cardCount}, (_, index) => (
        <SkeletonBlock key={index} className="h-44 rounded-card" />
      ))}
    </Skeleton>
  );
}
