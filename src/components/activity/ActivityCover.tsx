import clsx from 'clsx';
import {type ReactNode, useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';

import {getApiUrl} from '../../services/apiClient';
import type {ActivitySummary} from '../../services/generated/models';
import {getDefaultCover} from './defaultCovers';

export type CoveredActivity = Pick<ActivitySummary, 'category' | 'sport' | 'images'>;

interface ActivityCoverProps {
  activity: CoveredActivity;
  imageIndex?: number;
  resolution?: 'card' | 'full';
  /** Sets the size and the radius. */
  className: string;
  /** Drawn over the picture. */
  children?: ReactNode;
}

/** An activity's picture, or its default cover if it has none or the picture fails to load. */
export function ActivityCover({
  activity,
  imageIndex = 0,
  resolution = 'card',
  className,
  children,
}: ActivityCoverProps) {
  const [failedPath, setFailedPath] = useState<string>();
  const path = activity.images[imageIndex]?.[`${resolution}Url`];
  const source =
    path && path !== failedPath
      ? {uri: getApiUrl(path)}
      : getDefaultCover(activity.category, activity.sport);

  return (
    <View className={clsx('overflow-hidden bg-surface-muted', className)}>
      <Image aria-hidden source={source} onError={() => setFailedPath(path)} style={styles.image} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // A bundled image has an intrinsic size, which only an explicit `auto` overrides.
  image: {position: 'absolute', inset: 0, width: 'auto', height: 'auto'},
});
