import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {BilingualFields} from '../../../components/forms/BilingualFields';
import {type EditorProps, EditorScreen} from '../../../components/forms/EditorScreen';
import {FormSection} from '../../../components/forms/FormSection';
import type {ActivityInput, StaffActivity} from '../../../services/generated/models';
import {activitySchema, type ActivityValues} from '../activityForm';
import {AudienceSection} from './AudienceSection';
import {DetailsSection} from './DetailsSection';
import {LocationSection} from './LocationSection';
import {PhotosField} from './PhotosField';

export function ActivityEditor({
  defaultValues,
  ...screenProps
}: EditorProps<ActivityValues, ActivityInput, StaffActivity>) {
  const {t} = useTranslation();
  const form = useForm({resolver: zodResolver(activitySchema), defaultValues});

  return (
    <EditorScreen
      {...screenProps}
      form={form}
      formFieldByRequestField={{images: 'photos', lat: 'pin', lng: 'pin'}}>
      <PhotosField control={form.control} />
      <FormSection title={t('catalogEditor.activity.about')} icon="edit" tone="accent">
        <BilingualFields name="title" label={t('catalogEditor.activity.title')} />
        <BilingualFields name="desc" label={t('catalogEditor.activity.description')} isMultiline />
      </FormSection>
      <DetailsSection control={form.control} />
      <AudienceSection control={form.control} />
      <LocationSection control={form.control} />
    </EditorScreen>
  );
}
