import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {DefaultTheme, type InitialState, NavigationContainer} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {ToastHost} from '../components/feedback/toast';
import {CoverableView} from '../components/sheets/CoverableView';
import {isRtl} from '../i18n';
import {useTheme} from '../theme/ThemeProvider';
import {linking} from './linking';
import {RootNavigator} from './RootNavigator';

export function AppNavigation({initialState}: {initialState?: InitialState}) {
  const {t} = useTranslation();
  const {scheme, colors} = useTheme();
  const navigationTheme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {...DefaultTheme.colors, background: colors.background},
  };

  return (
    <NavigationContainer
      initialState={initialState}
      linking={linking}
      theme={navigationTheme}
      direction={isRtl() ? 'rtl' : 'ltr'}
      documentTitle={{formatter: () => t('common.appName')}}>
      <BottomSheetModalProvider>
        <CoverableView>
          <RootNavigator />
        </CoverableView>
      </BottomSheetModalProvider>
      <ToastHost />
    </NavigationContainer>
  );
}
