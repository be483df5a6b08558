import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useMeasuredWidth} from '../../hooks/layout/useMeasuredWidth';
import {useTopInset} from '../../hooks/layout/useTopInset';
import {IconButton} from '../controls/IconButton';
import {AppText} from '../primitives/AppText';

const BACK_BUTTON_WIDTH = 44;
const MAX_TITLE_FONT_SCALE = 1.3;

export function BackButton() {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return <IconButton icon="back" label={t('common.back')} onPress={navigation.goBack} />;
}

/** The header of a pushed screen: Back, a centred title and optional IconButtons. */
export function ScreenHeader({title, action}: {title?: string; action?: ReactNode}) {
  const paddingTop = useTopInset();
  const {width: actionWidth, onLayout} = useMeasuredWidth();

  return (
    <View className="flex-row items-center gap-3 px-gutter pb-3" style={{paddingTop}}>
      <BackButton />
      <View className="flex-1 flex-row">
        {/* Centres the title beside several actions, unless the title needs the room. */}
        <View className="shrink" style={{width: Math.max(0, actionWidth - BACK_BUTTON_WIDTH)}} />
        {title !== undefined && (
          <AppText
            role="heading"
            variant="subheading"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            className="max-w-full grow">
            {title}
          </AppText>
        )}
      </View>
      <View onLayout={onLayout} className="min-w-11 flex-row justify-end gap-2">
        {action}
      </View>
    </View>
  );
}
