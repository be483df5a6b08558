import type {ApiError} from '../../services/apiError';
import {ErrorState} from '../feedback/ErrorState';
import {Skeleton, SkeletonDetailsCard, SkeletonRowCard} from '../feedback/Skeleton';
import {Screen} from './Screen';
import {ScreenHeader} from './ScreenHeader';
import {ScreenScrollView} from './ScreenScrollView';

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
        <ScreenScrollView>
          <ErrorState error={error} onRetry={onRetry} />
        </ScreenScrollView>
      ) : (
        <Skeleton className="gap-4 px-gutter">
          <SkeletonRowCard />
          <SkeletonDetailsCard rowCount={5} />
          <SkeletonDetailsCard rowCount={2} />
        </Skeleton>
      )}
    </Screen>
  );
}
