import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ErrorState} from '../../../components/feedback/ErrorState';
import {Skeleton, SkeletonBlock} from '../../../components/feedback/Skeleton';
import {Screen} from '../../../components/layout/Screen';
import {ScreenHeader} from '../../../components/layout/ScreenHeader';
import {ScreenScrollView} from '../../../components/layout/ScreenScrollView';
import type {ApiError} from '../../../services/apiError';
/** The scanner while its sessions or its roster are loading, or after they failed to load. */
export function ScannerPlaceholder({
  error,
  onRetry,
}: {
  error: ApiError | null;
  onRetry: () => void;
}) {
  const {t} = useTranslation();

  return (
    <Screen>
      <ScreenHeader title={t('checkIn.scanner.title')} />
      <ScreenScrollView>
        {error ? (
          <ErrorState error={error} onRetry={onRetry} />
        ) : (
          <View className="flex-1 justify-center pb-20">
            <Skeleton className="items-center gap-6">
              <SkeletonBlock className="h-[250px] w-[250px] rounded-[36px]" />
              <SkeletonBlock className="h-9 w-52 rounded-full" />
            </Skeleton>
          </View>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
