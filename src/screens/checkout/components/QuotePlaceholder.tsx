import {ErrorState} from '../../../components/feedback/ErrorState';
import {
  Skeleton,
  SkeletonBlock,
  SkeletonDetailsCard,
  SkeletonRowCard,
} from '../../../components/feedback/Skeleton';
import {ScreenScrollView} from '../../../components/layout/ScreenScrollView';
import type {ApiError} from '../../../services/apiError';

/** The body of a checkout whose first quote is loading or has failed. */
export function QuotePlaceholder({error, onRetry}: {error: ApiError | null; onRetry: () => void}) {
  if (error) {
    return (
      <ScreenScrollView>
        <ErrorState error={error} onRetry={onRetry} />
      </ScreenScrollView>
    );
  }
  return (
    <Skeleton className="gap-4 px-gutter">
      <SkeletonRowCard />
      <SkeletonBlock className="h-5 w-24 rounded-full" />
      <SkeletonBlock className="h-14 rounded-card" />
      <SkeletonDetailsCard rowCount={2} />
    </Skeleton>
  );
}
