import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {getFontFamily} from '../../theme/typography';
import {FormTextField} from './FormTextField';

const INPUT_LANGUAGES = [
  {language: 'en', nameSuffix: 'En', direction: 'ltr'},
  {language: 'ar', nameSuffix: 'Ar', direction: 'rtl'},
] as const;

interface BilingualFieldsProps {
  /** `title` edits the fields `titleEn` and `titleAr` of the surrounding EditorScreen. */
  name: string;
  label: string;
  isMultiline?: boolean;
}

/** An English and an Arabic input for one text, each in its own direction and font. */
export function BilingualFields({name, label, isMultiline = false}: BilingualFieldsProps) {
  const {t} = useTranslation();
  const {control} = useFormContext<Record<string, string>>();

  return INPUT_LANGUAGES.map(({language, nameSuffix, direction}) => (
    <FormTextField
      key={language}
      control={control}
      name={name + nameSuffix}
      // A rule over both languages reports its error on the English field.
      deps={[`${name}En`]}
      label={t(`catalogEditor.labelIn.${language}`, {label})}
      direction={direction}
      multiline={isMultiline}
      style={{fontFamily: getFontFamily(language, 'Regular')}}
    />
  ));
}
