import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {IconButton} from '../../../../components/controls/IconButton';
import {openExternalUrl} from '../../../../components/feedback/externalUrl';
import {GradientCard} from '../../../../components/layout/GradientCard';
import type {Customer} from '../../../../services/generated/models';
import {UserRow} from '../../users/components/UserRow';

/** The person behind a booking or a payment, with a button to call or, without a phone, e-mail. */
export function CustomerCard({customer}: {customer: Customer}) {
  const {t} = useTranslation();
  const {phone, email} = customer;

  function openContactUrl(url: string) {
    openExternalUrl(url, t('staffSales.customer.unavailable'));
  }

  return (
    <GradientCard startTone="accent" endTone="brand" className="flex-row items-center gap-2 p-3">
      <View className="flex-1">
        <UserRow user={customer} />
      </View>
      {phone !== null && (
        <IconButton
          icon="phone"
          label={t('staffSales.customer.call')}
          isPrimary
          onPress={() => openContactUrl(`tel:${phone}`)}
        />
      )}
      {phone === null && email !== null && (
        <IconButton
          icon="mail"
          label={t('staffSales.customer.email')}
          isPrimary
          onPress={() =>
            openContactUrl(`mailto:${email.split('@').map(encodeURIComponent).join('@')}`)
          }
        />
      )}
    </GradientCard>
  );
}
