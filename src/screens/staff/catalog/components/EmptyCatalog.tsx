import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../../../components/feedback/EmptyState';

export function EmptyCatalog() {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      illustration="clipboard"
      title={t('staff.catalog.activities.emptyTitle')}
      message={t('staff.catalog.activities.emptyMessage')}
      action={{
        label: t('staff.catalog.activities.createFirst'),
        onPress: () => navigation.navigate('ActivityEditor'),
      }}
    />
  );
}
