import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useTopInset} from '../../hooks/layout/useTopInset';
import {IconButton} from '../controls/IconButton';
import {AppText} from '../primitives/AppText';

export function BackButton() {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return <IconButton icon="back" label={t('common.back')} onPress={navigation.goBack} />;
}

/** The header of a pushed screen: Back, a centred title and optional IconButtons. */
export function ScreenHeader({title, action}: {title?: string; action?: ReactNode}) {
  const paddingTop = useTopInset();

  return (
    <View className="flex-row items-center gap-3 px-gutter pb-3" style={{paddingTop}}>
      <BackButton />
      <View className="flex-1">
        {title !== undefined && (
          <AppText role="heading" variant="subheading" align="center" numberOfLines={1}>
            {title}
          </AppText>
        )}
      </View>
      <View className="min-w-11 flex-row justify-end gap-2">{action}</View>
    </View>
  );
}
