import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {BilingualFields} from '../../../components/forms/BilingualFields';
import {FormField} from '../../../components/forms/FormField';
import {FormSection} from '../../../components/forms/FormSection';
import {FormTextField} from '../../../components/forms/FormTextField';
import {PickerButton} from '../../../components/forms/PickerButton';
import {VenueMap} from '../../../components/map/VenueMap';
import {AreaSheet} from '../../../components/sheets/AreaSheet';
import {useSheet} from '../../../components/sheets/useSheet';
import {useAreas} from '../../../hooks/catalog/useAreas';
import {getLocalizedText} from '../../../i18n/formatters';
import {pinSchema} from '../../../utils/validation/pinSchema';
import type {ActivityFieldsProps, ActivityValues} from '../activityForm';

export function LocationSection({control}: ActivityFieldsProps) {
  const {t} = useTranslation();
  const {trigger} = useFormContext<ActivityValues>();
  const areaSheet = useSheet();
  const {data: areas} = useAreas();
  const [areaId, pinText] = useWatch({control, name: ['areaId', 'pin']});
  const area = areas?.find(({id}) => id === areaId);
  const areaLabel = t('catalogEditor.activity.area');

  return (
    <FormSection title={t('catalogEditor.activity.where')} icon="location" tone="info">
      <FormField
        control={control}
        name="areaId"
        label={areaLabel}
        renderControl={({onChange, isInvalid}) => (
          <>
            <PickerButton
              label={areaLabel}
              value={area && getLocalizedText(area, 'name')}
              placeholder={t('editor.choose')}
              icon="location"
              isInvalid={isInvalid}
              onPress={areaSheet.open}
            />
            <AreaSheet {...areaSheet.props} value={areaId} onChange={onChange} />
          </>
        )}
      />
      <BilingualFields name="venueName" label={t('catalogEditor.activity.venueName')} />
      <BilingualFields name="venueAddress" label={t('catalogEditor.activity.address')} />
      <FormTextField
        control={control}
        name="pin"
        label={t('catalogEditor.pin.label')}
        hint={t('catalogEditor.pin.hint')}
        placeholder={t('catalogEditor.pin.placeholder')}
        direction="ltr"
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
        onBlur={() => trigger('pin')}
      />
      {area && <VenueMap area={area} pin={pinSchema.safeParse(pinText).data ?? null} />}
    </FormSection>
  );
}
