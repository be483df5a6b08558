import {useTranslation} from 'react-i18next';

import {ContactStep} from '../../components/account/ContactStep';
import {useAccount} from '../../hooks/auth/useAccount';
import type {RootStackScreenProps} from '../../navigation/types';
import {formatContact} from '../../utils/contact';

export function ChangeContactScreen({navigation, route}: RootStackScreenProps<'ChangeContact'>) {
  const {channel} = route.params;
  const {t} = useTranslation();
  const currentContact = useAccount().data?.[channel];

  return (
    <ContactStep
      channel={channel}
      title={t(`account.${channel}.${currentContact ? 'changeTitle' : 'addTitle'}`)}
      description={
        currentContact
          ? t('account.changeContactDescription', {contact: formatContact(channel, currentContact)})
          : t(`account.${channel}.addDescription`)
      }
      onCodeSent={sentCode => navigation.navigate('VerifyContact', sentCode)}
    />
  );
}
