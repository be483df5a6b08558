import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {CoachCard} from '../../components/coach/CoachCard';
import {Chip} from '../../components/controls/Chip';
import {SearchField} from '../../components/controls/SearchField';
import {EmptyState} from '../../components/feedback/EmptyState';
import {OfflineBanner} from '../../components/feedback/OfflineBanner';
import {RowsSkeleton} from '../../components/feedback/Skeleton';
import {HorizontalRow} from '../../components/layout/HorizontalRow';
import {QueryList} from '../../components/layout/QueryList';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import {useCoaches} from '../../hooks/catalog/useCoaches';
import {useCoachSearch} from '../../hooks/catalog/useCoachSearch';
import type {RootStackScreenProps} from '../../navigation/types';
import {Specialty} from '../../services/generated/models';

export function CoachesScreen({navigation}: RootStackScreenProps<'Coaches'>) {
  const {t} = useTranslation();
  const {data: coaches, dataUpdatedAt, error, refetch} = useCoaches();
  const [searchText, setSearchText] = useState('');
  const [selectedSpecialty, setSelectedSpecialty] = useState<Specialty | null>(null);
  const matchingCoaches = useCoachSearch(coaches, searchText)?.filter(
    coach => !selectedSpecialty || coach.specialties.includes(selectedSpecialty),
  );
  const offeredSpecialties = Object.values(Specialty).filter(specialty =>
    coaches?.some(coach => coach.specialties.includes(specialty)),
  );
  const emptyKind = coaches?.length ? 'noMatches' : 'empty';

  function clearFilters() {
    setSearchText('');
    setSelectedSpecialty(null);
  }

  return (
    <Screen>
      <ScreenHeader title={t('coaches.title')} />
      <View className="gap-3 px-gutter pb-3">
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('coaches.searchPlaceholder')}
        />
        {offeredSpecialties.length > 0 && (
          <HorizontalRow role="radiogroup" aria-label={t('coaches.specialties')}>
            {[null, ...offeredSpecialties].map(specialty => (
              <Chip
                key={specialty}
                label={t(specialty ? `disciplines.${specialty}` : 'coaches.all')}
                isSelected={specialty === selectedSpecialty}
                onPress={() => setSelectedSpecialty(specialty)}
              />
            ))}
          </HorizontalRow>
        )}
        <OfflineBanner savedAt={dataUpdatedAt} />
      </View>
      <QueryList
        query={{data: matchingCoaches, error, refetch}}
        keyExtractor={coach => coach.id}
        renderItem={({item}) => <CoachCard coach={item} />}
        skeleton={<RowsSkeleton rowCount={6} />}
        emptyState={
          <EmptyState
            illustration="search"
            title={t(`coaches.${emptyKind}.title`)}
            message={t(`coaches.${emptyKind}.message`)}
            action={{
              label: t(`coaches.${emptyKind}.action`),
              onPress: emptyKind === 'noMatches' ? clearFilters : navigation.goBack,
            }}
          />
        }
      />
    </Screen>
  );
}
