import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/controls/Button';
import type {RootStackScreenProps} from '../../../navigation/types';
import type {OwnershipResponse} from '../../../services/generated/models';
import {filterByCategory} from '../../../store/filtersStore';
import type {Order} from '../../../utils/order';

type ResultNavigation = RootStackScreenProps<'Checkout' | 'Payment'>['navigation'];

function PackageNextSteps({ownership: {status, categories}}: {ownership: OwnershipResponse}) {
  const {t} = useTranslation();
  const navigation = useNavigation<ResultNavigation>();
  const isUsable = status === 'active';

  function showCoveredActivities() {
    filterByCategory(categories.length === 1 ? categories[0] : undefined);
    navigation.popTo('Tabs', {screen: 'Discover'});
  }

  return (
    <>
      {isUsable && <Button label={t('common.browse')} onPress={showCoveredActivities} />}
      <Button
        label={t('checkout.openTab', {context: 'package'})}
        variant={isUsable ? 'outline' : 'primary'}
        onPress={() => navigation.popTo('Tabs', {screen: 'Packages'})}
      />
    </>
  );
}

/** Leads to what `order` bought, or else back to where it is sold. The result leaves the stack. */
export function NextStepButton({order}: {order: Order}) {
  const {t} = useTranslation();
  const navigation = useNavigation<ResultNavigation>();

  if (order.kind === 'package') {
    return <PackageNextSteps ownership={order.ownership} />;
  }
  const {booking} = order;
  if (booking.ticket) {
    return (
      <Button
        label={t('bookings.showTicket')}
        icon="qrCode"
        onPress={() => navigation.popTo('Ticket', {bookingId: booking.id})}
      />
    );
  }
  const params = {activityId: booking.activity.id, sessionId: booking.session.id};
  const {kind} = booking;
  return (
    <Button
      label={t('bookings.bookAgain')}
      onPress={() =>
        kind === 'session'
          ? navigation.popTo('ActivityDetail', params)
          : navigation.replace('Registration', {...params, role: kind})
      }
    />
  );
}
