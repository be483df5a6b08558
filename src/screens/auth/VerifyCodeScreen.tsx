import {CodeStep} from '../../components/account/CodeStep';
import {useAuthActions} from '../../hooks/auth/AuthProvider';
import type {RootStackScreenProps} from '../../navigation/types';
import {verifyCode} from '../../services/generated/auth';
import type {VerificationRequest} from '../../services/generated/models';
import {useLeaveSignIn} from './hooks/useLeaveSignIn';

export function VerifyCodeScreen({navigation, route}: RootStackScreenProps<'VerifyCode'>) {
  const {signIn} = useAuthActions();
  const leaveSignIn = useLeaveSignIn();

  async function signInWithCode(request: VerificationRequest) {
    const response = await verifyCode(request);
    if (response.status === 'sign_up_required') {
      navigation.replace('SignUp', {signUpToken: response.signUpToken});
      return;
    }
    await signIn(response);
    leaveSignIn();
  }

  return (
    <CodeStep
      sentCode={route.params}
      submitVerification={signInWithCode}
      onResent={navigation.setParams}
      onChangeDestination={navigation.goBack}
    />
  );
}
