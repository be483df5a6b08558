import clsx from 'clsx';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {APPEARANCE_BY_ROLE} from '../../../components/activity/roles';
import {AppText} from '../../../components/primitives/AppText';
import {Icon} from '../../../components/primitives/Icon';
import {Touchable} from '../../../components/primitives/Touchable';
import {formatPrice} from '../../../i18n/formatters';
import type {RoleOffer, TournamentOffer} from '../../../services/generated/models';
import {TOURNAMENT_ROLES, type TournamentRole} from '../../../utils/tournament';

interface RolePickerProps {
  tournament: TournamentOffer;
  value: TournamentRole;
  onChange: (role: TournamentRole) => void;
}

export function RolePicker({tournament, value, onChange}: RolePickerProps) {
  const {t} = useTranslation();

  function getCaption({isOpen, spotsLeft, feeFils}: RoleOffer) {
    if (!isOpen) {
      return t('tournaments.closed');
    }
    return spotsLeft === 0 ? t('common.full') : formatPrice(feeFils);
  }

  return (
    <View role="radiogroup" aria-label={t('tournaments.takePart')} className="flex-row gap-2">
      {TOURNAMENT_ROLES.map(role => (
        <Touchable
          key={role}
          role="radio"
          aria-checked={role === value}
          onPress={() => onChange(role)}
          className={clsx(
            'min-h-24 flex-1 items-center justify-center gap-0.5 rounded-[20px]',
            role === value
              ? 'border-2 border-brand bg-brand-tint p-px'
              : 'border border-border bg-surface p-0.5',
          )}>
          <Icon
            name={APPEARANCE_BY_ROLE[role].icon}
            size={24}
            color={role === value ? 'brand' : 'outline'}
            isFilled
          />
          <AppText variant="label" align="center" numberOfLines={1} adjustsFontSizeToFit>
            {t(`tournaments.roles.${role}`)}
          </AppText>
          <AppText
            variant="caption"
            align="center"
            color={tournament[role].spotsLeft === 0 ? 'danger' : 'textSecondary'}>
            {getCaption(tournament[role])}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}
