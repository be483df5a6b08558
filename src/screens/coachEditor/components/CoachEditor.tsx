import {zodResolver} from '@hookform/resolvers/zod';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Chip} from '../../../components/controls/Chip';
import {ChipGroup} from '../../../components/controls/ChipGroup';
import {BilingualFields} from '../../../components/forms/BilingualFields';
import {type EditorProps, EditorScreen} from '../../../components/forms/EditorScreen';
import {FormField} from '../../../components/forms/FormField';
import {FormSection} from '../../../components/forms/FormSection';
import {type CoachInput, Specialty, type StaffCoach} from '../../../services/generated/models';
import {toggleItem} from '../../../utils/arrays';
import {coachSchema, type CoachValues} from '../coachForm';
import {PortraitPicker} from './PortraitPicker';

export function CoachEditor({
  defaultValues,
  ...screenProps
}: EditorProps<CoachValues, CoachInput, StaffCoach>) {
  const {t} = useTranslation();
  const form = useForm({resolver: zodResolver(coachSchema), defaultValues});
  const {
    field: {value: specialties, onChange: setSpecialties},
  } = useController({control: form.control, name: 'specialties'});

  return (
    <EditorScreen {...screenProps} form={form} formFieldByRequestField={{photo: 'photos'}}>
      <FormField
        control={form.control}
        name="photos"
        label={t('catalogEditor.coach.photo')}
        isLabelHidden
        renderControl={() => <PortraitPicker />}
      />
      <FormSection title={t('catalogEditor.coach.about')} icon="user" tone="accent">
        <BilingualFields name="name" label={t('catalogEditor.coach.name')} />
        <BilingualFields name="bio" label={t('catalogEditor.coach.bio')} isMultiline />
      </FormSection>
      <FormSection title={t('catalogEditor.coach.specialties')} icon="trophy" tone="brand">
        <ChipGroup label={t('catalogEditor.coach.specialtiesHint')}>
          {Object.values(Specialty).map(specialty => (
            <Chip
              key={specialty}
              role="checkbox"
              label={t(`disciplines.${specialty}`)}
              isSelected={specialties.includes(specialty)}
              onPress={() => setSpecialties(toggleItem(specialties, specialty))}
            />
          ))}
        </ChipGroup>
      </FormSection>
    </EditorScreen>
  );
}
