import {useTranslation} from 'react-i18next';

import {CoachAccountSection} from '../../components/coach/CoachAccountSection';
import {CoachTodaySection} from '../../components/coach/CoachTodaySection';
import {MenuCard, MenuRow} from '../../components/layout/MenuRow';
import {useAccount} from '../../hooks/auth/useAccount';
import {useStaffMode} from '../../navigation/staff/useStaffMode';
import {ProfileLayout} from './components/ProfileLayout';

export function ProfileScreen() {
  const {t} = useTranslation();
  const {data: account} = useAccount();
  const {openConsole} = useStaffMode();

  return (
    <ProfileLayout>
      <CoachTodaySection />
      <CoachAccountSection />
      {account?.role === 'staff' && (
        <MenuCard>
          <MenuRow
            icon="shield"
            tone="brand"
            label={t('profile.console.open')}
            onPress={openConsole}
          />
        </MenuCard>
      )}
    </ProfileLayout>
  );
}
