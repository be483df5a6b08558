import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../../../components/feedback/EmptyState';
import {RowsSkeleton} from '../../../../components/feedback/Skeleton';
import {useListStaffActivities} from '../../../../services/generated/staff';
import {EmptyCatalog} from '../../catalog/components/EmptyCatalog';

interface EmptyScheduleProps {
  isPastDay: boolean;
  onAddSession: () => void;
}

/** A day without sessions. If the catalogue is empty too, it leads to the first activity. */
export function EmptySchedule({isPastDay, onAddSession}: EmptyScheduleProps) {
  const {t} = useTranslation();
  const {data: firstPage, isPending} = useListStaffActivities({limit: 1});

  if (isPending) {
    return <RowsSkeleton />;
  }
  if (firstPage?.items.length === 0) {
    return <EmptyCatalog />;
  }
  return (
    <EmptyState
      illustration="calendar"
      title={t('staff.today.emptyTitle')}
      message={t(isPastDay ? 'staff.today.emptyPastMessage' : 'staff.today.emptyMessage')}
      action={isPastDay ? undefined : {label: t('staff.session.add'), onPress: onAddSession}}
    />
  );
}
