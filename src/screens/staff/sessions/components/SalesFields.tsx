import {useTranslation} from 'react-i18next';

import {FieldRow} from '../../../../components/forms/FieldRow';
import {FormSection} from '../../../../components/forms/FormSection';
import {FormTextField} from '../../../../components/forms/FormTextField';
import type {SessionForm} from '../sessionSchema';

/** The capacity and price. `takenCount` is the number of places that are booked or held. */
export function SalesFields({form, takenCount = 0}: {form: SessionForm; takenCount?: number}) {
  const {t} = useTranslation();
  const hasSales = takenCount > 0;

  return (
    <FormSection title={t('staff.session.salesSection')} icon="ticket" tone="brand">
      <FieldRow>
        <FormTextField
          control={form.control}
          name="capacity"
          label={t('staff.session.capacity')}
          hint={hasSales ? t('staff.session.minimumCapacity', {takenCount}) : undefined}
          icon="people"
          inputMode="numeric"
        />
        <FormTextField
          control={form.control}
          name="priceFils"
          label={t('staff.session.price')}
          hint={t(hasSales ? 'staff.session.newPriceHint' : 'staff.session.priceHint')}
          suffix={t('staff.session.currency')}
          inputMode="decimal"
        />
      </FieldRow>
    </FormSection>
  );
}
