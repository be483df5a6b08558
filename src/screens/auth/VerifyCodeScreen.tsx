import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {CODE_LENGTH, CodeInput} from '../../components/account/CodeInput';
import {ResendCode} from '../../components/account/ResendCode';
import {TextButton} from '../../components/controls/TextButton';
import {FieldError} from '../../components/forms/Field';
import {AppText} from '../../components/primitives/AppText';
import {useAuthActions} from '../../hooks/auth/AuthProvider';
import type {SentCode} from '../../hooks/auth/useCodeRequest';
import {getErrorMessage} from '../../i18n/errorMessages';
import type {RootStackScreenProps} from '../../navigation/types';
import {useVerifyCode} from '../../services/generated/auth';
import {formatPhone} from '../../utils/phone';
import {isolateDirection} from '../../utils/text';
import {AuthLayout} from './components/AuthLayout';
import {useLeaveSignIn} from './hooks/useLeaveSignIn';

export function VerifyCodeScreen({navigation, route}: RootStackScreenProps<'VerifyCode'>) {
  const {channel, destination} = route.params;
  const {t} = useTranslation();
  const {signIn} = useAuthActions();
  const leaveSignIn = useLeaveSignIn();
  const [code, setCode] = useState('');
  const verification = useVerifyCode({
    mutation: {
      async onSuccess(response) {
        if (response.status === 'sign_up_required') {
          navigation.replace('SignUp', {signUpToken: response.signUpToken});
          return;
        }
        await signIn(response);
        leaveSignIn();
      },
    },
  });

  function submitCode(completeCode: string) {
    verification.mutate({data: {channel, destination, code: completeCode}});
  }

  function changeCode(newCode: string) {
    if (verification.isPending || newCode === code) {
      return;
    }
    setCode(newCode);
    verification.reset();
    if (newCode.length === CODE_LENGTH) {
      submitCode(newCode);
    }
  }

  function handleResent(sentCode: SentCode) {
    navigation.setParams(sentCode);
    changeCode('');
  }

  return (
    <AuthLayout
      title={t('auth.code.title')}
      description={
        <>
          {t('auth.code.sentTo')}{' '}
          <AppText variant="label">
            {isolateDirection(channel === 'phone' ? formatPhone(destination) : destination)}
          </AppText>
        </>
      }
      submitButton={{
        label: t('auth.code.submit'),
        isDisabled: code.length < CODE_LENGTH,
        isBusy: verification.isPending,
        onPress: () => submitCode(code),
      }}>
      <TextButton
        label={t(`auth.${channel}.change`)}
        onPress={navigation.goBack}
        className="-mt-2 mb-2 self-start"
      />
      <CodeInput code={code} onChange={changeCode} isInvalid={verification.isError} />
      {verification.error && <FieldError message={getErrorMessage(verification.error)} />}
      <ResendCode sentCode={route.params} onResent={handleResent} />
    </AuthLayout>
  );
}
