import {useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {CodeStep} from '../../components/account/CodeStep';
import {showToast} from '../../components/feedback/toast';
import type {RootStackScreenProps} from '../../navigation/types';
import {changeContact, getGetAccountQueryKey} from '../../services/generated/auth';
import type {VerificationRequest} from '../../services/generated/models';

// ChangeContact and this screen.
const STEP_COUNT = 2;

export function VerifyContactScreen({navigation, route}: RootStackScreenProps<'VerifyContact'>) {
  const {t} = useTranslation();
  const queryClient = useQueryClient();

  async function saveContact(request: VerificationRequest) {
    queryClient.setQueryData(getGetAccountQueryKey(), await changeContact(request));
    // Team memberships and tournament quotes depend on the phone number.
    void queryClient.invalidateQueries();
    showToast('success', t(`account.${request.channel}.saved`));
    if (navigation.isFocused()) {
      navigation.pop(STEP_COUNT);
    }
  }

  return (
    <CodeStep
      sentCode={route.params}
      submitVerification={saveContact}
      onResent={navigation.setParams}
      onChangeDestination={navigation.goBack}
    />
  );
}
