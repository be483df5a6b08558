import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {SentCode} from '../../hooks/auth/useCodeRequest';
import {getErrorMessage} from '../../i18n/errorMessages';
import type {VerificationRequest} from '../../services/generated/models';
import {formatContact} from '../../utils/contact';
import {TextButton} from '../controls/TextButton';
import {FieldError} from '../forms/Field';
import {AppText} from '../primitives/AppText';
import {AuthLayout} from './AuthLayout';
import {CODE_LENGTH, CodeInput} from './CodeInput';
import {ResendCode} from './ResendCode';

interface CodeStepProps {
  sentCode: SentCode;
  /** Sends the code and leaves the screen. A rejection becomes the field's error. */
  submitVerification: (request: VerificationRequest) => Promise<void>;
  onResent: (sentCode: SentCode) => void;
  onChangeDestination: () => void;
}

/** A screen that asks for a one-time code and submits it as soon as it is complete. */
export function CodeStep({
  sentCode,
  submitVerification,
  onResent,
  onChangeDestination,
}: CodeStepProps) {
  const {channel, destination} = sentCode;
  const {t} = useTranslation();
  const [code, setCode] = useState('');
  const verification = useMutation({
    mutationFn: (completeCode: string) =>
      submitVerification({channel, destination, code: completeCode}),
  });

  function changeCode(newCode: string) {
    if (verification.isPending || newCode === code) {
      return;
    }
    setCode(newCode);
    verification.reset();
    if (newCode.length === CODE_LENGTH) {
      verification.mutate(newCode);
    }
  }

  function handleResent(newSentCode: SentCode) {
    onResent(newSentCode);
    changeCode('');
  }

  return (
    <AuthLayout
      title={t('auth.code.title')}
      description={
        <>
          {t('auth.code.sentTo')}{' '}
          <AppText variant="label">{formatContact(channel, destination)}</AppText>
        </>
      }
      submitButton={{
        label: t('auth.code.submit'),
        isDisabled: code.length < CODE_LENGTH,
        isBusy: verification.isPending,
        onPress: () => verification.mutate(code),
      }}>
      <TextButton
        label={t(`auth.${channel}.change`)}
        onPress={onChangeDestination}
        className="-mt-3 mb-2 self-start"
      />
      <CodeInput
        code={code}
        onChange={changeCode}
        isInvalid={Boolean(verification.error?.refusal)}
      />
      {verification.error && <FieldError message={getErrorMessage(verification.error)} />}
      <ResendCode sentCode={sentCode} onResent={handleResent} />
    </AuthLayout>
  );
}
