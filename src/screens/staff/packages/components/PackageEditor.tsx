import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {ToggleRow} from '../../../../components/controls/ToggleRow';
import {BilingualFields} from '../../../../components/forms/BilingualFields';
import {listCategoryOptions} from '../../../../components/forms/categoryOptions';
import {type EditorProps, EditorScreen} from '../../../../components/forms/EditorScreen';
import {FieldRow} from '../../../../components/forms/FieldRow';
import {FormField} from '../../../../components/forms/FormField';
import {FormSection} from '../../../../components/forms/FormSection';
import {FormTextField} from '../../../../components/forms/FormTextField';
import {TileGroup} from '../../../../components/forms/TileGroup';
import {APPEARANCE_BY_PACKAGE_TYPE} from '../../../../components/packages/PackageIcon';
import {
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
      <FormSection title={t('catalogEditor.package.about')} icon="edit" tone="accent">
        <BilingualFields name="name" label={t('catalogEditor.package.name')} />
      </FormSection>
      <FormSection title={t('catalogEditor.package.benefit')} icon="gift" tone="info">
        <FormField
          control={control}
          name="type"
          label={typeLabel}
          isLabelHidden
          hint={t(`catalogEditor.package.typeHints.${type}`)}
          renderControl={({value, onChange}) => (
            <TileGroup
              label={typeLabel}
              options={Object.values(PackageType).map(option => ({
                ...APPEARANCE_BY_PACKAGE_TYPE[option],
                value: option,
                label: t(`packages.types.${option}`),
              }))}
              selectedValues={[value]}
              onSelect={onChange}
            />
          )}
        />
        <FieldRow>
          <FormTextField
            key={benefitField}
            control={control}
            name={benefitField}
            label={t(`catalogEditor.package.${benefitField}`)}
            suffix={type === 'membership' ? '%' : undefined}
            inputMode="numeric"
          />
          <FormTextField
            control={control}
            name="validDays"
            label={t('catalogEditor.package.validDays')}
            suffix={t('catalogEditor.package.dayUnit')}
            inputMode="numeric"
          />
        </FieldRow>
        <FormField
          control={control}
          name="categories"
          label={categoriesLabel}
          renderControl={({value, onChange}) => (
            <TileGroup
              role="checkbox"
              label={categoriesLabel}
              options={listCategoryOptions()}
              selectedValues={value}
              onSelect={category => onChange(toggleItem(value, category))}
            />
          )}
        />
      </FormSection>
      <FormSection title={t('catalogEditor.package.sale')} icon="card" tone="brand">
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
