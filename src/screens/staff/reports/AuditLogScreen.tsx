import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../../components/feedback/EmptyState';
import {RowsSkeleton} from '../../../components/feedback/Skeleton';
import {ListScreen} from '../../../components/layout/ListScreen';
import {QueryList} from '../../../components/layout/QueryList';
import {AppText} from '../../../components/primitives/AppText';
import {usePagedQuery} from '../../../hooks/lists/usePagedQuery';
import {useRefetchOnFocus} from '../../../hooks/lists/useRefetchOnFocus';
import {formatDateWithYear, formatWeekday} from '../../../i18n/formatters';
import {getListAuditEntriesQueryKey, listAuditEntries} from '../../../services/generated/reports';
import {buildAuditRows} from './auditRows';
import {AuditEntryCard} from './components/AuditEntryCard';

function DayHeading({day}: {day: string}) {
  return (
    <AppText role="heading" variant="label" color="textSecondary">
      {`${formatWeekday(day)} ${formatDateWithYear(day)}`}
    </AppText>
  );
}

export function AuditLogScreen() {
  const {t} = useTranslation();
  const query = usePagedQuery({
    queryKey: getListAuditEntriesQueryKey(),
    fetchPage: (cursor, signal) => listAuditEntries({cursor}, undefined, signal),
  });
  useRefetchOnFocus(query.refetch);

  return (
    <ListScreen title={t('reports.audit.title')} savedAt={query.dataUpdatedAt}>
      <QueryList
        query={{...query, data: query.data && buildAuditRows(query.data)}}
        keyExtractor={row => (typeof row === 'string' ? row : row.id)}
        getItemType={row => typeof row}
        renderItem={({item}) =>
          typeof item === 'string' ? <DayHeading day={item} /> : <AuditEntryCard entry={item} />
        }
        skeleton={<RowsSkeleton />}
        emptyState={
          <EmptyState
            illustration="clipboard"
            title={t('reports.audit.empty.title')}
            message={t('reports.audit.empty.message')}
          />
        }
      />
    </ListScreen>
  );
}
