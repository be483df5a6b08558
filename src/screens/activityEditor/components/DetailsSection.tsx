import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {ToggleRow} from '../../../components/controls/ToggleRow';
import {Banner} from '../../../components/feedback/Banner';
import {listCategoryOptions} from '../../../components/forms/categoryOptions';
import {CoachPicker} from '../../../components/forms/CoachPicker';
import {FormField} from '../../../components/forms/FormField';
import {FormSection} from '../../../components/forms/FormSection';
import {FormSelectField} from '../../../components/forms/FormSelectField';
import {TileGroup} from '../../../components/forms/TileGroup';
import {Divider} from '../../../components/layout/Card';
import {IconTile} from '../../../components/primitives/IconTile';
import {Sport} from '../../../services/generated/models';
import {type ActivityFieldsProps, canHaveSport} from '../activityForm';

export function DetailsSection({control}: ActivityFieldsProps) {
  const {t} = useTranslation();
  const selectedCategory = useWatch({control, name: 'category'});
  const {field: featuredField} = useController({control, name: 'featured'});

  return (
    <FormSection title={t('catalogEditor.activity.details')} icon="grid" tone="brand">
      <FormField
        control={control}
        name="category"
        label={t('catalogEditor.activity.category')}
        renderControl={({value, onChange}) => (
          <TileGroup
            label={t('catalogEditor.activity.category')}
            options={listCategoryOptions()}
            selectedValues={[value]}
            onSelect={onChange}
          />
        )}
      />
      {selectedCategory === 'tournament' && (
        <Banner tone="info" icon="trophy" message={t('catalogEditor.activity.tournamentHint')} />
      )}
      {canHaveSport(selectedCategory) && (
        <FormSelectField
          control={control}
          name="sport"
          label={t('catalogEditor.activity.sport')}
          icon="ball"
          options={[
            {value: null, label: t('catalogEditor.activity.noSport')},
            ...Object.values(Sport).map(sport => ({
              value: sport,
              label: t(`disciplines.${sport}`),
            })),
          ]}
        />
      )}
      <FormField
        control={control}
        name="coachId"
        label={t('catalogEditor.activity.coach')}
        renderControl={({value, onChange}) => (
          <CoachPicker
            label={t('catalogEditor.activity.coach')}
            noCoachLabel={t('catalogEditor.activity.noCoach')}
            coachId={value}
            onChange={onChange}
          />
        )}
      />
      <Divider />
      <ToggleRow
        label={t('catalogEditor.activity.featured')}
        description={t('catalogEditor.activity.featuredHint')}
        leading={<IconTile icon="flash" tone="warning" />}
        value={featuredField.value}
        onChange={featuredField.onChange}
      />
    </FormSection>
  );
}
