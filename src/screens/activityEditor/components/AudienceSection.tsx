import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Chip} from '../../../components/controls/Chip';
import {FormField} from '../../../components/forms/FormField';
import {FormSection} from '../../../components/forms/FormSection';
import {FormTextField} from '../../../components/forms/FormTextField';
import {Audience} from '../../../services/generated/models';
import type {ActivityFieldsProps} from '../activityForm';

export function AudienceSection({control}: ActivityFieldsProps) {
  const {t} = useTranslation();
  const audienceLabel = t('catalogEditor.activity.audience');

  return (
    <FormSection title={t('catalogEditor.activity.whoCanJoin')}>
      <FormField
        control={control}
        name="audience"
        label={audienceLabel}
        renderControl={({value, onChange}) => (
          <View role="radiogroup" aria-label={audienceLabel} className="flex-row flex-wrap gap-2">
            {Object.values(Audience).map(audience => (
              <Chip
                key={audience}
                role="radio"
                label={t(`audiences.${audience}`)}
                isSelected={audience === value}
                onPress={() => onChange(audience)}
              />
            ))}
          </View>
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
