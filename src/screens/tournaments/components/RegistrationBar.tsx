import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {RefusalBanner} from '../../../components/activity/RefusalBanner';
import {Button} from '../../../components/controls/Button';
import {Banner} from '../../../components/feedback/Banner';
import {OfflineBanner} from '../../../components/feedback/OfflineBanner';
import {ActionBar} from '../../../components/layout/ActionBar';
import {AppText} from '../../../components/primitives/AppText';
import {useIsOffline} from '../../../hooks/connectivity/useIsOffline';
import {formatPrice} from '../../../i18n/formatters';
import type {Audience, Refusal, RoleOffer} from '../../../services/generated/models';
import type {TournamentRole} from '../../../utils/tournament';

interface RegistrationBarProps {
  role: TournamentRole;
  offer: RoleOffer;
  audience: Audience;
  restriction: Refusal | null;
  /** Whether `role` needs a verified phone that the user does not have. */
  isPhoneMissing: boolean;
  isBusy: boolean;
  onContinue: () => void;
  /** The form's errors, shown unless something else prevents registration. */
  children: ReactNode;
}

export function RegistrationBar({
  role,
  offer,
  audience,
  restriction,
  isPhoneMissing,
  isBusy,
  onContinue,
  children,
}: RegistrationBarProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const action = isPhoneMissing
    ? {
        label: t('tournaments.registration.addPhone'),
        onPress: () => navigation.navigate('ChangeContact', {channel: 'phone'}),
      }
    : {label: t('common.continue'), onPress: onContinue};

  function renderNotice() {
    if (restriction) {
      return <RefusalBanner refusal={restriction} audience={audience} />;
    }
    if (isOffline) {
      return <OfflineBanner message={t('offline.bookingPaused')} />;
    }
    if (offer.spotsLeft === 0) {
      const message = offer.isOpen
        ? t(`tournaments.full.${role}`)
        : t(`refusals.role_closed_${role}`);
      return <Banner tone="danger" icon="warning" message={message} />;
    }
    if (isPhoneMissing) {
      return <Banner tone="accent" icon="phone" message={t('refusals.phone_required')} />;
    }
    return children;
  }

  return (
    <ActionBar>
      {renderNotice()}
      <View className="flex-row items-center gap-3">
        <View className="flex-1 items-start">
          <AppText variant="heading">{formatPrice(offer.feeFils)}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t(role === 'team' ? 'tournaments.perTeam' : 'tournaments.perPerson')}
          </AppText>
        </View>
        <Button
          {...action}
          isBusy={isBusy}
          isDisabled={restriction !== null || isOffline || offer.spotsLeft === 0}
          className="w-[45%]"
        />
      </View>
    </ActionBar>
  );
}
