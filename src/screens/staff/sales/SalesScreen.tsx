import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {SearchField} from '../../../components/controls/SearchField';
import {SegmentedControl} from '../../../components/controls/SegmentedControl';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {Screen} from '../../../components/layout/Screen';
import {ScreenHeader} from '../../../components/layout/ScreenHeader';
import {useSearchQuery} from '../../../hooks/lists/useSearchQuery';
import {NoMatchesState} from '../components/NoMatchesState';
import {StaffBookingList} from './components/StaffBookingList';
import {StaffPaymentList} from './components/StaffPaymentList';

const SECTIONS = ['bookings', 'payments'] as const;

export function SalesScreen() {
  const {t} = useTranslation();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('bookings');
  const [searchText, setSearchText] = useState('');
  const search = useSearchQuery(searchText);

  const emptyState = search ? (
    <NoMatchesState message={t('staffSales.noMatches')} onClear={() => setSearchText('')} />
  ) : (
    <EmptyState
      illustration="ticket"
      title={t(`staffSales.${section}.emptyTitle`)}
      message={t(`staffSales.${section}.emptyMessage`)}
    />
  );

  return (
    <Screen>
      <ScreenHeader title={t('staffSales.title')} />
      <View className="gap-3 px-gutter pb-3">
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('staffSales.search')}
        />
        <SegmentedControl
          role="tab"
          label={t('staffSales.title')}
          options={SECTIONS.map(value => ({value, label: t(`staffSales.${value}.title`)}))}
          value={section}
          onChange={setSection}
        />
      </View>
      {section === 'bookings' && <StaffBookingList filters={{search}} emptyState={emptyState} />}
      {section === 'payments' && <StaffPaymentList filters={{search}} emptyState={emptyState} />}
    </Screen>
  );
}
