import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useIsOffline} from '../../hooks/connectivity/useIsOffline';
import {useRefreshControl} from '../../hooks/lists/useRefreshControl';
import {ErrorBanner} from '../feedback/ErrorBanner';
import {OfflineBanner} from '../feedback/OfflineBanner';
import {Screen} from './Screen';
import {ScreenHeader} from './ScreenHeader';
import {ScreenScrollView} from './ScreenScrollView';

interface RecordScreenProps {
  title: string;
  query: Pick<UseQueryResult, 'dataUpdatedAt' | 'error' | 'refetch'>;
  headerAction?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** The screen of a loaded record, with pull to refresh and banners for a failed refresh. */
export function RecordScreen({title, query, headerAction, footer, children}: RecordScreenProps) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const refreshControl = useRefreshControl(query.refetch);

  return (
    <Screen>
      <ScreenHeader title={title} action={headerAction} />
      <ScreenScrollView refreshControl={refreshControl}>
        <OfflineBanner savedAt={query.dataUpdatedAt} message={t('staff.offline')} />
        {!isOffline && <ErrorBanner error={query.error} onRetry={query.refetch} />}
        {children}
      </ScreenScrollView>
      {footer}
    </Screen>
  );
}
