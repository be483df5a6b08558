import {type Ref, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {type TextInputInstance, View} from 'react-native';

import {Field} from '../../../components/forms/Field';
import {OutlinedInput} from '../../../components/forms/OutlinedInput';
import {extractDigits} from '../../../utils/text';
import type {SignUpInput} from '../../../utils/validation/signUpSchema';

type DobParts = SignUpInput['dob'];

const DIGIT_COUNT_BY_PART = {day: 2, month: 2, year: 4};

interface DobFieldProps {
  value: DobParts;
  onChange: (value: DobParts) => void;
  error?: string;
  /** Receives the day input, which the form focuses on an error. */
  ref: Ref<TextInputInstance>;
}

/** Three inputs, so that the order of day and month is never ambiguous. */
export function DobField({value, onChange, error, ref}: DobFieldProps) {
  const {t} = useTranslation();
  const monthRef = useRef<TextInputInstance>(null);
  const yearRef = useRef<TextInputInstance>(null);
  const inputs = [
    {part: 'day', inputRef: ref, nextRef: monthRef},
    {part: 'month', inputRef: monthRef, nextRef: yearRef},
    {part: 'year', inputRef: yearRef, nextRef: null},
  ] as const;

  function changePart({part, nextRef}: (typeof inputs)[number], text: string) {
    const digits = extractDigits(text).slice(0, DIGIT_COUNT_BY_PART[part]);
    onChange({...value, [part]: digits});
    if (digits.length === DIGIT_COUNT_BY_PART[part]) {
      nextRef?.current?.focus();
    }
  }

  return (
    <Field label={t('auth.signUp.dob')} hint={t('auth.signUp.dobHint')} error={error}>
      <View className="flex-row gap-2">
        {inputs.map(input => (
          <View key={input.part} className="flex-1">
            <OutlinedInput
              ref={input.inputRef}
              aria-label={t(`auth.signUp.${input.part}`)}
              placeholder={t(`auth.signUp.${input.part}`)}
              value={value[input.part]}
              onChangeText={text => changePart(input, text)}
              inputMode="numeric"
              autoComplete={`birthdate-${input.part}`}
              isInvalid={error !== undefined}
            />
          </View>
        ))}
      </View>
    </Field>
  );
}
