import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../../components/feedback/EmptyState';

export function NoMatchesState({message, onClear}: {message?: string; onClear: () => void}) {
  const {t} = useTranslation();

  return (
    <EmptyState
      illustration="search"
      title={t('staff.filters.emptyTitle')}
      message={message ?? t('staff.filters.emptyMessage')}
      action={{label: t('staff.filters.clear'), onPress: onClear}}
    />
  );
}
