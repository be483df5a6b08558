import {getLocalizedText} from '../../i18n/formatters';
import type {Receipt} from '../../services/generated/models';

/** Returns the name of the activity or the package that a payment is for. */
export function getPaymentTitle({booking, packageOwnership}: Receipt): string {
  if (booking) {
    return getLocalizedText(booking.session.activity, 'title');
  }
  return packageOwnership ? getLocalizedText(packageOwnership, 'name') : '';
}
