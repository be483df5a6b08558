import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {type SentCode, useCodeRequest} from '../../hooks/auth/useCodeRequest';
import {useIsOffline} from '../../hooks/connectivity/useIsOffline';
import {getErrorMessage} from '../../i18n/errorMessages';
import type {ContactChannel} from '../../services/generated/models';
import {ErrorBanner} from '../feedback/ErrorBanner';
import {AuthLayout} from './AuthLayout';
import {ContactField, contactSchema} from './ContactField';

interface ContactStepProps {
  channel: ContactChannel;
  title: string;
  description: string;
  onCodeSent: (sentCode: SentCode) => void;
  /** Shown under the field. */
  children?: ReactNode;
}

/** A screen that asks for a phone or an e-mail and sends a one-time code to it. */
export function ContactStep({channel, title, description, onCodeSent, children}: ContactStepProps) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const codeRequest = useCodeRequest();
  const form = useForm({resolver: zodResolver(contactSchema), defaultValues: {destination: ''}});

  const submitForm = form.handleSubmit(({destination}) =>
    codeRequest.mutate(
      {channel, destination},
      {
        onSuccess: sentCode => onCodeSent(sentCode),
        onError(error) {
          if (error.refusal) {
            form.setError('destination', {message: getErrorMessage(error)});
          }
        },
      },
    ),
  );

  return (
    <AuthLayout
      title={title}
      description={description}
      submitButton={{
        label: t('auth.signIn.submit'),
        isBusy: codeRequest.isPending,
        onPress: submitForm,
      }}>
      <ContactField channel={channel} control={form.control} onSubmit={submitForm} />
      {!isOffline && !codeRequest.error?.refusal && <ErrorBanner error={codeRequest.error} />}
      {children}
    </AuthLayout>
  );
}
