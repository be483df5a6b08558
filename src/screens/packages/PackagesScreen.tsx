import {useNavigation} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '../../components/controls/Button';
import {EmptyState} from '../../components/feedback/EmptyState';
import {ErrorBanner} from '../../components/feedback/ErrorBanner';
import {OfflineBanner} from '../../components/feedback/OfflineBanner';
import {QueryList} from '../../components/layout/QueryList';
import {Screen} from '../../components/layout/Screen';
import {SectionHeader} from '../../components/layout/SectionHeader';
import {TabHeader} from '../../components/layout/TabHeader';
import {PackageCard} from '../../components/packages/PackageCard';
import {useSignInRequirement} from '../../hooks/auth/useSignInRequirement';
import {useIsOffline} from '../../hooks/connectivity/useIsOffline';
import {usePagedQuery} from '../../hooks/lists/usePagedQuery';
import {useRefetchOnFocus} from '../../hooks/lists/useRefetchOnFocus';
import {getListPackagesQueryKey, listPackages} from '../../services/generated/packages';
import {invalidatePaths} from '../../services/queryClient';
import {OwnedPackages} from './components/OwnedPackages';
import {PackagesSkeleton} from './components/PackagesSkeleton';
import {useOwnerships} from './hooks/useOwnerships';

function CatalogHeader({savedAt, hasTitle}: {savedAt: number; hasTitle: boolean}) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const {data: ownerships, error, isLoading, refetch} = useOwnerships();

  return (
    <View className="gap-4 pb-3">
      <OfflineBanner savedAt={savedAt} message={t('packages.offline')} />
      {/* Without a catalogue, the list's ErrorState retries both queries. */}
      {!isOffline && savedAt > 0 && <ErrorBanner error={error} onRetry={refetch} />}
      {isLoading && <PackagesSkeleton cardCount={1} />}
      {ownerships && <OwnedPackages ownerships={ownerships} />}
      {hasTitle && <SectionHeader title={t('packages.catalogue')} />}
    </View>
  );
}

export function PackagesScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const runSignedIn = useSignInRequirement();
  const queryClient = useQueryClient();
  const query = usePagedQuery({
    queryKey: getListPackagesQueryKey(),
    fetchPage: (cursor, signal) => listPackages({cursor}, undefined, signal),
    isPersisted: true,
  });
  const refetchAll = () => invalidatePaths(queryClient, ['/packages', '/package-ownerships']);
  useRefetchOnFocus(refetchAll);

  return (
    <Screen>
      <TabHeader title={t('tabs.packages')} />
      <QueryList
        query={{...query, refetch: refetchAll}}
        keyExtractor={item => item.id}
        ListHeaderComponent={
          <CatalogHeader savedAt={query.dataUpdatedAt} hasTitle={Boolean(query.data?.length)} />
        }
        renderItem={({item}) => (
          <PackageCard
            item={item}
            action={
              <Button
                label={t('packages.buy')}
                size="small"
                className="min-w-24"
                isDisabled={isOffline}
                onPress={() =>
                  runSignedIn(() => navigation.navigate('PackageCheckout', {packageId: item.id}))
                }
              />
            }
          />
        )}
        skeleton={<PackagesSkeleton cardCount={3} />}
        emptyState={
          <EmptyState
            illustration="gift"
            title={t('packages.empty.title')}
            message={t('packages.empty.message')}
            action={{
              label: t('common.browse'),
              onPress: () => navigation.navigate('Tabs', {screen: 'Discover'}),
            }}
          />
        }
      />
    </Screen>
  );
}
