import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {MenuCard, MenuRow} from '../../../components/layout/MenuRow';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import {useAccount} from '../../../hooks/auth/useAccount';
import type {ContactChannel} from '../../../services/generated/models';
import {formatContact} from '../../../utils/contact';

const APPEARANCE_BY_CHANNEL = {
  phone: {icon: 'phone', tone: 'brand'},
  email: {icon: 'mail', tone: 'info'},
} as const;

function ContactRow({channel}: {channel: ContactChannel}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {data: account} = useAccount();
  const contact = account?.[channel];

  return (
    <MenuRow
      {...APPEARANCE_BY_CHANNEL[channel]}
      label={t(`account.${channel}.label`)}
      value={contact ? formatContact(channel, contact) : account && t('account.addContact')}
      onPress={() => navigation.navigate('ChangeContact', {channel})}
    />
  );
}

export function AccountMenu() {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <SectionHeader title={t('account.title')} />
      <MenuCard>
        <MenuRow
          icon="user"
          tone="accent"
          label={t('account.details.title')}
          onPress={() => navigation.navigate('PersonalDetails')}
        />
        <ContactRow channel="phone" />
        <ContactRow channel="email" />
        <MenuRow
          icon="receipt"
          tone="success"
          label={t('payments.title')}
          onPress={() => navigation.navigate('PaymentHistory')}
        />
      </MenuCard>
    </>
  );
}
