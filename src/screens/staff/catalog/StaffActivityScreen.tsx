import {useTranslation} from 'react-i18next';

import {RecordPlaceholder} from '../../../components/layout/RecordPlaceholder';
import {Screen} from '../../../components/layout/Screen';
import {ScreenHeader} from '../../../components/layout/ScreenHeader';
import type {RootStackScreenProps} from '../../../navigation/types';
import {deleteActivity, useGetStaffActivity} from '../../../services/generated/staff';
import {DeleteButton} from '../components/DeleteButton';
import {ActivityActionBar} from './components/ActivityActionBar';
import {ActivitySessionList} from './components/ActivitySessionList';
import {ActivitySummaryCard} from './components/ActivitySummaryCard';

export function StaffActivityScreen({route}: RootStackScreenProps<'StaffActivity'>) {
  const {t} = useTranslation();
  const {activityId} = route.params;
  const {data: activity, error, refetch} = useGetStaffActivity(activityId);

  if (!activity) {
    return <RecordPlaceholder title={t('staff.activity.title')} error={error} onRetry={refetch} />;
  }
  return (
    <Screen>
      <ScreenHeader
        title={t('staff.activity.title')}
        action={
          <DeleteButton recordType="activity" deleteRecord={() => deleteActivity(activityId)} />
        }
      />
      <ActivitySessionList
        activityId={activityId}
        header={<ActivitySummaryCard activity={activity} />}
        refetchHeader={refetch}
      />
      <ActivityActionBar activity={activity} />
    </Screen>
  );
}
