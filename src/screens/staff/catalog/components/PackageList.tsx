import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../../../components/feedback/EmptyState';
import {PackageCard} from '../../../../components/packages/PackageCard';
import {Badge} from '../../../../components/primitives/Badge';
import {Touchable} from '../../../../components/primitives/Touchable';
import {usePagedQuery} from '../../../../hooks/lists/usePagedQuery';
import {
  getListStaffPackagesQueryKey,
  listStaffPackages,
} from '../../../../services/generated/staff';
import {RecordList} from '../../components/RecordList';

export function PackageList() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const query = usePagedQuery({
    queryKey: getListStaffPackagesQueryKey(),
    fetchPage: (cursor, signal) => listStaffPackages({cursor}, undefined, signal),
  });

  return (
    <RecordList
      query={query}
      renderCard={item => (
        <Touchable onPress={() => navigation.navigate('PackageEditor', {packageId: item.id})}>
          <PackageCard
            item={item}
            action={
              item.onSale ? (
                <Badge
                  tone="success"
                  icon="checkCircle"
                  label={t('catalogEditor.package.onSale')}
                />
              ) : (
                <Badge icon="eyeOff" label={t('staff.catalog.packages.notOnSale')} />
              )
            }
          />
        </Touchable>
      )}
      emptyState={
        <EmptyState
          illustration="gift"
          title={t('staff.catalog.packages.emptyTitle')}
          message={t('staff.catalog.packages.emptyMessage')}
          action={{
            label: t('staff.catalog.packages.createFirst'),
            onPress: () => navigation.navigate('PackageEditor'),
          }}
        />
      }
    />
  );
}
