import i18next from 'i18next';
import {View} from 'react-native';

import {joinDetails} from '../../i18n/formatters';
import type {RosterCounts} from '../../services/generated/models';
import {AppText} from '../primitives/AppText';

const {t} = i18next;

/** "4 of 6 checked in", or "Teams in: 1 of 2 · Others: 4 of 6" for a tournament. */
export function formatCheckInCount({checkedInCount, booked, tournament}: RosterCounts): string {
  if (!tournament?.confirmedTeams) {
    return t('checkIn.checkedInOfBooked', {checkedInCount, booked});
  }
  const {checkedInTeams, confirmedTeams} = tournament;
  return joinDetails([
    t('checkIn.teamsCheckedIn', {checkedInTeams, confirmedTeams}),
    booked > 0 && t('checkIn.othersCheckedIn', {checkedInCount, booked}),
  ]);
}

export function CheckInCount({counts}: {counts: RosterCounts}) {
  return (
    <AppText variant="caption" weight="SemiBold" color="success">
      {formatCheckInCount(counts)}
    </AppText>
  );
}

/** Decorative: a CheckInCount beside it gives the numbers. */
export function CheckInBar({counts: {checkedInCount, booked, tournament}}: {counts: RosterCounts}) {
  const expectedCount = booked + (tournament?.confirmedTeams ?? 0);
  const arrivedCount = checkedInCount + (tournament?.checkedInTeams ?? 0);
  const percent = expectedCount > 0 ? (100 * arrivedCount) / expectedCount : 0;
  return (
    <View aria-hidden className="h-2 flex-row overflow-hidden rounded-full bg-surface-muted">
      <View className="rounded-full bg-success-fill" style={{width: `${percent}%`}} />
    </View>
  );
}
