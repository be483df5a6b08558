import i18next from 'i18next';

import {formatMoney} from '../../../i18n/formatters';
import type {AuditEntryResponse, AuditValues} from '../../../services/generated/models';

const {t} = i18next;

/** Returns the text of the values before and after a change of role, price or fee. */
function formatChange(details: AuditValues) {
  if (details.oldRole && details.newRole) {
    return {
      oldValue: t(`staff.roles.${details.oldRole}.name`),
      newValue: t(`staff.roles.${details.newRole}.name`),
    };
  }
  return {
    oldValue: formatMoney(details.oldPriceFils ?? details.oldFeeFils ?? 0),
    newValue: formatMoney(details.newPriceFils ?? details.newFeeFils ?? 0),
  };
}

/** "Mishari cancelled Noura’s booking." */
export function formatAuditSentence({
  action,
  actorName,
  subjectName,
  details,
}: AuditEntryResponse): string {
  const {amountFils, kind, reason, status} = details;
  const values = {
    actor: actorName ?? t('common.appName'),
    subject: subjectName ?? t('reports.audit.unknownSubject'),
    amount: formatMoney(amountFils ?? 0),
    role: kind && kind !== 'session' ? t(`tournaments.roles.${kind}`) : '',
    ...formatChange(details),
  };

  if (action === 'booking_cancelled' && reason === 'user_cancelled') {
    return t('reports.audit.ownCancellation', values);
  }
  return action === 'refund_changed'
    ? t(`reports.audit.refunds.${status ?? 'unknown'}`, values)
    : t(`reports.audit.actions.${action}`, values);
}
