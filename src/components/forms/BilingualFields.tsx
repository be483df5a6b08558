import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Language} from '../../services/generated/models';
import {getFontFamily} from '../../theme/typography';
import {AppText} from '../primitives/AppText';
import {Field} from './Field';
import {FormTextField} from './FormTextField';

const INPUT_LANGUAGES = [
  {language: 'en', nameSuffix: 'En', direction: 'ltr', tag: 'EN'},
  {language: 'ar', nameSuffix: 'Ar', direction: 'rtl', tag: 'ع'},
] as const;

function LanguageTag({language, text}: {language: Language; text: string}) {
  return (
    <View
      aria-hidden
      className="-ms-1 min-h-6 min-w-8 justify-center rounded-lg bg-surface-muted px-1">
      <AppText
        variant="caption"
        weight="SemiBold"
        color="textSecondary"
        align="center"
        language={language}>
        {text}
      </AppText>
    </View>
  );
}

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

  return (
    <Field label={label}>
      {INPUT_LANGUAGES.map(({language, nameSuffix, direction, tag}) => (
        <FormTextField
          key={language}
          control={control}
          name={name + nameSuffix}
          // A rule over both languages reports its error on the English field.
          deps={[`${name}En`]}
          label={t(`catalogEditor.labelIn.${language}`, {label})}
          isLabelHidden
          leading={<LanguageTag language={language} text={tag} />}
          direction={direction}
          multiline={isMultiline}
          style={{fontFamily: getFontFamily(language, 'Regular')}}
        />
      ))}
    </Field>
  );
}
