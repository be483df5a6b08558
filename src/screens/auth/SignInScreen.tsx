import {useTranslation} from 'react-i18next';

import {ContactStep} from '../../components/account/ContactStep';
import {TextButton} from '../../components/controls/TextButton';
import type {RootStackScreenProps} from '../../navigation/types';

export function SignInScreen({navigation, route}: RootStackScreenProps<'SignIn'>) {
  const {channel} = route.params;
  const otherChannel = channel === 'phone' ? 'email' : 'phone';
  const {t} = useTranslation();

  return (
    <ContactStep
      // A new form, so that the text and the keyboard change with the channel.
      key={channel}
      channel={channel}
      title={t(`auth.${channel}.title`)}
      description={t('auth.signIn.description')}
      onCodeSent={sentCode => navigation.navigate('VerifyCode', sentCode)}>
      <TextButton
        label={t(`auth.${otherChannel}.useInstead`)}
        onPress={() => navigation.setParams({channel: otherChannel})}
        className="self-start"
      />
    </ContactStep>
  );
}
