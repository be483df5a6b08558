import {useTranslation} from 'react-i18next';

import {IconButton} from '../../../components/controls/IconButton';
import {Screen} from '../../../components/layout/Screen';
import {ScreenHeader} from '../../../components/layout/ScreenHeader';
import type {RootStackScreenProps} from '../../../navigation/types';
import {ActivityList} from '../catalog/components/ActivityList';

/** The first step of a new session that starts from the schedule. */
export function ChooseActivityScreen({navigation, route}: RootStackScreenProps<'ChooseActivity'>) {
  const {t} = useTranslation();

  return (
    <Screen>
      <ScreenHeader
        title={t('staff.session.chooseActivity')}
        action={
          <IconButton
            icon="add"
            label={t('staff.catalog.activities.new')}
            onPress={() => navigation.replace('ActivityEditor')}
          />
        }
      />
      <ActivityList
        onSelect={activityId =>
          navigation.replace('NewSession', {activityId, day: route.params.day})
        }
      />
    </Screen>
  );
}
