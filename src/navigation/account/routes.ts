import type {PathConfigMap} from '@react-navigation/native';

import type {SentCode} from '../../hooks/auth/useCodeRequest';
import type {ContactChannel} from '../../services/generated/models';

export type AccountStackParamList = {
  PersonalDetails: undefined;
  /** Adds or changes a phone or an e-mail, then returns to the screen that opened it. */
  ChangeContact: {channel: ContactChannel};
  VerifyContact: SentCode;
  DeleteAccount: undefined;
  About: undefined;
};

export const ACCOUNT_PATHS: PathConfigMap<AccountStackParamList> = {
  PersonalDetails: 'account',
  DeleteAccount: 'account/delete',
  About: 'about',
};
