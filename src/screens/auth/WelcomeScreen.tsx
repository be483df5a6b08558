import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {Button} from '../../components/controls/Button';
import {Chip} from '../../components/controls/Chip';
import {TextButton} from '../../components/controls/TextButton';
import {Screen} from '../../components/layout/Screen';
import {AppText} from '../../components/primitives/AppText';
import {Logo} from '../../components/primitives/Logo';
import {useDeviceServices} from '../../device/DeviceServicesContext';
import {useSafeBottomInset} from '../../hooks/layout/useBottomInset';
import {useTopInset} from '../../hooks/layout/useTopInset';
import {getLanguage} from '../../i18n';
import {selectLanguage} from '../../i18n/languageSelection';
import type {RootStackScreenProps} from '../../navigation/types';
import {ThemeProvider} from '../../theme/ThemeProvider';
import {CoverCollage} from './components/CoverCollage';
import {useLeaveSignIn} from './hooks/useLeaveSignIn';

export function WelcomeScreen({navigation}: RootStackScreenProps<'Welcome'>) {
  const {t} = useTranslation();
  const {locale} = useDeviceServices();
  const leaveSignIn = useLeaveSignIn();
  const topInset = useTopInset();
  const bottomInset = useSafeBottomInset();
  const otherLanguage = getLanguage() === 'en' ? 'ar' : 'en';

  return (
    <ThemeProvider scheme="dark">
      <Screen glow="none">
        <ScrollView bounces={false} contentContainerClassName="grow">
          <CoverCollage />
          <View className="-mt-12 gap-3 px-gutter" style={{paddingBottom: bottomInset}}>
            <View className="flex-row items-center gap-2.5">
              <Logo size={44} />
              <AppText variant="title">{t('common.appName')}</AppText>
            </View>
            <AppText role="heading" variant="display">
              {t('auth.welcome.headline')}{' '}
              <AppText variant="display" color="brand">
                {t('common.kuwait')}
              </AppText>
            </AppText>
            <AppText color="textSecondary" className="mb-2">
              {t('auth.welcome.tagline')}
            </AppText>
            <Button
              label={t('auth.phone.continue')}
              icon="phone"
              onPress={() => navigation.navigate('SignIn', {channel: 'phone'})}
            />
            <Button
              label={t('auth.email.continue')}
              icon="mail"
              variant="outline"
              onPress={() => navigation.navigate('SignIn', {channel: 'email'})}
            />
            <TextButton
              label={t('auth.welcome.browse')}
              color="text"
              onPress={leaveSignIn}
              className="self-center py-2.5"
            />
          </View>
          <View className="absolute end-gutter" style={{top: topInset}}>
            <Chip
              role="button"
              icon="globe"
              iconColor="text"
              label={t(`languages.${otherLanguage}`)}
              isSelected={false}
              onPress={() => selectLanguage(locale, otherLanguage)}
            />
          </View>
        </ScrollView>
      </Screen>
    </ThemeProvider>
  );
}
