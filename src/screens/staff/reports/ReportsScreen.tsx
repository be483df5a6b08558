import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {DashboardSkeleton} from '../../../components/charts/DashboardSkeleton';
import {Button} from '../../../components/controls/Button';
import {Banner} from '../../../components/feedback/Banner';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {ErrorBanner} from '../../../components/feedback/ErrorBanner';
import {ErrorState} from '../../../components/feedback/ErrorState';
import {OfflineBanner} from '../../../components/feedback/OfflineBanner';
import {FieldError} from '../../../components/forms/Field';
import {Screen} from '../../../components/layout/Screen';
import {ScreenScrollView} from '../../../components/layout/ScreenScrollView';
import {TabHeader} from '../../../components/layout/TabHeader';
import {useIsOffline} from '../../../hooks/connectivity/useIsOffline';
import {useDownload} from '../../../hooks/downloads/useDownload';
import {useRefetchOnFocus} from '../../../hooks/lists/useRefetchOnFocus';
import {useRefreshControl} from '../../../hooks/lists/useRefreshControl';
import {useCurrentTime} from '../../../hooks/time/useCurrentTime';
import {getErrorMessage} from '../../../i18n/errorMessages';
import {formatMoney} from '../../../i18n/formatters';
import {createPaymentsExportLink} from '../../../services/generated/downloads';
import type {ReportPeriod, SalesReport} from '../../../services/generated/models';
import {useGetSalesReport} from '../../../services/generated/reports';
import {getKuwaitDay, MINUTE_MS} from '../../../utils/kuwaitTime';
import {AttendanceRates} from './components/AttendanceRates';
import {DailySalesCard} from './components/DailySalesCard';
import {PeriodPicker, type PeriodSelection} from './components/PeriodPicker';
import {SalesBreakdown} from './components/SalesBreakdown';
import {SalesTotalsCard} from './components/SalesTotalsCard';
import {TopActivitiesCard} from './components/TopActivitiesCard';
import {getPresetPeriod} from './periods';
import {hasTransactions} from './salesTotals';

function ReportCards({report, period}: {report: SalesReport; period: ReportPeriod}) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const {startDownload, isPending} = useDownload(() => createPaymentsExportLink(period));
  const {totals, attendance, byDay, topActivities} = report;
  const hasSales = hasTransactions(totals);

  if (!hasSales && attendance.sessionCount === 0 && report.pendingRefundFils === 0) {
    return (
      <EmptyState
        illustration="chart"
        title={t('reports.empty.title')}
        message={t('reports.empty.message')}
      />
    );
  }
  return (
    <>
      <SalesTotalsCard totals={totals}>
        {hasSales && (
          <Button
            label={t('reports.exportPayments')}
            icon="download"
            size="small"
            isBusy={isPending}
            isDisabled={isOffline}
            onPress={startDownload}
          />
        )}
      </SalesTotalsCard>
      {report.pendingRefundFils > 0 && (
        <Banner
          tone="warning"
          icon="refund"
          message={t('reports.pendingRefunds', {amount: formatMoney(report.pendingRefundFils)})}
        />
      )}
      {hasSales && byDay.length > 1 && <DailySalesCard days={byDay} />}
      <AttendanceRates attendance={attendance} />
      {hasSales && <SalesBreakdown report={report} />}
      {topActivities.length > 0 && <TopActivitiesCard activities={topActivities} />}
    </>
  );
}

export function ReportsScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const today = getKuwaitDay(useCurrentTime(MINUTE_MS));
  const [selection, setSelection] = useState<PeriodSelection>('last7Days');
  const period = typeof selection === 'string' ? getPresetPeriod(selection, today) : selection;
  const {data: report, dataUpdatedAt, error, refetch} = useGetSalesReport(period);
  const refreshControl = useRefreshControl(refetch);
  useRefetchOnFocus(refetch);

  function renderContent() {
    if (error?.refusal?.code === 'period_too_long') {
      return <FieldError message={getErrorMessage(error)} />;
    }
    if (!report) {
      return error ? <ErrorState error={error} onRetry={refetch} /> : <DashboardSkeleton />;
    }
    return (
      <>
        {isOffline ? (
          <OfflineBanner savedAt={dataUpdatedAt} />
        ) : (
          <ErrorBanner error={error} onRetry={refetch} />
        )}
        <ReportCards key={`${period.firstDay}/${period.lastDay}`} report={report} period={period} />
      </>
    );
  }

  return (
    <Screen>
      <TabHeader
        title={t('reports.title')}
        action={
          <Button
            label={t('reports.audit.title')}
            variant="outline"
            size="small"
            onPress={() => navigation.navigate('AuditLog')}
          />
        }
      />
      <ScreenScrollView refreshControl={refreshControl}>
        <PeriodPicker selection={selection} period={period} onChange={setSelection} />
        {renderContent()}
      </ScreenScrollView>
    </Screen>
  );
}
