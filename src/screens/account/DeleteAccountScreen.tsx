import {useTranslation} from 'react-i18next';

import {Button} from '../../components/controls/Button';
import {Banner} from '../../components/feedback/Banner';
import {showToast} from '../../components/feedback/toast';
import {ActionBar} from '../../components/layout/ActionBar';
import {RecordPlaceholder} from '../../components/layout/RecordPlaceholder';
import {RecordScreen} from '../../components/layout/RecordScreen';
import {ConfirmSheet} from '../../components/sheets/ConfirmSheet';
import {useSheet} from '../../components/sheets/useSheet';
import {useAuthActions} from '../../hooks/auth/AuthProvider';
import {useIsOffline} from '../../hooks/connectivity/useIsOffline';
import {getRefusalMessage} from '../../i18n/errorMessages';
import type {RootStackScreenProps} from '../../navigation/types';
import {useDeleteAccount, usePreviewAccountDeletion} from '../../services/generated/auth';
import {clearPendingPayment} from '../../store/pendingPaymentStore';
import {DeletionEffects} from './components/DeletionEffects';
import {DeletionTotals} from './components/DeletionTotals';

export function DeleteAccountScreen({navigation}: RootStackScreenProps<'DeleteAccount'>) {
  const {t} = useTranslation();
  const {signOut} = useAuthActions();
  const isOffline = useIsOffline();
  const sheet = useSheet();
  // A preview from an earlier visit could omit a booking.
  const query = usePreviewAccountDeletion({query: {gcTime: 0}});
  const deletion = useDeleteAccount({
    mutation: {
      async onSuccess() {
        clearPendingPayment();
        await signOut();
        navigation.reset({routes: [{name: 'Welcome'}]});
        showToast('success', t('account.deletion.done'));
      },
      onError: error => error.refusal && query.refetch(),
    },
  });
  const title = t('account.deletion.title');
  const preview = query.data;

  function openConfirmation() {
    deletion.reset();
    sheet.open();
  }

  if (!preview) {
    return <RecordPlaceholder title={title} error={query.error} onRetry={query.refetch} />;
  }
  const {refusal, refundFils} = preview;

  return (
    <RecordScreen
      title={title}
      query={query}
      footer={
        <ActionBar>
          {refusal && <Banner tone="danger" icon="warning" message={getRefusalMessage(refusal)} />}
          <Button
            variant="danger"
            icon="trash"
            label={t('account.deletion.action')}
            isBusy={deletion.isPending}
            isDisabled={isOffline || refusal !== null}
            onPress={openConfirmation}
          />
        </ActionBar>
      }>
      <DeletionEffects preview={preview} />
      <ConfirmSheet
        {...sheet.props}
        title={t('account.deletion.confirmTitle')}
        message={t('account.deletion.confirmMessage')}
        confirmLabel={t('account.deletion.confirm')}
        dismissLabel={t('account.deletion.dismiss')}
        onConfirm={() => deletion.mutate({data: {expectedRefundFils: refundFils}})}
        isBusy={deletion.isPending}
        error={deletion.error}
        isDestructive>
        <DeletionTotals preview={preview} />
      </ConfirmSheet>
    </RecordScreen>
  );
}
