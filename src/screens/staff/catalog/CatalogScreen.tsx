import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {IconButton} from '../../../components/controls/IconButton';
import {SegmentedControl} from '../../../components/controls/SegmentedControl';
import {Screen} from '../../../components/layout/Screen';
import {TabHeader} from '../../../components/layout/TabHeader';
import {ActivityList} from './components/ActivityList';
import {CoachList} from './components/CoachList';
import {PackageList} from './components/PackageList';

const SECTIONS = ['activities', 'packages', 'coaches'] as const;
const EDITOR_ROUTE_BY_SECTION = {
  activities: 'ActivityEditor',
  packages: 'PackageEditor',
  coaches: 'CoachEditor',
} as const;

export function CatalogScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('activities');

  return (
    <Screen>
      <TabHeader
        title={t('staff.catalog.title')}
        action={
          <IconButton
            icon="add"
            isPrimary
            label={t(`staff.catalog.${section}.new`)}
            onPress={() => navigation.navigate(EDITOR_ROUTE_BY_SECTION[section])}
          />
        }
      />
      <View className="px-gutter pb-3">
        <SegmentedControl
          role="tab"
          label={t('staff.catalog.title')}
          options={SECTIONS.map(value => ({value, label: t(`staff.catalog.${value}.title`)}))}
          value={section}
          onChange={setSection}
        />
      </View>
      {section === 'activities' && (
        <ActivityList onSelect={activityId => navigation.navigate('StaffActivity', {activityId})} />
      )}
      {section === 'packages' && <PackageList />}
      {section === 'coaches' && <CoachList />}
    </Screen>
  );
}
