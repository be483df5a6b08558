import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../components/feedback/EmptyState';
import {ListScreen} from '../../components/layout/ListScreen';
import {QueryList} from '../../components/layout/QueryList';
import {OwnershipListCard} from './components/OwnershipListCard';
import {PackagesSkeleton} from './components/PackagesSkeleton';
import {useOwnerships} from './hooks/useOwnerships';

export function EndedPackagesScreen() {
  const {t} = useTranslation();
  const {data: ownerships, dataUpdatedAt, error, refetch} = useOwnerships();

  return (
    <ListScreen title={t('packages.ended')} savedAt={dataUpdatedAt}>
      <QueryList
        query={{data: ownerships?.filter(({status}) => status !== 'active'), error, refetch}}
        keyExtractor={ownership => ownership.id}
        renderItem={({item}) => <OwnershipListCard ownership={item} />}
        skeleton={<PackagesSkeleton cardCount={2} />}
        emptyState={
          <EmptyState
            illustration="hourglass"
            title={t('packages.noneEnded.title')}
            message={t('packages.noneEnded.message')}
          />
        }
      />
    </ListScreen>
  );
}
