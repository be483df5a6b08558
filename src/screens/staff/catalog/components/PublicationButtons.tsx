import {useNavigation} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../../components/controls/Button';
import {Banner} from '../../../../components/feedback/Banner';
import {ErrorBanner} from '../../../../components/feedback/ErrorBanner';
import {showToast} from '../../../../components/feedback/toast';
import {ConfirmSheet} from '../../../../components/sheets/ConfirmSheet';
import {useSheet} from '../../../../components/sheets/useSheet';
import {useIsOffline} from '../../../../hooks/connectivity/useIsOffline';
import {getErrorMessage} from '../../../../i18n/errorMessages';
import type {StaffActivity} from '../../../../services/generated/models';
import {
  getGetStaffActivityQueryKey,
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

export function PublishButton({activityId}: {activityId: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const {mutate, reset, isPending, error} = usePublishActivity(usePublicationOptions());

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
      <Button
        label={t('staff.publish.action')}
        isBusy={isPending}
        isDisabled={isOffline}
        onPress={() => mutate({activityId})}
      />
    </>
  );
}

export function UnpublishButton({activityId}: {activityId: string}) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const sheet = useSheet();
  const {mutate, isPending, error} = useUnpublishActivity(usePublicationOptions());

  return (
    <>
      <Button
        variant="outline"
        label={t('staff.unpublish.action')}
        isDisabled={isOffline}
        onPress={sheet.open}
      />
      <ConfirmSheet
        {...sheet.props}
        title={t('staff.unpublish.title')}
        message={t('staff.unpublish.message')}
        confirmLabel={t('staff.unpublish.confirm')}
        onConfirm={() => mutate({activityId}, {onSuccess: sheet.close})}
        isBusy={isPending}
        error={error}
      />
    </>
  );
}
