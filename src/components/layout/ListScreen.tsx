import type {ReactNode} from 'react';
import {View} from 'react-native';

import {useIsOffline} from '../../hooks/connectivity/useIsOffline';
import {OfflineBanner} from '../feedback/OfflineBanner';
import {Screen} from './Screen';
import {ScreenHeader} from './ScreenHeader';

interface ListScreenProps {
  title: string;
  /** The `dataUpdatedAt` of the list's query; 0 if it has no data. */
  savedAt: number;
  /** A QueryList. */
  children: ReactNode;
}

/** A pushed screen whose header and offline banner stay above a list. */
export function ListScreen({title, savedAt, children}: ListScreenProps) {
  const isOffline = useIsOffline();

  return (
    <Screen>
      <ScreenHeader title={title} />
      {isOffline && savedAt > 0 && (
        <View className="px-gutter pb-3">
          <OfflineBanner savedAt={savedAt} />
        </View>
      )}
      {children}
    </Screen>
  );
}
