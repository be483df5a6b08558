import {useTranslation} from 'react-i18next';

import {EditorLoader} from '../../components/forms/EditorLoader';
import type {RootStackScreenProps} from '../../navigation/types';
import {
  createActivity,
  updateActivity,
  useGetStaffActivity,
  useListStaffSessions,
} from '../../services/generated/staff';
import {getActivityValues, NEW_ACTIVITY_VALUES} from './activityForm';
import {ActivityEditor} from './components/ActivityEditor';
import {hasVenueChanged} from './venueChange';

function ExistingActivityEditor({activityId, onSaved}: {activityId: string; onSaved: () => void}) {
  const {t} = useTranslation();
  const query = useGetStaffActivity(activityId);
  const {data: sessionPage} = useListStaffSessions(activityId, {ended: false});
  // Sessions that are not loaded may have bookings.
  const isUnbooked =
    sessionPage?.nextCursor === null && sessionPage.items.every(({takenCount}) => takenCount === 0);
  const title = t('catalogEditor.activity.editTitle');

  return (
    <EditorLoader
      title={title}
      query={query}
      renderEditor={(activity, reload) => (
        <ActivityEditor
          title={title}
          defaultValues={getActivityValues(activity)}
          confirmation={{
            isRequired: input => !isUnbooked && hasVenueChanged(activity, input),
            title: t('catalogEditor.venueChange.title'),
            message: t('catalogEditor.venueChange.message'),
            confirmLabel: t('catalogEditor.venueChange.confirm'),
          }}
          saveValues={input => updateActivity(activityId, {...input, version: activity.version})}
          onSaved={onSaved}
          onReload={reload}
        />
      )}
    />
  );
}

export function ActivityEditorScreen({navigation, route}: RootStackScreenProps<'ActivityEditor'>) {
  const {t} = useTranslation();
  const activityId = route.params?.activityId;

  if (activityId) {
    return (
      <ExistingActivityEditor
        key={activityId}
        activityId={activityId}
        onSaved={() => navigation.goBack()}
      />
    );
  }
  return (
    <ActivityEditor
      title={t('catalogEditor.activity.newTitle')}
      submitLabel={t('catalogEditor.activity.saveDraft')}
      defaultValues={NEW_ACTIVITY_VALUES}
      saveValues={createActivity}
      onSaved={({id}) => navigation.replace('StaffActivity', {activityId: id})}
    />
  );
}
