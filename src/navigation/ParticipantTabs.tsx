import {type BottomTabBarProps, createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';

import type {IconName} from '../components/primitives/icons';
import {BookingsScreen} from '../screens/bookings/BookingsScreen';
import {HomeScreen} from '../screens/home/HomeScreen';
import {PackagesScreen} from '../screens/packages/PackagesScreen';
import {ProfileScreen} from '../screens/profile/ProfileScreen';
import {ProgressScreen} from '../screens/progress/ProgressScreen';
import {FloatingTabBar} from './FloatingTabBar';
import type {ParticipantTabParamList} from './types';

const Tab = createBottomTabNavigator<ParticipantTabParamList>();

const ICON_BY_ROUTE: Record<keyof ParticipantTabParamList, IconName> = {
  Discover: 'home',
  Bookings: 'ticket',
  Packages: 'gift',
  Progress: 'chart',
  Profile: 'user',
};

function renderTabBar(props: BottomTabBarProps) {
  return <FloatingTabBar {...props} iconByRoute={ICON_BY_ROUTE} />;
}

export function ParticipantTabs() {
  const {t} = useTranslation();

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tab.Screen name="Discover" component={HomeScreen} options={{title: t('tabs.discover')}} />
      <Tab.Screen
        name="Bookings"
        component={BookingsScreen}
        options={{title: t('tabs.bookings')}}
      />
      <Tab.Screen
        name="Packages"
        component={PackagesScreen}
        options={{title: t('tabs.packages')}}
      />
      <Tab.Screen
        name="Progress"
        component={ProgressScreen}
        options={{title: t('tabs.progress')}}
      />
      <Tab.Screen name="Profile" component={ProfileScreen} options={{title: t('tabs.profile')}} />
    </Tab.Navigator>
  );
}
