import {i18next} from '../../i18n';
import {formatDateWithYear} from '../../i18n/formatters';
import type {OwnershipResponse} from '../../services/generated/models';

/** "Valid until 28 Feb 2027", "Expired on 28 Feb 2027" or "All credits used" */
export function formatOwnershipStatus({status, expiresAt}: OwnershipResponse): string {
  return i18next.t(`packages.statuses.${status}`, {
    date: expiresAt && formatDateWithYear(expiresAt),
  });
}
