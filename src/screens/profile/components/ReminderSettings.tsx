import {useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {showToast} from '../../../components/feedback/toast';
import {MenuCard, MenuRow} from '../../../components/layout/MenuRow';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import {OptionSheet} from '../../../components/sheets/OptionSheet';
import {useSheet} from '../../../components/sheets/useSheet';
import {useAccount} from '../../../hooks/auth/useAccount';
import {useIsOffline} from '../../../hooks/connectivity/useIsOffline';
import {useNotificationPermissions} from '../../../hooks/notifications/useNotificationPermissions';
import {getErrorMessage} from '../../../i18n/errorMessages';
import {getGetAccountQueryKey, useUpdateAccount} from '../../../services/generated/auth';
import {ReminderLeadMin} from '../../../services/generated/models';
import {invalidatePaths} from '../../../services/queryClient';

function LeadTimeRow() {
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const sheet = useSheet();
  const {data: account} = useAccount();
  const update = useUpdateAccount({
    mutation: {
      onSuccess(updatedAccount) {
        queryClient.setQueryData(getGetAccountQueryKey(), updatedAccount);
        void invalidatePaths(queryClient, ['/bookings']);
      },
      onError: error => showToast('danger', getErrorMessage(error)),
    },
  });
  const formatLeadTime = (leadMin: ReminderLeadMin) => t(`profile.leadTime.options.${leadMin}`);

  return (
    <>
      <MenuRow
        icon="timer"
        tone="warning"
        label={t('profile.leadTime.title')}
        value={account && formatLeadTime(account.reminderLeadMin)}
        isDisabled={isOffline || update.isPending}
        onPress={sheet.open}
      />
      <OptionSheet
        {...sheet.props}
        title={t('profile.leadTime.title')}
        description={t('profile.leadTime.description')}
        options={Object.values(ReminderLeadMin).map(value => ({
          value,
          label: formatLeadTime(value),
        }))}
        value={account?.reminderLeadMin}
        onChange={reminderLeadMin => update.mutate({data: {reminderLeadMin}})}
      />
    </>
  );
}

export function ReminderSettings() {
  const {t} = useTranslation();
  const {status, openSettings} = useNotificationPermissions();

  return (
    <>
      <SectionHeader title={t('profile.reminders')} />
      <MenuCard>
        <LeadTimeRow />
        <MenuRow
          icon="bell"
          tone="brand"
          label={t('notifications.title')}
          value={status && t(`profile.notifications.${status}`)}
          onPress={openSettings}
        />
      </MenuCard>
    </>
  );
}
