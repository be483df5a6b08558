import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {TextButton} from '../../../components/controls/TextButton';
import {useSheet} from '../../../components/sheets/useSheet';
import {useSignInRequirement} from '../../../hooks/auth/useSignInRequirement';
import {useIsOffline} from '../../../hooks/connectivity/useIsOffline';
import type {SessionOption} from '../../../services/generated/models';
import {JoinWaitlistSheet} from './JoinWaitlistSheet';

/** Joins the waitlist of `session`, or shows the user's position in it. */
export function WaitlistButton({session}: {session: SessionOption}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const runSignedIn = useSignInRequirement();
  const isOffline = useIsOffline();
  const sheet = useSheet();
  const {waitlistEntry} = session;

  return (
    <>
      {waitlistEntry ? (
        <TextButton
          color="info"
          label={t('waitlist.position', {position: waitlistEntry.position})}
          onPress={() => navigation.navigate('Tabs', {screen: 'Bookings'}, {pop: true})}
        />
      ) : (
        <TextButton
          color="info"
          label={t('waitlist.join.action')}
          isDisabled={isOffline}
          onPress={() => runSignedIn(sheet.open)}
        />
      )}
      <JoinWaitlistSheet session={session} {...sheet.props} />
    </>
  );
}
