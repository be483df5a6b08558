import {type AxiosError, HttpStatusCode} from 'axios';
import {type ReactNode, useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton} from '../../components/controls/IconButton';
import {EmptyState} from '../../components/feedback/EmptyState';
import {ErrorState} from '../../components/feedback/ErrorState';
import {SignInPrompt} from '../../components/feedback/SignInPrompt';
import {RowsSkeleton} from '../../components/feedback/Skeleton';
import {Screen} from '../../components/layout/Screen';
import {ScreenScrollView} from '../../components/layout/ScreenScrollView';
import {TabHeader} from '../../components/layout/TabHeader';
import {useAccount} from '../../hooks/auth/useAccount';
import {apiClient} from '../../services/apiClient';
import {useIsSignedIn} from '../../store/authStore';
import {useStaffMode} from './useStaffMode';

/** Returns the account query, refetched after each 403 because the role may have changed. */
function useRevalidatedAccount() {
  const query = useAccount();
  const {refetch} = query;

  useEffect(() => {
    const interceptorId = apiClient.interceptors.response.use(null, (error: AxiosError) => {
      if (error.response?.status === HttpStatusCode.Forbidden) {
        void refetch({cancelRefetch: false});
      }
      throw error;
    });
    return () => apiClient.interceptors.response.eject(interceptorId);
  }, [refetch]);

  return query;
}

function StaffGuard({children}: {children: ReactNode}) {
  const {t} = useTranslation();
  const isSignedIn = useIsSignedIn();
  const {data: account, error, refetch} = useRevalidatedAccount();
  const {leaveConsole} = useStaffMode();

  if (isSignedIn && account?.role === 'staff') {
    return children;
  }

  function renderReason() {
    if (!isSignedIn) {
      return <SignInPrompt illustration="clipboard" message={t('staff.access.signIn')} />;
    }
    if (account) {
      return (
        <EmptyState
          illustration="clipboard"
          title={t('staff.access.title')}
          message={t('staff.access.message')}
          action={{label: t('common.browse'), onPress: leaveConsole}}
        />
      );
    }
    return error ? <ErrorState error={error} onRetry={refetch} /> : <RowsSkeleton />;
  }

  return (
    <Screen>
      <TabHeader
        title={t('profile.console.open')}
        action={<IconButton icon="closeCircle" label={t('common.close')} onPress={leaveConsole} />}
      />
      <ScreenScrollView>{renderReason()}</ScreenScrollView>
    </Screen>
  );
}

/** A `screenLayout` that shows the screen only to staff. The server checks each request too. */
export function renderForStaff({children}: {children: ReactNode}) {
  return <StaffGuard>{children}</StaffGuard>;
}
