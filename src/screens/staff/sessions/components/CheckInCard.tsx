import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '../../../../components/controls/Button';
import {Banner} from '../../../../components/feedback/Banner';
import {Card} from '../../../../components/layout/Card';
import {useStaffRoster} from '../../../../hooks/checkIn/useStaffRoster';
import type {RosterSession} from '../../../../services/generated/models';
import {useIsCheckInOpen} from '../hooks/useIsCheckInOpen';

interface CheckInCardProps {
  session: RosterSession;
  /** Receives `session` with live counts, which include this phone's queued check-ins. */
  renderSummary: (liveSession: RosterSession) => ReactNode;
}

/** A summary above Roster and, while check-in is open, Scan. */
export function CheckInCard({session, renderSummary}: CheckInCardProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {data: roster} = useStaffRoster(session.id);
  const isOpen = useIsCheckInOpen(session);
  const conflictCount = roster?.conflicts.length ?? 0;

  return (
    <Card className="gap-2.5 p-3">
      {renderSummary(roster?.session ?? session)}
      {conflictCount > 0 && (
        <Banner
          tone="warning"
          icon="warning"
          message={t('checkIn.conflicts.count', {count: conflictCount})}
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          size="small"
          variant="muted"
          icon="people"
          label={t('checkIn.roster.open')}
          onPress={() => navigation.navigate('StaffRoster', {sessionId: session.id})}
          className="min-w-[40%] grow"
        />
        {isOpen && (
          <Button
            size="small"
            icon="scan"
            label={t('checkIn.scan')}
            onPress={() => navigation.navigate('Scanner', {sessionId: session.id})}
            className="min-w-[40%] grow"
          />
        )}
      </View>
    </Card>
  );
}
