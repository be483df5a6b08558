import {useTranslation} from 'react-i18next';

import {FormField} from '../../../components/forms/FormField';
import {FormSection} from '../../../components/forms/FormSection';
import {FormTextField} from '../../../components/forms/FormTextField';
import {TileGroup} from '../../../components/forms/TileGroup';
import type {IconName} from '../../../components/primitives/icons';
import {Audience} from '../../../services/generated/models';
import type {Tone} from '../../../theme/colors';
import type {ActivityFieldsProps} from '../activityForm';
const APPEARANCE_BY_AUDIENCE: Record<Audience, {icon: IconName; tone: Tone}> = {
  all: {icon: 'people', tone: 'brand'},
  women: {icon: 'woman', tone: 'danger'},
  men: {icon: 'man', tone: 'info'},
};

export function AudienceSection({control}: ActivityFieldsProps) {
  const {t} = useTranslation();
  const audienceLabel = t('catalogEditor.activity.audience');

  return (
    <FormSection title={t('catalogEditor.activity.whoCanJoin')} icon="people" tone="warning">
      <FormField
        control={control}
        name="audience"
        label={audienceLabel}
        isLabelHidden
        renderControl={({value, onChange}) => (
          <TileGroup
            label={audienceLabel}
            options={Object.values(Audience).map(audience => ({
              ...APPEARANCE_BY_AUDIENCE[audience],
              value: audience,
              label: t(`audiences.${audience}`),
            }))}
            selectedValues={[value]}
            onSelect={onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="ageMin"
        label={t('catalogEditor.activity.ageMin')}
        placeholder={t('catalogEditor.activity.anyAge')}
        icon="cake"
        inputMode="numeric"
      />
    </FormSection>
  );
}
