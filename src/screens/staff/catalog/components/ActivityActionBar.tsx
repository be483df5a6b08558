import {useNavigation} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button, type ButtonProps} from '../../../../components/controls/Button';
import {Banner} from '../../../../components/feedback/Banner';
import {ErrorBanner} from '../../../../components/feedback/ErrorBanner';
import {OfflineBanner} from '../../../../components/feedback/OfflineBanner';
import {showToast} from '../../../../components/feedback/toast';
import {ActionBar} from '../../../../components/layout/ActionBar';
import {ConfirmSheet} from '../../../../components/sheets/ConfirmSheet';
import {useSheet} from '../../../../components/sheets/useSheet';
import {useIsOffline} from '../../../../hooks/connectivity/useIsOffline';
import {getErrorMessage} from '../../../../i18n/errorMessages';
import type {StaffActivity} from '../../../../services/generated/models';
import {
  getGetStaffActivityQueryKey,
  useListStaffSessions,
  usePublishActivity,
  useUnpublishActivity,
} from '../../../../services/generated/staff';
/** Returns the mutation options that store and announce an activity's new publication state. */
function usePublicationOptions() {
  const {t} = useTranslation();
  const queryClient = useQueryClient();

  function onSuccess(activity: StaffActivity) {
    queryClient.setQueryData(getGetStaffActivityQueryKey(activity.id), activity);
    void queryClient.invalidateQueries();
    showToast('success', t(activity.published ? 'staff.publish.done' : 'staff.unpublish.done'));
  }

  return {mutation: {onSuccess}};
}

function AddSessionButton({
  activityId,
  variant,
}: {
  activityId: string;
  variant: ButtonProps['variant'];
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();

  return (
    <Button
      variant={variant}
      label={t('staff.session.add')}
      isDisabled={isOffline}
      onPress={() => navigation.navigate('NewSession', {activityId})}
      className="grow"
    />
  );
}

function DraftActions({activityId}: {activityId: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const {mutate, reset, isPending, error} = usePublishActivity(usePublicationOptions());
  const {data: sessionPage} = useListStaffSessions(activityId, {ended: false, limit: 1});
  const needsSession = sessionPage?.items.length === 0;

  function openEditor() {
    reset();
    navigation.navigate('ActivityEditor', {activityId});
  }

  return (
    <>
      {error?.refusal?.code === 'title_required' ? (
        <Banner
          tone="danger"
          icon="warning"
          message={getErrorMessage(error)}
          action={{label: t('staff.publish.addTitle'), onPress: openEditor}}
        />
      ) : (
        <ErrorBanner error={error} />
      )}
      <View className="flex-row flex-wrap gap-2">
        <AddSessionButton activityId={activityId} variant={needsSession ? 'primary' : 'outline'} />
        <Button
          variant={needsSession ? 'outline' : 'primary'}
          label={t('staff.publish.action')}
          isBusy={isPending}
          isDisabled={isOffline}
          onPress={() => mutate({activityId})}
          className="grow"
        />
      </View>
    </>
  );
}

function PublishedActions({activityId}: {activityId: string}) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const sheet = useSheet();
  const {mutate, isPending, error} = useUnpublishActivity(usePublicationOptions());

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="outline"
        label={t('staff.unpublish.action')}
        isDisabled={isOffline}
        onPress={sheet.open}
        className="grow"
      />
      <AddSessionButton activityId={activityId} variant="primary" />
      <ConfirmSheet
        {...sheet.props}
        title={t('staff.unpublish.title')}
        message={t('staff.unpublish.message')}
        confirmLabel={t('staff.unpublish.confirm')}
        onConfirm={() => mutate({activityId}, {onSuccess: sheet.close})}
        isBusy={isPending}
        error={error}
      />
    </View>
  );
}

/** Its main button publishes a draft that has a session, and otherwise adds a session. */
export function ActivityActionBar({activity}: {activity: StaffActivity}) {
  const {t} = useTranslation();

  return (
    <ActionBar>
      <OfflineBanner message={t('staff.offline')} />
      {activity.published ? (
        <PublishedActions activityId={activity.id} />
      ) : (
        <DraftActions activityId={activity.id} />
      )}
    </ActionBar>
  );
}
