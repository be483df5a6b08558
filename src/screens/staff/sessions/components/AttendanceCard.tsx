import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../../../components/primitives/AppText';
import {CheckInBar, CheckInCount} from '../../../../components/roster/CheckInProgress';
import type {StaffSession} from '../../../../services/generated/models';
import {CheckInCard} from './CheckInCard';

export function AttendanceCard({session}: {session: StaffSession}) {
  const {t} = useTranslation();

  return (
    <CheckInCard
      session={session}
      renderSummary={liveSession => (
        <View className="gap-2.5 p-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <AppText variant="subheading">{t('checkIn.attendance')}</AppText>
            <CheckInCount counts={liveSession} />
          </View>
          <CheckInBar counts={liveSession} />
        </View>
      )}
    />
  );
}
