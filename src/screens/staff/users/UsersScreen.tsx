import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {SearchField} from '../../../components/controls/SearchField';
import {OfflineBanner} from '../../../components/feedback/OfflineBanner';
import {RowsSkeleton} from '../../../components/feedback/Skeleton';
import {TouchableCard} from '../../../components/layout/Card';
import {QueryList} from '../../../components/layout/QueryList';
import {Screen} from '../../../components/layout/Screen';
import {ScreenHeader} from '../../../components/layout/ScreenHeader';
import {useSheet} from '../../../components/sheets/useSheet';
import {usePagedQuery} from '../../../hooks/lists/usePagedQuery';
import {useSearchQuery} from '../../../hooks/lists/useSearchQuery';
import {type ManagedUser, Role} from '../../../services/generated/models';
import {getListUsersQueryKey, listUsers} from '../../../services/generated/roles';
import {FilterChips} from '../components/FilterChips';
import {NoMatchesState} from '../components/NoMatchesState';
import {RoleSheet} from './components/RoleSheet';
import {UserRow} from './components/UserRow';

export function UsersScreen() {
  const {t} = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [role, setRole] = useState<Role>();
  // `sheetKey` changes with each opening, which discards the sheet's unsaved choices.
  const [selection, setSelection] = useState<{user: ManagedUser; sheetKey: number}>();
  const sheet = useSheet();
  const search = useSearchQuery(searchText);
  const query = usePagedQuery({
    queryKey: getListUsersQueryKey({search, role}),
    fetchPage: (cursor, signal) => listUsers({search, role, cursor}, undefined, signal),
  });

  function selectUser(user: ManagedUser) {
    setSelection({user, sheetKey: (selection?.sheetKey ?? 0) + 1});
    sheet.open();
  }

  function clearFilters() {
    setSearchText('');
    setRole(undefined);
  }

  return (
    <Screen>
      <ScreenHeader title={t('staff.users.title')} />
      <View className="gap-3 px-gutter pb-3">
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('staff.users.search')}
        />
        <FilterChips
          options={Object.values(Role).map(value => ({
            value,
            label: t(`staff.roles.${value}.group`),
          }))}
          value={role}
          onChange={setRole}
        />
        <OfflineBanner savedAt={query.dataUpdatedAt} />
      </View>
      <QueryList
        query={query}
        keyExtractor={user => user.id}
        renderItem={({item}) => (
          <TouchableCard onPress={() => selectUser(item)} className="p-3">
            <UserRow user={item} />
          </TouchableCard>
        )}
        skeleton={<RowsSkeleton />}
        emptyState={<NoMatchesState message={t('staff.users.noMatches')} onClear={clearFilters} />}
      />
      {selection && <RoleSheet key={selection.sheetKey} {...sheet.props} user={selection.user} />}
    </Screen>
  );
}
