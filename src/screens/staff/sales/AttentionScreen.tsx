import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../../components/feedback/EmptyState';
import {Screen} from '../../../components/layout/Screen';
import {ScreenHeader} from '../../../components/layout/ScreenHeader';
import {StaffPaymentList} from './components/StaffPaymentList';

export function AttentionScreen() {
  const {t} = useTranslation();

  return (
    <Screen>
      <ScreenHeader title={t('staffSales.attention.title')} />
      <StaffPaymentList
        filters={{needsAttention: true}}
        emptyState={
          <EmptyState
            illustration="clipboard"
            title={t('staffSales.attention.emptyTitle')}
            message={t('staffSales.attention.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
