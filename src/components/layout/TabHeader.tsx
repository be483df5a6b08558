import type {ReactNode} from 'react';
import {View} from 'react-native';

import {useTopInset} from '../../hooks/layout/useTopInset';
import {MAX_BAR_FONT_SCALE} from '../../theme/typography';
import {AppText} from '../primitives/AppText';

/** The large title of a tab's screen, with an optional action at the end. */
export function TabHeader({title, action}: {title: string; action?: ReactNode}) {
  const paddingTop = useTopInset();

  return (
    <View className="px-gutter pb-3" style={{paddingTop}}>
      <View className="min-h-11 flex-row flex-wrap content-center items-center gap-x-3 gap-y-1">
        <AppText
          role="heading"
          variant="title"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          className="shrink grow">
          {title}
        </AppText>
        {action}
      </View>
    </View>
  );
}
