import {useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/controls/Button';
import {showToast} from '../../../components/feedback/toast';
import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';
import {useSheet} from '../../../components/sheets/useSheet';
import {useIsOffline} from '../../../hooks/connectivity/useIsOffline';
import {invalidateWaitlist} from '../../../hooks/waitlist/waitlistCache';
import {getLocalizedText} from '../../../i18n/formatters';
import type {WaitlistEntryResponse} from '../../../services/generated/models';
import {useLeaveWaitlist} from '../../../services/generated/waitlist';

/** Leaves the waitlist after a confirmation. If `entry` has an offer, that declines it. */
export function LeaveWaitlistButton({entry}: {entry: WaitlistEntryResponse}) {
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const sheet = useSheet();
  const action = entry.offerExpiresAt === null ? 'leave' : 'decline';
  const {mutate, isPending, error} = useLeaveWaitlist({
    mutation: {
      onSuccess() {
        sheet.close();
        showToast('success', t(`waitlist.${action}.done`));
        return invalidateWaitlist(queryClient);
      },
    },
  });

  return (
    <>
      <Button
        label={t(`waitlist.${action}.action`)}
        variant="muted"
        size="small"
        isDisabled={isOffline}
        onPress={sheet.open}
      />
      <ConfirmSheet
        {...sheet.props}
        title={t(`waitlist.${action}.title`)}
        message={t(`waitlist.${action}.message`, {
          title: getLocalizedText(entry.activity, 'title'),
        })}
        confirmLabel={t(`waitlist.${action}.confirm`)}
        isDestructive
        isBusy={isPending}
        error={error}
        onConfirm={() => mutate({entryId: entry.id})}
      />
    </>
  );
}
