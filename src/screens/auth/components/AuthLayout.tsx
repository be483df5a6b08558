import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button, type ButtonProps} from '../../../components/controls/Button';
import {OfflineBanner} from '../../../components/feedback/OfflineBanner';
import {ActionBar} from '../../../components/layout/ActionBar';
import {Screen} from '../../../components/layout/Screen';
import {ScreenHeader} from '../../../components/layout/ScreenHeader';
import {ScreenScrollView} from '../../../components/layout/ScreenScrollView';
import {AppText} from '../../../components/primitives/AppText';
import {useIsOffline} from '../../../hooks/connectivity/useIsOffline';

interface AuthLayoutProps {
  title: string;
  description: ReactNode;
  submitButton: ButtonProps;
  children: ReactNode;
}

/** One step of signing in. */
export function AuthLayout({title, description, submitButton, children}: AuthLayoutProps) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();

  return (
    <Screen>
      <ScreenHeader />
      <ScreenScrollView>
        <OfflineBanner message={t('auth.offline')} />
        <View className="gap-2 pt-3">
          <AppText role="heading" variant="display">
            {title}
          </AppText>
          <AppText color="textSecondary">{description}</AppText>
        </View>
        {children}
      </ScreenScrollView>
      <ActionBar isPlain>
        <Button {...submitButton} isDisabled={isOffline || submitButton.isDisabled} />
      </ActionBar>
    </Screen>
  );
}
