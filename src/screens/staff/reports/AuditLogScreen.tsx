import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../../components/feedback/EmptyState';
import {RowsSkeleton} from '../../../components/feedback/Skeleton';
import {ListScreen} from '../../../components/layout/ListScreen';
import {QueryList} from '../../../components/layout/QueryList';
import {usePagedQuery} from '../../../hooks/lists/usePagedQuery';
import {useRefetchOnFocus} from '../../../hooks/lists/useRefetchOnFocus';
import {getListAuditEntriesQueryKey, listAuditEntries} from '../../../services/generated/reports';
import {AuditEntryCard} from './components/AuditEntryCard';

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
        query={query}
        keyExtractor={entry => entry.id}
        renderItem={({item}) => <AuditEntryCard entry={item} />}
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
