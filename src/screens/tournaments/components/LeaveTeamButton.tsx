import {useNavigation} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {TextButton} from '../../../components/controls/TextButton';
import {showToast} from '../../../components/feedback/toast';
import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';
import {useSheet} from '../../../components/sheets/useSheet';
import {discardBooking} from '../../../hooks/bookings/bookingCache';
import {useIsOffline} from '../../../hooks/connectivity/useIsOffline';
import {useLeaveTeam} from '../../../services/generated/teams';
import {invalidatePaths} from '../../../services/queryClient';

export function LeaveTeamButton({bookingId, teamName}: {bookingId: string; teamName: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const sheet = useSheet();
  const {mutate, isPending, error} = useLeaveTeam({
    mutation: {
      onSuccess() {
        sheet.close();
        navigation.navigate('Tabs', {screen: 'Bookings'}, {pop: true});
        discardBooking(queryClient, bookingId);
        showToast('success', t('tournaments.leave.done'));
      },
      onSettled() {
        void invalidatePaths(queryClient, ['/bookings']);
      },
    },
  });

  return (
    <>
      <TextButton
        label={t('tournaments.leave.action')}
        color="danger"
        className="self-center"
        isDisabled={isOffline}
        onPress={sheet.open}
      />
      <ConfirmSheet
        {...sheet.props}
        title={t('tournaments.leave.title')}
        message={t('tournaments.leave.message', {name: teamName})}
        confirmLabel={t('tournaments.leave.confirm')}
        dismissLabel={t('tournaments.leave.dismiss')}
        isDestructive
        isBusy={isPending}
        error={error}
        onConfirm={() => mutate({bookingId})}
      />
    </>
  );
}
