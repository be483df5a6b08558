import type {ReactNode} from 'react';
import {View} from 'react-native';

import {useTopInset} from '../../hooks/layout/useTopInset';
import {AppText} from '../primitives/AppText';

/** The large title of a tab's screen, with an optional action at the end. */
export function TabHeader({title, action}: {title: string; action?: ReactNode}) {
  const paddingTop = useTopInset();

  return (
    <View className="px-gutter pb-3" style={{paddingTop}}>
      <View className="min-h-11 flex-row items-center gap-3">
        <AppText role="heading" variant="title" className="flex-1">
          {title}
        </AppText>
        {action}
      </View>
    </View>
  );
}
