import {ErrorState} from '../../../components/feedback/ErrorState';
import {Skeleton, SkeletonBlock} from '../../../components/feedback/Skeleton';
import {ScreenScrollView} from '../../../components/layout/ScreenScrollView';
import type {ApiError} from '../../../services/apiError';

interface TournamentPlaceholderProps {
  error: ApiError | null;
  onRetry: () => void;
}

/** The body of a registration or a team that is loading or has failed to load. */
export function TournamentPlaceholder({error, onRetry}: TournamentPlaceholderProps) {
  return error ? (
    <ScreenScrollView>
      <ErrorState error={error} onRetry={onRetry} />
    </ScreenScrollView>
  ) : (
    <Skeleton className="gap-4 px-gutter">
      <SkeletonBlock className="h-16 rounded-input" />
      <SkeletonBlock className="h-24 rounded-card" />
      <SkeletonBlock className="h-60 rounded-card" />
    </Skeleton>
  );
}
