import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {MenuCard, MenuRow} from '../../components/layout/MenuRow';
import {useStaffMode} from '../../navigation/staff/useStaffMode';
import {ProfileLayout} from './components/ProfileLayout';

export function StaffProfileScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {leaveConsole} = useStaffMode();

  return (
    <ProfileLayout>
      <MenuCard>
        <MenuRow
          icon="people"
          tone="warning"
          label={t('staff.users.title')}
          onPress={() => navigation.navigate('Users')}
        />
        <MenuRow
          icon="home"
          tone="brand"
          label={t('profile.console.leave')}
          onPress={leaveConsole}
        />
      </MenuCard>
    </ProfileLayout>
  );
}
