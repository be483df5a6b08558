import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '../../../components/controls/Button';
import {GradientCard} from '../../../components/layout/GradientCard';
import {AppText} from '../../../components/primitives/AppText';
import {Logo} from '../../../components/primitives/Logo';

export function GuestCard() {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <GradientCard startTone="brand" endTone="accent" className="gap-4 p-4">
      <View className="flex-row items-center gap-4">
        <Logo size={56} />
        <View className="flex-1">
          <AppText variant="heading">{t('profile.guest.title')}</AppText>
          <AppText color="textSecondary">{t('profile.guest.message')}</AppText>
        </View>
      </View>
      <Button
        label={t('common.signIn')}
        onPress={() => navigation.navigate('SignIn', {channel: 'phone'})}
      />
    </GradientCard>
  );
}
