import i18next from 'i18next';
import {useTranslation} from 'react-i18next';

import {formatBookingLabel} from '../../../components/activity/bookingLabel';
import {AppText} from '../../../components/primitives/AppText';
import {
  formatDateTime,
  formatDateWithYear,
  formatMoney,
  getLocalizedText,
  joinDetails,
} from '../../../i18n/formatters';
import type {
  AffectedBooking,
  BookingLabel,
  DeletionPreview,
  OwnershipResponse,
} from '../../../services/generated/models';
import {EffectCard, type EffectItem} from './EffectCard';

function describeBooking(booking: BookingLabel): EffectItem {
  return {
    id: booking.id,
    title: getLocalizedText(booking.session.activity, 'title'),
    detail: joinDetails([formatDateTime(booking.session.startsAt), formatBookingLabel(booking)]),
  };
}

function describeCancellation(booking: AffectedBooking): EffectItem {
  return {
    ...describeBooking(booking),
    value: booking.amountFils > 0 ? formatMoney(booking.amountFils) : undefined,
    warning: booking.kind === 'team' ? i18next.t('account.deletion.teamWithdrawn') : undefined,
  };
}

function describePackage(ownership: OwnershipResponse): EffectItem {
  const {id, creditsLeft, expiresAt} = ownership;
  return {
    id,
    title: getLocalizedText(ownership, 'name'),
    detail: expiresAt
      ? i18next.t('account.deletion.validUntil', {date: formatDateWithYear(expiresAt)})
      : '',
    value: creditsLeft === null ? undefined : i18next.t('units.credits', {count: creditsLeft}),
  };
}

/** What a deletion refunds, forfeits and erases. */
export function DeletionEffects({preview}: {preview: DeletionPreview}) {
  const {t} = useTranslation();
  const {refundedBookings, forfeitedBookings, forfeitedPackages, leftTeams} = preview;

  return (
    <>
      <AppText role="heading" variant="title">
        {t('account.deletion.heading')}
      </AppText>
      <EffectCard effect="personalData" icon="user" tone="accent" />
      {refundedBookings.length > 0 && (
        <EffectCard
          effect="refundedBookings"
          icon="refund"
          tone="success"
          items={refundedBookings.map(describeCancellation)}
        />
      )}
      {forfeitedBookings.length > 0 && (
        <EffectCard
          effect="forfeitedBookings"
          icon="ticket"
          tone="danger"
          items={forfeitedBookings.map(describeCancellation)}
        />
      )}
      {forfeitedPackages.length > 0 && (
        <EffectCard
          effect="forfeitedPackages"
          icon="gift"
          tone="danger"
          items={forfeitedPackages.map(describePackage)}
        />
      )}
      {leftTeams.length > 0 && (
        <EffectCard
          effect="leftTeams"
          icon="people"
          tone="warning"
          items={leftTeams.map(describeBooking)}
        />
      )}
      <EffectCard effect="paymentRecords" icon="receipt" tone="info" />
    </>
  );
}
