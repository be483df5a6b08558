import type {ApiError} from '../../services/apiError';
import {ErrorState} from '../feedback/ErrorState';
import {Skeleton, SkeletonBlock} from '../feedback/Skeleton';
import {Screen} from './Screen';
import {ScreenHeader} from './ScreenHeader';

interface RecordPlaceholderProps {
  title: string;
  error: ApiError | null;
  onRetry: () => void;
}

/** The screen of a record that is loading or that failed to load. */
export function RecordPlaceholder({title, error, onRetry}: RecordPlaceholderProps) {
  return (
    <Screen>
      <ScreenHeader title={title} />
      {error ? (
        <ErrorState error={error} onRetry={onRetry} />
      ) : (
        <Skeleton className="gap-4 px-gutter">
          <SkeletonBlock className="h-52 rounded-card" />
          <SkeletonBlock className="h-24 rounded-card" />
          <SkeletonBlock className="h-24 rounded-card" />
        </Skeleton>
      )}
    </Screen>
  );
}
