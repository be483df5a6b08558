import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton} from '../../components/controls/IconButton';
import {OfflineBanner} from '../../components/feedback/OfflineBanner';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import {RosterList} from '../../components/roster/RosterList';
import {ConfirmSheet} from '../../components/sheets/ConfirmSheet';
import {useStaffRoster} from '../../hooks/checkIn/useStaffRoster';
import {useIsOffline} from '../../hooks/connectivity/useIsOffline';
import {useDownload} from '../../hooks/downloads/useDownload';
import {useCurrentTime} from '../../hooks/time/useCurrentTime';
import type {RootStackScreenProps} from '../../navigation/types';
import {createRosterExportLink} from '../../services/generated/downloads';
import {removeConflictSession} from '../../store/scanQueueStore';
import {isCheckInOpen} from '../../utils/checkInWindow';
import {CheckInOpeningBanner} from './components/CheckInOpeningBanner';
import {ConflictList} from './components/ConflictList';
import {RosterEntryRow} from './components/RosterEntryRow';
import {RosterWaitlist} from './components/RosterWaitlist';
import {useCheckInReversal} from './hooks/useCheckInReversal';

const CLOCK_INTERVAL_MS = 10_000;

export function StaffRosterScreen({navigation, route}: RootStackScreenProps<'StaffRoster'>) {
  const {t} = useTranslation();
  const {sessionId} = route.params;
  const currentTime = useCurrentTime(CLOCK_INTERVAL_MS);
  const query = useStaffRoster(sessionId);
  const reversal = useCheckInReversal();
  const isOffline = useIsOffline();
  const download = useDownload(() => createRosterExportLink(sessionId));
  const {session, conflicts = [], waitlist = []} = query.data ?? {};
  const isOpen = session !== undefined && isCheckInOpen(session, currentTime);

  useEffect(() => {
    if (query.isSuccess) {
      removeConflictSession(sessionId);
    }
  }, [query.isSuccess, conflicts.length, sessionId]);

  return (
    <Screen>
      <ScreenHeader
        title={t('checkIn.roster.title')}
        action={
          <>
            <IconButton
              icon="download"
              label={t('reports.exportRoster')}
              isDisabled={isOffline || !session || download.isPending}
              onPress={download.startDownload}
            />
            {isOpen && (
              <IconButton
                icon="scan"
                label={t('checkIn.scan')}
                onPress={() => navigation.navigate('Scanner', {sessionId}, {pop: true})}
              />
            )}
          </>
        }
      />
      <RosterList
        query={query}
        footer={waitlist.length > 0 && <RosterWaitlist entries={waitlist} />}
        renderEntry={entry => (
          <RosterEntryRow
            entry={entry}
            sessionId={sessionId}
            isCheckInOpen={isOpen}
            onUndo={() => reversal.openConfirmation(entry)}
          />
        )}>
        <OfflineBanner
          savedAt={query.dataUpdatedAt}
          message={isOpen ? t('checkIn.roster.offline') : undefined}
        />
        {session && <CheckInOpeningBanner session={session} />}
        {conflicts.length > 0 && <ConflictList conflicts={conflicts} />}
      </RosterList>
      <ConfirmSheet {...reversal.sheetProps} />
    </Screen>
  );
}
