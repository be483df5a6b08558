import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Chip} from '../../../../components/controls/Chip';
import {SegmentedControl} from '../../../../components/controls/SegmentedControl';
import {ToggleRow} from '../../../../components/controls/ToggleRow';
import {BilingualFields} from '../../../../components/forms/BilingualFields';
import {type EditorProps, EditorScreen} from '../../../../components/forms/EditorScreen';
import {FormField} from '../../../../components/forms/FormField';
import {FormSection} from '../../../../components/forms/FormSection';
import {FormTextField} from '../../../../components/forms/FormTextField';
import {
  Category,
  type PackageInput,
  type PackageResponse,
  PackageType,
} from '../../../../services/generated/models';
import {toggleItem} from '../../../../utils/arrays';
import {packageSchema, type PackageValues} from '../packageForm';

export function PackageEditor({
  defaultValues,
  ...screenProps
}: EditorProps<PackageValues, PackageInput, PackageResponse>) {
  const {t} = useTranslation();
  const form = useForm<PackageValues, unknown, PackageInput>({
    resolver: zodResolver(packageSchema),
    defaultValues,
  });
  const {control} = form;
  const [type, onSale] = useWatch({control, name: ['type', 'onSale']});
  const benefitField = type === 'credits' ? 'credits' : 'discountPct';
  const typeLabel = t('catalogEditor.package.type');
  const categoriesLabel = t('catalogEditor.package.categories');

  return (
    <EditorScreen {...screenProps} form={form}>
      <FormSection title={t('catalogEditor.package.about')}>
        <BilingualFields name="name" label={t('catalogEditor.package.name')} />
      </FormSection>
      <FormSection title={t('catalogEditor.package.benefit')}>
        <FormField
          control={control}
          name="type"
          label={typeLabel}
          hint={t(`catalogEditor.package.typeHints.${type}`)}
          renderControl={({value, onChange}) => (
            <SegmentedControl
              label={typeLabel}
              options={Object.values(PackageType).map(option => ({
                value: option,
                label: t(`packages.types.${option}`),
              }))}
              value={value}
              onChange={onChange}
            />
          )}
        />
        <View className="flex-row gap-3">
          <FormTextField
            key={benefitField}
            control={control}
            name={benefitField}
            label={t(`catalogEditor.package.${benefitField}`)}
            suffix={type === 'membership' ? '%' : undefined}
            inputMode="numeric"
            className="flex-1"
          />
          <FormTextField
            control={control}
            name="validDays"
            label={t('catalogEditor.package.validDays')}
            suffix={t('catalogEditor.package.dayUnit')}
            inputMode="numeric"
            className="flex-1"
          />
        </View>
        <FormField
          control={control}
          name="categories"
          label={categoriesLabel}
          renderControl={({value, onChange}) => (
            <View role="group" aria-label={categoriesLabel} className="flex-row flex-wrap gap-2">
              {Object.values(Category).map(category => (
                <Chip
                  key={category}
                  role="checkbox"
                  label={t(`categories.${category}`)}
                  isSelected={value.includes(category)}
                  onPress={() => onChange(toggleItem(value, category))}
                />
              ))}
            </View>
          )}
        />
      </FormSection>
      <FormSection title={t('catalogEditor.package.sale')}>
        <FormTextField
          control={control}
          name="priceFils"
          label={t('staff.session.price')}
          suffix={t('staff.session.currency')}
          inputMode="decimal"
        />
        <ToggleRow
          label={t('catalogEditor.package.onSale')}
          description={t('catalogEditor.package.onSaleHint')}
          value={onSale}
          onChange={value => form.setValue('onSale', value, {shouldDirty: true})}
        />
      </FormSection>
    </EditorScreen>
  );
}
