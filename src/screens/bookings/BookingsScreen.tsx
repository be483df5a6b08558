import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {SegmentedControl} from '../../components/controls/SegmentedControl';
import {SignInPrompt} from '../../components/feedback/SignInPrompt';
import {Screen} from '../../components/layout/Screen';
import {ScreenScrollView} from '../../components/layout/ScreenScrollView';
import {TabHeader} from '../../components/layout/TabHeader';
import {BookingTab} from '../../services/generated/models';
import {useIsSignedIn} from '../../store/authStore';
import {BookingList} from './components/BookingList';
import {RemindersBanner} from './components/RemindersBanner';

function BookingTabs() {
  const {t} = useTranslation();
  const [tab, setTab] = useState<BookingTab>('upcoming');
  const options = Object.values(BookingTab).map(value => ({
    value,
    label: t(`bookings.tabs.${value}`),
  }));

  return (
    <>
      <View className="px-gutter pb-3">
        <SegmentedControl
          role="tab"
          label={t('bookings.title')}
          options={options}
          value={tab}
          onChange={setTab}
        />
      </View>
      {tab === 'upcoming' && <RemindersBanner />}
      <BookingList key={tab} tab={tab} />
    </>
  );
}

export function BookingsScreen() {
  const {t} = useTranslation();
  const isSignedIn = useIsSignedIn();

  return (
    <Screen>
      <TabHeader title={t('bookings.title')} />
      {isSignedIn ? (
        <BookingTabs />
      ) : (
        <ScreenScrollView>
          <SignInPrompt message={t('bookings.guest')} />
        </ScreenScrollView>
      )}
    </Screen>
  );
}
