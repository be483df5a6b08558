import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {DetailRow} from '../../../../components/layout/DetailRow';
import {SheetDetails} from '../../../../components/sheets/SheetDetails';
import {formatDate, formatDuration, formatTime, joinDetails} from '../../../../i18n/formatters';
import {extractDigits} from '../../../../utils/text';
import {convertToInstant} from '../../../../utils/timeOfDay';
import type {SessionForm, SessionFormValues} from '../sessionSchema';

type TimeValues = Pick<SessionFormValues, 'day' | 'time' | 'durationMin'>;

function formatTimeValues({day, time, durationMin}: TimeValues) {
  return joinDetails([
    formatDate(day),
    formatTime(convertToInstant(time)),
    formatDuration(Number(extractDigits(durationMin))),
  ]);
}

/** Compares `previousValues` with the time that `form` holds now. */
export function TimeChange({
  form,
  previousValues,
}: {
  form: SessionForm;
  previousValues: TimeValues;
}) {
  const {t} = useTranslation();
  const [day, time, durationMin] = useWatch({
    control: form.control,
    name: ['day', 'time', 'durationMin'],
  });

  return (
    <SheetDetails>
      <DetailRow label={t('staff.session.move.from')} value={formatTimeValues(previousValues)} />
      <DetailRow
        label={t('staff.session.move.to')}
        value={formatTimeValues({day, time, durationMin})}
        valueColor="accent"
      />
    </SheetDetails>
  );
}
