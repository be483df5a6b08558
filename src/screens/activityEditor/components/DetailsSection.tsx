import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {APPEARANCE_BY_CATEGORY} from '../../../components/activity/categories';
import {Chip} from '../../../components/controls/Chip';
import {ToggleRow} from '../../../components/controls/ToggleRow';
import {Banner} from '../../../components/feedback/Banner';
import {ErrorBanner} from '../../../components/feedback/ErrorBanner';
import {FormField} from '../../../components/forms/FormField';
import {FormSection} from '../../../components/forms/FormSection';
import {FormSelectField} from '../../../components/forms/FormSelectField';
import {Divider} from '../../../components/layout/Card';
import {IconTile} from '../../../components/primitives/IconTile';
import {useCoaches} from '../../../hooks/catalog/useCoaches';
import {getLocalizedText} from '../../../i18n/formatters';
import {Category, Sport} from '../../../services/generated/models';
import {type ActivityFieldsProps, canHaveSport} from '../activityForm';

function CoachField({control}: ActivityFieldsProps) {
  const {t} = useTranslation();
  const {data: coaches, error, refetch} = useCoaches();

  return (
    <>
      <FormSelectField
        control={control}
        name="coachId"
        label={t('catalogEditor.activity.coach')}
        icon="user"
        options={[
          {value: null, label: t('catalogEditor.activity.noCoach')},
          ...(coaches ?? []).map(coach => ({
            value: coach.id,
            label: getLocalizedText(coach, 'name'),
          })),
        ]}
      />
      {!coaches && <ErrorBanner error={error} onRetry={refetch} />}
    </>
  );
}

export function DetailsSection({control}: ActivityFieldsProps) {
  const {t} = useTranslation();
  const selectedCategory = useWatch({control, name: 'category'});
  const {field: featuredField} = useController({control, name: 'featured'});

  return (
    <FormSection title={t('catalogEditor.activity.details')}>
      <FormField
        control={control}
        name="category"
        label={t('catalogEditor.activity.category')}
        renderControl={({value, onChange}) => (
          <View
            role="group"
            aria-label={t('catalogEditor.activity.category')}
            className="flex-row flex-wrap gap-2">
            {Object.values(Category).map(category => (
              <Chip
                key={category}
                role="radio"
                label={t(`categories.${category}`)}
                icon={APPEARANCE_BY_CATEGORY[category].icon}
                iconColor={APPEARANCE_BY_CATEGORY[category].tone}
                isSelected={category === value}
                onPress={() => onChange(category)}
              />
            ))}
          </View>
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
      <CoachField control={control} />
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
