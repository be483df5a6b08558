import {useTranslation} from 'react-i18next';

import {OfflineBanner} from '../../components/feedback/OfflineBanner';
import {MenuCard} from '../../components/layout/MenuRow';
import {Screen} from '../../components/layout/Screen';
import {ScreenScrollView} from '../../components/layout/ScreenScrollView';
import {SectionHeader} from '../../components/layout/SectionHeader';
import {TabHeader} from '../../components/layout/TabHeader';
import {useIsSignedIn} from '../../store/authStore';
import {AccountCard} from './components/AccountCard';
import {GuestCard} from './components/GuestCard';
import {LanguageRow} from './components/LanguageRow';
import {SignOutRow} from './components/SignOutRow';
import {ThemeRow} from './components/ThemeRow';

export function ProfileScreen() {
  const {t} = useTranslation();
  const isSignedIn = useIsSignedIn();

  return (
    <Screen>
      <TabHeader title={t('tabs.profile')} />
      <ScreenScrollView>
        <OfflineBanner />
        {isSignedIn ? <AccountCard /> : <GuestCard />}
        <SectionHeader title={t('profile.settings')} />
        <MenuCard>
          <LanguageRow />
          <ThemeRow />
        </MenuCard>
        {isSignedIn && (
          <MenuCard>
            <SignOutRow />
          </MenuCard>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
