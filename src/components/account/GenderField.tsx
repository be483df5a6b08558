import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Gender} from '../../services/generated/models';
import {RadioCard} from '../controls/RadioCard';
import {Field} from '../forms/Field';
import {AppText} from '../primitives/AppText';

interface GenderFieldProps {
  value: Gender | undefined;
  onChange: (gender: Gender) => void;
  error?: string;
}

export function GenderField({value, onChange, error}: GenderFieldProps) {
  const {t} = useTranslation();
  const label = t('auth.signUp.gender');

  return (
    <Field label={label} hint={t('auth.signUp.genderHint')} error={error}>
      <View role="radiogroup" aria-label={label} className="flex-row gap-2">
        {Object.values(Gender).map(gender => (
          <RadioCard
            key={gender}
            isSelected={gender === value}
            onPress={() => onChange(gender)}
            className="min-h-control flex-1 px-4">
            <AppText weight="Medium" className="flex-1">
              {t(`genders.${gender}`)}
            </AppText>
          </RadioCard>
        ))}
      </View>
    </Field>
  );
}
