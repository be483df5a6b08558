import {zodResolver} from '@hookform/resolvers/zod';
import {Controller, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {AuthLayout} from '../../components/account/AuthLayout';
import {GenderField} from '../../components/account/GenderField';
import {ErrorBanner} from '../../components/feedback/ErrorBanner';
import {FormTextField} from '../../components/forms/FormTextField';
import {useAuthActions} from '../../hooks/auth/AuthProvider';
import {getLanguage} from '../../i18n';
import {getErrorMessage} from '../../i18n/errorMessages';
import type {RootStackScreenProps} from '../../navigation/types';
import {useSignUp} from '../../services/generated/auth';
import {signUpSchema} from '../../utils/validation/signUpSchema';
import {DobField} from './components/DobField';
import {useLeaveSignIn} from './hooks/useLeaveSignIn';

export function SignUpScreen({navigation, route}: RootStackScreenProps<'SignUp'>) {
  const {signUpToken} = route.params;
  const {t} = useTranslation();
  const {signIn} = useAuthActions();
  const leaveSignIn = useLeaveSignIn();
  const form = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: {name: '', dob: {day: '', month: '', year: ''}},
  });
  const signUp = useSignUp({
    mutation: {
      async onSuccess(response) {
        await signIn(response);
        leaveSignIn();
      },
      onError(error) {
        if (error.refusal?.code === 'invalid_dob') {
          form.setError('dob', {message: getErrorMessage(error)});
        }
      },
    },
  });
  const refusalCode = signUp.error?.refusal?.code;

  const submitForm = form.handleSubmit(values =>
    signUp.mutate({data: {signUpToken, profile: {...values, language: getLanguage()}}}),
  );

  return (
    <AuthLayout
      title={t('auth.signUp.title')}
      description={t('auth.signUp.description')}
      submitButton={
        refusalCode === 'sign_up_expired'
          ? {label: t('auth.code.resend'), onPress: navigation.goBack}
          : {label: t('auth.signUp.submit'), isBusy: signUp.isPending, onPress: submitForm}
      }>
      {refusalCode !== 'invalid_dob' && <ErrorBanner error={signUp.error} />}
      <FormTextField
        control={form.control}
        name="name"
        label={t('auth.signUp.name')}
        hint={t('auth.signUp.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
      />
      <Controller
        control={form.control}
        name="gender"
        render={({field, fieldState}) => (
          <GenderField
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={form.control}
        name="dob"
        render={({field, fieldState}) => <DobField {...field} error={fieldState.error?.message} />}
      />
    </AuthLayout>
  );
}
