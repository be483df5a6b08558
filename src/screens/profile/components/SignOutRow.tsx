import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Banner} from '../../../components/feedback/Banner';
import {MenuRow} from '../../../components/layout/MenuRow';
import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';
import {useSheet} from '../../../components/sheets/useSheet';
import {useAuthActions} from '../../../hooks/auth/AuthProvider';
import {useAccount} from '../../../hooks/auth/useAccount';
import {useScanQueueStore} from '../../../store/scanQueueStore';

export function SignOutRow() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {signOut} = useAuthActions();
  const sheet = useSheet();
  const queuedCount = useScanQueueStore(({queue}) => queue.length);
  const isStaff = useAccount().data?.role === 'staff';

  async function confirmSignOut() {
    sheet.close();
    await signOut();
    navigation.getParent()?.reset({routes: [{name: 'Welcome'}]});
  }

  return (
    <>
      <MenuRow
        icon="signOut"
        tone="danger"
        label={t('profile.signOut.action')}
        onPress={sheet.open}
      />
      <ConfirmSheet
        {...sheet.props}
        title={t('profile.signOut.title')}
        message={t('profile.signOut.message')}
        confirmLabel={t('profile.signOut.confirm')}
        onConfirm={confirmSignOut}
        isDestructive>
        {isStaff && queuedCount > 0 && (
          <Banner
            tone="danger"
            icon="warning"
            title={t('checkIn.sync.unsynced', {count: queuedCount})}
            message={t('checkIn.sync.signOutWarning')}
          />
        )}
      </ConfirmSheet>
    </>
  );
}
