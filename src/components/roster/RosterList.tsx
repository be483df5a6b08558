import type {UseQueryResult} from '@tanstack/react-query';
import {type ReactElement, type ReactNode, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Attendee, RosterSession} from '../../services/generated/models';
import {isVoidEntry} from '../../utils/scanRules';
import {createTextSearch} from '../../utils/textSearch';
import {normalizeTicketCode} from '../../utils/ticketCode';
import {AudienceBadge} from '../activity/AudienceBadge';
import {Chip} from '../controls/Chip';
import {SearchField} from '../controls/SearchField';
import {EmptyState} from '../feedback/EmptyState';
import {RowsSkeleton} from '../feedback/Skeleton';
import {GradientCard} from '../layout/GradientCard';
import {HorizontalRow} from '../layout/HorizontalRow';
import {QueryList} from '../layout/QueryList';
import {SectionHeader} from '../layout/SectionHeader';
import {type Attendance, getAttendance} from './attendance';
import {buildRosterRows} from './rosterRows';
import {RosterSummary} from './RosterSummary';

type SearchableEntry = Attendee & {ticketCode?: string};
type RosterFilter = Attendance | 'all';

const BASE_FILTERS: RosterFilter[] = ['all', 'expected', 'checkedIn'];

function listNames({attendeeName, teamName, members}: Attendee) {
  return [attendeeName, teamName ?? '', ...members.map(member => member.name)];
}

/** Returns the `entries` whose names or ticket code match `searchText`, in their own order. */
function useEntrySearch<Entry extends SearchableEntry>(
  entries: Entry[] | undefined,
  searchText: string,
) {
  const searchNames = useMemo(
    () => createTextSearch(entries ?? [], entry => [{texts: listNames(entry), weight: 1}]),
    [entries],
  );
  const code = normalizeTicketCode(searchText);
  if (code === '') {
    return entries;
  }
  const nameMatches = new Set(searchNames(searchText));
  return entries?.filter(entry => nameMatches.has(entry) || entry.ticketCode?.startsWith(code));
}

interface RosterListProps<Entry> {
  query: UseQueryResult<{session: RosterSession; entries: Entry[]}>;
  renderEntry: (entry: Entry) => ReactElement;
  /** Shown between the summary and the search field. */
  children?: ReactNode;
  /** Shown after the attendees, unless they are filtered. */
  footer?: ReactNode;
}

/** A session's summary and attendees, with search and filters. */
export function RosterList<Entry extends SearchableEntry>({
  query: {data, error, refetch},
  renderEntry,
  children,
  footer,
}: RosterListProps<Entry>) {
  const {t} = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<RosterFilter>('all');
  // A refusal means that access has ended, so the cached names are hidden.
  const roster = error?.refusal ? undefined : data;
  const entries = useEntrySearch(roster?.entries, searchText)?.filter(
    entry => filter === 'all' || getAttendance(entry) === filter,
  );
  const hasEntries = Boolean(roster?.entries.length);
  const filters = BASE_FILTERS.concat(roster?.entries.some(isVoidEntry) ? ['cancelled'] : []);

  function clearFilters() {
    setSearchText('');
    setFilter('all');
  }

  return (
    <QueryList
      query={{data: entries && buildRosterRows(entries), error, refetch}}
      keyExtractor={row => (typeof row === 'string' ? row : row.bookingId)}
      getItemType={row => (typeof row === 'string' ? 'heading' : row.kind)}
      renderItem={({item}) =>
        typeof item === 'string' ? (
          <SectionHeader title={t(`checkIn.roster.groups.${item}`)} />
        ) : (
          renderEntry(item)
        )
      }
      ListHeaderComponent={
        roster && (
          <View className="gap-3 pb-3">
            {/* A search needs this room for its matches, above the keyboard. */}
            {searchText === '' && (
              <>
                <GradientCard startTone="accent" endTone="brand" className="p-3">
                  <RosterSummary session={roster.session}>
                    <AudienceBadge audience={roster.session.activity.audience} isSmall />
                  </RosterSummary>
                </GradientCard>
                {children}
              </>
            )}
            {hasEntries && (
              <>
                <SearchField
                  value={searchText}
                  onChangeText={setSearchText}
                  placeholder={t('checkIn.roster.search')}
                />
                <HorizontalRow>
                  {filters.map(value => (
                    <Chip
                      key={value}
                      label={t(`checkIn.roster.filters.${value}`)}
                      isSelected={value === filter}
                      onPress={() => setFilter(value)}
                    />
                  ))}
                </HorizontalRow>
              </>
            )}
          </View>
        )
      }
      footer={roster && filter === 'all' && searchText === '' && footer}
      skeleton={<RowsSkeleton />}
      emptyState={
        hasEntries ? (
          <EmptyState
            illustration="search"
            title={t('checkIn.roster.noMatchTitle')}
            message={t('checkIn.roster.noMatchMessage')}
            action={{label: t('checkIn.roster.showAll'), onPress: clearFilters}}
          />
        ) : (
          <EmptyState
            illustration="clipboard"
            title={t('checkIn.roster.emptyTitle')}
            message={t('checkIn.roster.emptyMessage')}
          />
        )
      }
    />
  );
}
