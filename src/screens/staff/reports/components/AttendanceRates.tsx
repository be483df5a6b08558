import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Card} from '../../../../components/layout/Card';
import {AppText} from '../../../../components/primitives/AppText';
import {ProgressRing} from '../../../../components/primitives/ProgressRing';
import {joinDetails} from '../../../../i18n/formatters';
import type {AttendanceTotals} from '../../../../services/generated/models';
import type {Tone} from '../../../../theme/colors';

interface RateCardProps {
  label: string;
  /** From 0 to 1, or null if the period has no data for it. */
  rate: number | null;
  placeCount: number;
  totalCount: number;
  tone: Tone;
}

function RateCard({label, rate, placeCount, totalCount, tone}: RateCardProps) {
  const {t} = useTranslation();
  const percentage = rate === null ? null : t('reports.percent', {percent: Math.round(100 * rate)});
  const detail =
    rate === null ? t('reports.noData') : t('reports.placesOfTotal', {placeCount, totalCount});

  return (
    <Card
      accessible
      role="group"
      aria-label={t('format.labelledValue', {label, value: joinDetails([percentage, detail])})}
      className="flex-1 p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-1 pb-1">
        <AppText variant="title">{percentage ?? '–'}</AppText>
        <ProgressRing size={34} strokeWidth={5} tone={tone} fraction={rate ?? 0} />
      </View>
      <AppText variant="label">{label}</AppText>
      <AppText variant="caption" color="textSecondary">
        {detail}
      </AppText>
    </Card>
  );
}

export function AttendanceRates({attendance}: {attendance: AttendanceTotals}) {
  const {t} = useTranslation();

  return (
    <View className="flex-row gap-3">
      <RateCard
        label={t('reports.occupancy')}
        rate={attendance.occupancyRate}
        placeCount={attendance.booked}
        totalCount={attendance.capacity}
        tone="success"
      />
      <RateCard
        label={t('reports.noShows')}
        rate={attendance.noShowRate}
        placeCount={attendance.noShowCount}
        totalCount={attendance.completedBooked}
        tone="warning"
      />
    </View>
  );
}
