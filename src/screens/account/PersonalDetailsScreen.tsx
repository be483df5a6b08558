import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {GenderField} from '../../components/account/GenderField';
import {showToast} from '../../components/feedback/toast';
import {EditorLoader} from '../../components/forms/EditorLoader';
import {EditorScreen} from '../../components/forms/EditorScreen';
import {Field} from '../../components/forms/Field';
import {FormTextField} from '../../components/forms/FormTextField';
import {AppText} from '../../components/primitives/AppText';
import {Avatar} from '../../components/primitives/Avatar';
import {Icon} from '../../components/primitives/Icon';
import {useAccount} from '../../hooks/auth/useAccount';
import {formatDateWithYear} from '../../i18n/formatters';
import {updateAccount} from '../../services/generated/auth';
import type {UserResponse} from '../../services/generated/models';
import {signUpSchema} from '../../utils/validation/signUpSchema';

const detailsSchema = signUpSchema.pick({name: true, gender: true});

function PersonalDetailsForm({account: {name, gender, dob}}: {account: UserResponse}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const form = useForm({resolver: zodResolver(detailsSchema), defaultValues: {name, gender}});
  const {field, fieldState} = useController({control: form.control, name: 'gender'});

  function finishEdit() {
    showToast('success', t('account.details.saved'));
    navigation.goBack();
  }

  return (
    <EditorScreen
      title={t('account.details.title')}
      form={form}
      saveValues={values => updateAccount(values)}
      onSaved={finishEdit}>
      <View className="items-center">
        <Avatar name={name} size={88} tone="brand" />
      </View>
      <FormTextField
        control={form.control}
        name="name"
        label={t('auth.signUp.name')}
        hint={t('auth.signUp.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <GenderField
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      <Field label={t('auth.signUp.dob')} hint={t('account.details.dobHint')}>
        <View className="min-h-control flex-row items-center gap-3 rounded-input bg-surface-muted px-4">
          <Icon name="cake" size={20} color="textSecondary" />
          <AppText className="flex-1">{formatDateWithYear(dob)}</AppText>
          <Icon name="lock" size={18} color="outline" />
        </View>
      </Field>
    </EditorScreen>
  );
}

export function PersonalDetailsScreen() {
  const {t} = useTranslation();
  const query = useAccount({staleTime: 0});

  return (
    <EditorLoader
      title={t('account.details.title')}
      query={query}
      renderEditor={account => <PersonalDetailsForm account={account} />}
    />
  );
}
