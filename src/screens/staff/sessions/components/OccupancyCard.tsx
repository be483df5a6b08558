import {useTranslation} from 'react-i18next';

import {GradientCard} from '../../../../components/layout/GradientCard';
import {Icon} from '../../../../components/primitives/Icon';
import type {StaffSession} from '../../../../services/generated/models';
import {Statistic} from '../../components/Statistic';
import {useLiveCounts} from '../hooks/useLiveCounts';
import {OccupancyRing} from './Occupancy';
import {RoleCounts} from './RoleCounts';

export function OccupancyCard({session}: {session: StaffSession}) {
  const {t} = useTranslation();
  useLiveCounts(session);

  if (session.tournament) {
    return (
      <GradientCard startTone="accent" endTone="brand" className="gap-3 p-4">
        <RoleCounts tournament={session.tournament} takenCount={session.takenCount} />
      </GradientCard>
    );
  }
  return (
    <GradientCard
      startTone="accent"
      endTone="brand"
      className="flex-row flex-wrap items-center justify-between gap-3 p-4">
      <Statistic label={t('staff.session.booked')} value={session.booked} />
      <Statistic label={t('staff.session.held')} value={session.heldCount} />
      <Statistic label={t('staff.session.left')} value={session.spotsLeft} />
      <OccupancyRing session={session} size={64}>
        <Icon name="people" size={24} color="textSecondary" isFilled />
      </OccupancyRing>
    </GradientCard>
  );
}
