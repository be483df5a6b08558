import {useTranslation} from 'react-i18next';

import {GradientCard} from '../../../../components/layout/GradientCard';
import type {DaySchedule} from '../../../../services/generated/models';
import {formatDinars} from '../../../../utils/money';
import {Statistic} from '../../components/Statistic';

export function DayTotals({schedule}: {schedule: DaySchedule}) {
  const {t} = useTranslation();

  return (
    <GradientCard
      startTone="accent"
      endTone="brand"
      className="flex-row flex-wrap justify-between gap-2 p-4">
      <Statistic label={t('staff.today.sessions')} value={schedule.sessionCount} />
      <Statistic label={t('staff.today.placesSold')} value={schedule.placesSold} />
      <Statistic label={t('staff.today.sales')} value={formatDinars(schedule.salesFils)} />
    </GradientCard>
  );
}
