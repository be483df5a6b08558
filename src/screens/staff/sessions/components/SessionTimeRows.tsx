import {useTranslation} from 'react-i18next';

import {DetailRow} from '../../../../components/layout/DetailRow';
import {formatDate, formatDuration, formatTimeRange} from '../../../../i18n/formatters';
import type {StaffSession} from '../../../../services/generated/models';

export function SessionTimeRows({session}: {session: StaffSession}) {
  const {t} = useTranslation();

  return (
    <>
      <DetailRow label={t('staff.session.date')} value={formatDate(session.startsAt)} />
      <DetailRow
        label={t('staff.session.time')}
        value={formatTimeRange(session.startsAt, session.endsAt)}
      />
      <DetailRow label={t('staff.session.duration')} value={formatDuration(session.durationMin)} />
    </>
  );
}
