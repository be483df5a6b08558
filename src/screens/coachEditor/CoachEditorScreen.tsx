import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {IconButton} from '../../components/controls/IconButton';
import {showToast} from '../../components/feedback/toast';
import {EditorLoader} from '../../components/forms/EditorLoader';
import type {RootStackScreenProps} from '../../navigation/types';
import {createCoach, updateCoach, useGetStaffCoach} from '../../services/generated/staff';
import {getCoachValues, NEW_COACH_VALUES} from './coachForm';
import {CoachEditor} from './components/CoachEditor';

function ExistingCoachEditor({coachId, onSaved}: {coachId: string; onSaved: () => void}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const query = useGetStaffCoach(coachId);
  const title = t('catalogEditor.coach.editTitle');

  return (
    <EditorLoader
      title={title}
      query={query}
      renderEditor={(coach, reload) => (
        <CoachEditor
          title={title}
          headerAction={
            <IconButton
              icon="eye"
              label={t('staff.activity.preview')}
              onPress={() => navigation.navigate('CoachProfile', {coachId})}
            />
          }
          defaultValues={getCoachValues(coach)}
          saveValues={input => updateCoach(coachId, {...input, version: coach.version})}
          onSaved={onSaved}
          onReload={reload}
        />
      )}
    />
  );
}

export function CoachEditorScreen({navigation, route}: RootStackScreenProps<'CoachEditor'>) {
  const {t} = useTranslation();
  const coachId = route.params?.coachId;

  function closeEditor() {
    showToast('success', t('catalogEditor.coach.saved'));
    navigation.goBack();
  }

  if (coachId) {
    return <ExistingCoachEditor key={coachId} coachId={coachId} onSaved={closeEditor} />;
  }
  return (
    <CoachEditor
      title={t('catalogEditor.coach.newTitle')}
      defaultValues={NEW_COACH_VALUES}
      saveValues={createCoach}
      onSaved={closeEditor}
    />
  );
}
