import type {UseQueryResult} from '@tanstack/react-query';
import {Fragment, type ReactNode, useState} from 'react';
import {View} from 'react-native';

import {getErrorMessage} from '../../i18n/errorMessages';
import {ErrorState} from '../feedback/ErrorState';
import {Skeleton, SkeletonBlock} from '../feedback/Skeleton';
import {showToast} from '../feedback/toast';
import {Card} from '../layout/Card';
import {Screen} from '../layout/Screen';
import {ScreenHeader} from '../layout/ScreenHeader';
import {ScreenScrollView} from '../layout/ScreenScrollView';

function FormSkeleton() {
  return (
    <Skeleton className="gap-4">
      {Array.from({length: 2}, (_, index) => (
        <Card key={index} className="gap-4 p-4">
          <View className="flex-row items-center gap-3">
            <SkeletonBlock className="h-9 w-9 rounded-full" />
            <SkeletonBlock className="h-4 w-1/2 rounded-full" />
          </View>
          <SkeletonBlock className="h-control rounded-input" />
          <SkeletonBlock className="h-control rounded-input" />
        </Card>
      ))}
    </Skeleton>
  );
}

interface EditorLoaderProps<Data> {
  title: string;
  query: UseQueryResult<Data>;
  renderEditor: (record: Data, reload: () => void) => ReactNode;
}

/**
 * Gives an editor a fresh snapshot of its record. A background refetch does not change the
 * snapshot, so the form's values and the `version` that it saves always belong together.
 */
export function EditorLoader<Data>({title, query, renderEditor}: EditorLoaderProps<Data>) {
  const [snapshot, setSnapshot] = useState<{record: Data; loadedAt: number}>();

  if (!snapshot && query.isFetchedAfterMount && query.isSuccess) {
    setSnapshot({record: query.data, loadedAt: query.dataUpdatedAt});
  }

  async function reloadRecord() {
    const result = await query.refetch();
    if (result.isSuccess) {
      setSnapshot({record: result.data, loadedAt: result.dataUpdatedAt});
    } else {
      showToast('danger', getErrorMessage(result.error));
    }
  }

  if (snapshot) {
    return (
      <Fragment key={snapshot.loadedAt}>{renderEditor(snapshot.record, reloadRecord)}</Fragment>
    );
  }
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScreenScrollView>
        {query.error ? (
          <ErrorState error={query.error} onRetry={query.refetch} />
        ) : (
          <FormSkeleton />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
