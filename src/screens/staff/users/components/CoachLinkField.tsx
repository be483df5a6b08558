import {useTranslation} from 'react-i18next';

import type {Option} from '../../../../components/controls/SegmentedControl';
import {ErrorBanner} from '../../../../components/feedback/ErrorBanner';
import {Field} from '../../../../components/forms/Field';
import {PickerButton} from '../../../../components/forms/PickerButton';
import {OptionSheet} from '../../../../components/sheets/OptionSheet';
import {useSheet} from '../../../../components/sheets/useSheet';
import {useCoaches} from '../../../../hooks/catalog/useCoaches';
import {getLocalizedText} from '../../../../i18n/formatters';

interface CoachLinkFieldProps {
  coachId: string | null;
  onChange: (coachId: string | null) => void;
}

export function CoachLinkField({coachId, onChange}: CoachLinkFieldProps) {
  const {t} = useTranslation();
  const sheet = useSheet();
  const {data: coaches = [], error, refetch} = useCoaches();
  const label = t('staff.users.coachProfile');
  const options: Option<string | null>[] = [
    {value: null, label: t('staff.users.notLinked')},
    ...coaches.map(coach => ({value: coach.id, label: getLocalizedText(coach, 'name')})),
  ];

  return (
    <Field label={label} hint={t('staff.users.coachProfileHint')}>
      <PickerButton
        icon="teacher"
        label={label}
        value={options.find(option => option.value === coachId)?.label}
        placeholder={t('common.loading')}
        onPress={sheet.open}
      />
      <ErrorBanner error={error} onRetry={refetch} />
      <OptionSheet
        {...sheet.props}
        title={label}
        options={options}
        value={coachId}
        onChange={onChange}
      />
    </Field>
  );
}
