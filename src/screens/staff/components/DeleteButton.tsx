import {useNavigation} from '@react-navigation/native';
import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {IconButton} from '../../../components/controls/IconButton';
import {showToast} from '../../../components/feedback/toast';
import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';
import {useSheet} from '../../../components/sheets/useSheet';
import {useIsOffline} from '../../../hooks/connectivity/useIsOffline';

interface DeleteButtonProps {
  recordType: 'activity' | 'session';
  deleteRecord: () => Promise<void>;
}

/** A header button that deletes the screen's record after a confirmation, then goes back. */
export function DeleteButton({recordType, deleteRecord}: DeleteButtonProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const sheet = useSheet();
  const {mutate, reset, isPending, error} = useMutation({
    mutationFn: deleteRecord,
    onSuccess() {
      showToast('success', t(`staff.${recordType}.delete.done`));
      void queryClient.invalidateQueries();
    },
  });

  function openConfirmation() {
    reset();
    sheet.open();
  }

  function leaveScreen() {
    sheet.close();
    navigation.goBack();
  }

  return (
    <>
      <IconButton
        icon="trash"
        label={t(`staff.${recordType}.delete.action`)}
        isDisabled={isOffline}
        onPress={openConfirmation}
      />
      <ConfirmSheet
        {...sheet.props}
        title={t(`staff.${recordType}.delete.title`)}
        message={t(`staff.${recordType}.delete.message`)}
        confirmLabel={t('staff.confirmDelete')}
        onConfirm={() => mutate(undefined, {onSuccess: leaveScreen})}
        isBusy={isPending}
        error={error}
        isDestructive
      />
    </>
  );
}
