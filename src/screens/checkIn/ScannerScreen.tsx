import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../components/feedback/EmptyState';
import {ListScreen} from '../../components/layout/ListScreen';
import {ScreenScrollView} from '../../components/layout/ScreenScrollView';
import {useTodaySessions} from '../../hooks/checkIn/useTodaySessions';
import {useIsOffline} from '../../hooks/connectivity/useIsOffline';
import {useCurrentTime} from '../../hooks/time/useCurrentTime';
import type {RootStackScreenProps} from '../../navigation/types';
import {ThemeProvider} from '../../theme/ThemeProvider';
import {findCurrentSession, isScannable} from '../../utils/checkInWindow';
import {MINUTE_MS} from '../../utils/kuwaitTime';
import {ScannerPlaceholder} from './components/ScannerPlaceholder';
import {SessionScanner} from './components/SessionScanner';

export function ScannerScreen({navigation, route}: RootStackScreenProps<'Scanner'>) {
  const {t} = useTranslation();
  const currentTime = useCurrentTime(MINUTE_MS);
  const isOffline = useIsOffline();
  const {data, dataUpdatedAt, error, isFetching, refetch} = useTodaySessions();
  const sessions = data?.filter(session => isScannable(session, currentTime)) ?? [];
  const sessionId = route.params?.sessionId ?? findCurrentSession(sessions, currentTime)?.id;

  // Keeps the preselected session, so that it does not change while people are queuing.
  useEffect(() => navigation.setParams({sessionId}), [navigation, sessionId]);

  function renderContent() {
    if (sessionId) {
      return (
        <SessionScanner
          key={sessionId}
          sessionId={sessionId}
          sessions={sessions}
          onSessionChange={id => navigation.setParams({sessionId: id})}
        />
      );
    }
    if (!data || (isFetching && !isOffline)) {
      return <ScannerPlaceholder error={error} onRetry={refetch} />;
    }
    return (
      <ListScreen title={t('checkIn.scanner.title')} savedAt={dataUpdatedAt}>
        <ScreenScrollView>
          <EmptyState
            illustration="ticket"
            title={t('checkIn.scanner.emptyTitle')}
            message={t('checkIn.scanner.emptyMessage')}
            action={{
              label: t('checkIn.scanner.openSchedule'),
              onPress: () => navigation.popTo('StaffTabs', {screen: 'Today'}),
            }}
          />
        </ScreenScrollView>
      </ListScreen>
    );
  }

  return <ThemeProvider scheme="dark">{renderContent()}</ThemeProvider>;
}
