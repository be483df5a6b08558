import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {OfflineBanner} from '../../../components/feedback/OfflineBanner';
import {MenuCard, MenuRow} from '../../../components/layout/MenuRow';
import {Screen} from '../../../components/layout/Screen';
import {ScreenScrollView} from '../../../components/layout/ScreenScrollView';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import {TabHeader} from '../../../components/layout/TabHeader';
import {useIsSignedIn} from '../../../store/authStore';
import {AccountCard} from './AccountCard';
import {AccountMenu} from './AccountMenu';
import {GuestCard} from './GuestCard';
import {HelpMenu} from './HelpMenu';
import {LanguageRow} from './LanguageRow';
import {ReminderSettings} from './ReminderSettings';
import {SignOutRow} from './SignOutRow';
import {ThemeRow} from './ThemeRow';

/** The account, then `children`, then the settings that the app and the console share. */
export function ProfileLayout({children}: {children: ReactNode}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();

  return (
    <Screen>
      <TabHeader title={t('tabs.profile')} />
      <ScreenScrollView>
        <OfflineBanner />
        {isSignedIn ? <AccountCard /> : <GuestCard />}
        {children}
        {isSignedIn && <AccountMenu />}
        <SectionHeader title={t('profile.settings')} />
        <MenuCard>
          <LanguageRow />
          <ThemeRow />
        </MenuCard>
        {isSignedIn && <ReminderSettings />}
        <HelpMenu />
        {isSignedIn && (
          <MenuCard>
            <SignOutRow />
            <MenuRow
              icon="trash"
              tone="danger"
              label={t('account.deletion.title')}
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          </MenuCard>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
