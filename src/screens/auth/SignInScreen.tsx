import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {ContactField, contactSchema} from '../../components/account/ContactField';
import {TextButton} from '../../components/controls/TextButton';
import {useCodeRequest} from '../../hooks/auth/useCodeRequest';
import {getErrorMessage} from '../../i18n/errorMessages';
import type {RootStackScreenProps} from '../../navigation/types';
import {AuthLayout} from './components/AuthLayout';

export function SignInScreen({navigation, route}: RootStackScreenProps<'SignIn'>) {
  const {channel} = route.params;
  const otherChannel = channel === 'phone' ? 'email' : 'phone';
  const {t} = useTranslation();
  const codeRequest = useCodeRequest();
  const form = useForm({resolver: zodResolver(contactSchema), defaultValues: {destination: ''}});

  const submitForm = form.handleSubmit(({destination}) =>
    codeRequest.mutate(
      {channel, destination},
      {
        onSuccess: sentCode => navigation.navigate('VerifyCode', sentCode),
        onError: error => form.setError('destination', {message: getErrorMessage(error)}),
      },
    ),
  );

  function switchChannel() {
    form.reset();
    navigation.setParams({channel: otherChannel});
  }

  return (
    <AuthLayout
      title={t(`auth.${channel}.title`)}
      description={t('auth.signIn.description')}
      submitButton={{
        label: t('auth.signIn.submit'),
        isBusy: codeRequest.isPending,
        onPress: submitForm,
      }}>
      <ContactField channel={channel} control={form.control} onSubmit={submitForm} />
      <TextButton
        label={t(`auth.${otherChannel}.useInstead`)}
        onPress={switchChannel}
        className="self-start"
      />
    </AuthLayout>
  );
}
