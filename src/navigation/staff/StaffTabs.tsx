import {type BottomTabBarProps, createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import type {IconName} from '../../components/primitives/icons';
import {useTodaySessions} from '../../hooks/checkIn/useTodaySessions';
import {StaffProfileScreen} from '../../screens/profile/StaffProfileScreen';
import {CatalogScreen} from '../../screens/staff/catalog/CatalogScreen';
import {ReportsScreen} from '../../screens/staff/reports/ReportsScreen';
import {TodayScreen} from '../../screens/staff/today/TodayScreen';
import {FloatingTabBar} from '../FloatingTabBar';
import type {StaffTabParamList} from './routes';

const Tab = createBottomTabNavigator<StaffTabParamList>();

const ICON_BY_ROUTE: Record<keyof StaffTabParamList, IconName> = {
  Today: 'calendar',
  Catalog: 'grid',
  Scan: 'scan',
  Reports: 'chart',
  StaffProfile: 'user',
};

function renderTabBar(props: BottomTabBarProps) {
  return <FloatingTabBar {...props} iconByRoute={ICON_BY_ROUTE} />;
}

/** The Scan tab is never selected: a press opens the scanner over the tabs. */
function ScanTab() {
  return null;
}

export function StaffTabs() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  // Caches today's rosters as soon as the console opens.
  useTodaySessions();

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tab.Screen name="Today" component={TodayScreen} options={{title: t('calendar.today')}} />
      <Tab.Screen
        name="Catalog"
        component={CatalogScreen}
        options={{title: t('staff.catalog.title')}}
      />
      <Tab.Screen
        name="Scan"
        component={ScanTab}
        options={{title: t('checkIn.scan')}}
        listeners={{
          tabPress(event) {
            event.preventDefault();
            navigation.navigate('Scanner');
          },
        }}
      />
      <Tab.Screen name="Reports" component={ReportsScreen} options={{title: t('reports.title')}} />
      <Tab.Screen
        name="StaffProfile"
        component={StaffProfileScreen}
        options={{title: t('tabs.profile')}}
      />
    </Tab.Navigator>
  );
}
