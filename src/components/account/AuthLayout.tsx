import clsx from 'clsx';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useIsOffline} from '../../hooks/connectivity/useIsOffline';
import {useIsCompactHeight} from '../../hooks/layout/useIsCompactHeight';
import {Button, type ButtonProps} from '../controls/Button';
import {OfflineBanner} from '../feedback/OfflineBanner';
import {ActionBar} from '../layout/ActionBar';
import {Screen} from '../layout/Screen';
import {ScreenHeader} from '../layout/ScreenHeader';
import {ScreenScrollView} from '../layout/ScreenScrollView';
import {AppText} from '../primitives/AppText';

interface AuthLayoutProps {
  title: string;
  description: ReactNode;
  submitButton: ButtonProps;
  children: ReactNode;
}

/** One step of signing in or of changing a phone or an e-mail. */
export function AuthLayout({title, description, submitButton, children}: AuthLayoutProps) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  // On a short screen, the full heading puts the first field under the keyboard.
  const isCompact = useIsCompactHeight();

  return (
    <Screen>
      <ScreenHeader />
      <ScreenScrollView>
        <OfflineBanner message={t('auth.offline')} />
        <View className={clsx('gap-2', !isCompact && 'pb-2 pt-3')}>
          <AppText role="heading" variant={isCompact ? 'title' : 'display'}>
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
