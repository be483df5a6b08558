import {useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {formatOfferPrice} from '../../../components/activity/offerLabels';
import {Stepper} from '../../../components/controls/Stepper';
import {showToast} from '../../../components/feedback/toast';
import {DetailRow} from '../../../components/layout/DetailRow';
import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';
import type {SheetControlProps} from '../../../components/sheets/Sheet';
import {SheetDetails} from '../../../components/sheets/SheetDetails';
import {useNotificationPermissions} from '../../../hooks/notifications/useNotificationPermissions';
import {invalidateWaitlist} from '../../../hooks/waitlist/waitlistCache';
import {formatDateTime} from '../../../i18n/formatters';
import type {SessionOption} from '../../../services/generated/models';
import {useJoinWaitlist} from '../../../services/generated/waitlist';
import {MAX_QTY} from '../../../utils/bookingLimits';

export function JoinWaitlistSheet({
  session,
  ...sheetProps
}: SheetControlProps & {session: SessionOption}) {
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  const {requestPermission} = useNotificationPermissions();
  const [qty, setQty] = useState(1);
  const {mutate, isPending, error} = useJoinWaitlist({
    mutation: {
      onSuccess() {
        sheetProps.onClose();
        showToast('success', t('waitlist.join.done'));
        void requestPermission();
      },
      onSettled: () => invalidateWaitlist(queryClient),
    },
  });

  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('waitlist.join.title')}
      message={t('waitlist.join.message')}
      confirmLabel={t('waitlist.join.confirm')}
      isBusy={isPending}
      error={error}
      onConfirm={() => mutate({data: {sessionId: session.id, qty}})}>
      <SheetDetails>
        <DetailRow label={t('waitlist.join.session')} value={formatDateTime(session.startsAt)} />
        <DetailRow label={t('waitlist.join.price')} value={formatOfferPrice(session)} />
        <DetailRow
          label={t('waitlist.join.ahead')}
          value={
            session.waitlistCount > 0
              ? t('units.people', {count: session.waitlistCount})
              : t('waitlist.join.nobody')
          }
        />
      </SheetDetails>
      <Stepper
        label={t('checkout.places')}
        decrementLabel={t('checkout.removePlace')}
        incrementLabel={t('checkout.addPlace')}
        value={qty}
        min={1}
        max={Math.min(MAX_QTY, session.capacity)}
        onChange={setQty}
        isDisabled={isPending}
      />
    </ConfirmSheet>
  );
}
